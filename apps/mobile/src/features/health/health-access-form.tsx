import { healthTypeSchema } from '@sorrel/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Callout, Footnote, ListCard, SwitchRow } from '../../components';
import { describeError } from '../../i18n';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import { useHealthSyncState, useProfile } from '../../store';
import { findHealthConsent } from '../../sync/health/health-consents';
import { SPACING } from '../../theme';
import { HealthStoreNotice } from './health-store-notice';
import { HEALTH_TYPE_STYLES } from './health-type-styles';
import { isSharedFromOtherDevice } from './sharing-status';
import { useHealthSelection } from './use-health-selection';

interface HealthAccessFormProps {
  note: string;
  submitLabel: string;
  onSaved: () => void;
  /** Adds a Skip button, which discards the selection without asking. */
  onSkip?: () => void;
}

export function HealthAccessForm({
  note,
  submitLabel,
  onSaved,
  onSkip,
}: HealthAccessFormProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { availability } = useHealthSyncState();
  const { hasUnsavedChanges, isSelected, setSelected, saveSelection } = useHealthSelection();
  const submission = useMutation({
    mutationFn: saveSelection,
    onSuccess: (deniedTypes) => {
      if (deniedTypes.length === 0) onSaved();
    },
  });
  const deniedTypeNames = submission.data
    ?.map((type) => t(`health.types.${type}.title`))
    .join(', ');

  return (
    <>
      <HealthStoreNotice />
      {availability === 'available' && (
        <ListCard>
          {healthTypeSchema.options.map((type) => (
            <SwitchRow
              key={type}
              {...HEALTH_TYPE_STYLES[type]}
              title={t(`health.types.${type}.title`)}
              subtitle={
                isSharedFromOtherDevice(findHealthConsent(profile, type))
                  ? t('health.hints.other_device')
                  : t(`health.types.${type}.description`)
              }
              value={isSelected(type)}
              onValueChange={(value) => setSelected(type, value)}
              isDisabled={submission.isPending}
            />
          ))}
        </ListCard>
      )}
      <Footnote icon="lock-closed-outline" text={note} />
      <View style={styles.actions}>
        {submission.error && <Callout tone="danger" message={describeError(submission.error)} />}
        {deniedTypeNames ? (
          <Callout
            tone="warning"
            message={t('health.access.denied', { typeNames: deniedTypeNames })}
            detail={t('health.access.deniedDetail')}
          />
        ) : null}
        <Button label={submitLabel} isLoading={submission.isPending} onPress={submission.mutate} />
        {onSkip && (
          <Button
            label={t('health.access.skip')}
            variant="outlined"
            isDisabled={submission.isPending}
            onPress={onSkip}
          />
        )}
      </View>
      {!onSkip && <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: 'auto' },
});
