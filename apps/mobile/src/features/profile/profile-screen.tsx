import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Callout, Card, DetailScreen, Footnote, useToast } from '../../components';
import { describeError } from '../../i18n';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import { usePatientActions, useProfile } from '../../store';
import { SPACING } from '../../theme';
import { BirthDateField } from './birth-date-field';
import { HeightField } from './height-field';
import { NameField } from './name-field';
import { createProfileFormSchema, getProfileFormValues } from './profile-form-schema';
import { UnitsField } from './units-field';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const profile = useProfile();
  const { control, formState, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(createProfileFormSchema(profile.heightCm)),
    // On a tablet this screen stays mounted, so unedited fields follow changes from the server.
    values: getProfileFormValues(profile),
    resetOptions: { keepDirtyValues: true },
  });
  const update = useMutation({
    mutationFn: usePatientActions().updateProfile,
    onSuccess: () => {
      reset(getValues(), { keepDirtyValues: false });
      showToast({ message: t('profile.saved') });
    },
  });
  const submitForm = handleSubmit((profileUpdate) => {
    Keyboard.dismiss();
    update.mutate(profileUpdate);
  });

  return (
    <DetailScreen
      title={t('profile.title')}
      footer={
        <>
          {update.error && <Callout tone="danger" message={describeError(update.error)} />}
          <Button
            label={t('common.save')}
            isLoading={update.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Card style={styles.fields}>
        <NameField control={control} />
        <BirthDateField control={control} />
        <UnitsField control={control} />
        <HeightField control={control} />
      </Card>
      <Footnote
        icon="mail-outline"
        text={t('profile.emailNote', { email: profile.email, clinicName: profile.clinicName })}
      />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
});
