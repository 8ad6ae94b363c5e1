import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@sorrel/contracts';
import { formatNumber } from '@sorrel/domain';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Callout,
  DetailScreen,
  Footnote,
  FormTextField,
  navigateBack,
  useToast,
} from '../../components';
import { useDeviceAdapters } from '../../device/device-adapters-context';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import { usePatientActions } from '../../store';
import { SPACING } from '../../theme';
import { useRecordWrite } from '../sync-status/use-record-write';
import {
  journalFormSchema,
  type JournalContent,
  type JournalFormValues,
} from './journal-form-schema';
import { MoodField } from './mood-field';
import { SymptomsField } from './symptoms-field';
import { useJournalDraft } from './use-journal-draft';
import { useListedJournalEntries } from './use-listed-journal-entries';

const EMPTY_FORM_VALUES: JournalFormValues = { title: '', body: '', mood: null, tags: [] };

/** Edits the entry named by the `entryId` parameter, or writes a new one. */
export function JournalEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDeviceAdapters();
  const { saveJournalEntry } = usePatientActions();
  const awaitWrite = useRecordWrite();
  const showToast = useToast();
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const entries = useListedJournalEntries();
  // Read once, so that a change from another device cannot replace the text being typed.
  const [entry] = useState(() => entries.find(({ id }) => id === entryId));
  const [id] = useState(() => entry?.id ?? randomUUID());
  const [isSaved, setIsSaved] = useState(false);
  const { restoredDraft, storeDraft } = useJournalDraft(entry?.id);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: restoredDraft ?? entry ?? EMPTY_FORM_VALUES,
    resolver: zodResolver(journalFormSchema),
  });
  const [title, body, mood, tags] = useWatch({ control, name: ['title', 'body', 'mood', 'tags'] });
  const hasUnsavedChanges = (formState.isDirty || restoredDraft !== undefined) && !isSaved;

  useEffect(() => {
    storeDraft(hasUnsavedChanges ? { title, body, mood, tags } : undefined);
  }, [storeDraft, hasUnsavedChanges, title, body, mood, tags]);

  // An effect, because the guard allows leaving only after it has rendered with `isSaved`.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  async function saveEntry(content: JournalContent): Promise<void> {
    const createdAt = entry?.createdAt ?? clock.getNow().toISOString();
    setIsSaved(await awaitWrite(saveJournalEntry({ ...content, id, createdAt })));
  }

  // The mood field cannot take focus, so only a title error scrolls it back into view.
  function reportMissingMood(errors: FieldErrors<JournalFormValues>): void {
    if (errors.mood && !errors.title) showToast({ message: t('journal.errors.moodAbove') });
  }

  return (
    <DetailScreen
      title={t(entry ? 'journal.editEntry' : 'journal.newEntry')}
      footer={
        <Button
          label={t('logForm.save')}
          isLoading={formState.isSubmitting}
          onPress={() => void handleSubmit(saveEntry, reportMissingMood)()}
        />
      }
    >
      <View style={styles.fields}>
        <Footnote text={t('journal.notice')} />
        {restoredDraft && <Callout tone="accent" message={t('journal.draftRestored')} />}
        <Controller
          control={control}
          name="mood"
          render={({ field, fieldState }) => (
            <MoodField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField control={control} name="title" label={t('journal.fields.title')} />
        <FormTextField
          control={control}
          name="body"
          label={t('journal.fields.body')}
          hint={t('journal.characterCount', {
            length: formatNumber(body.length),
            max: formatNumber(LIMITS.journalBodyLength),
          })}
          multiline
          scrollEnabled={false}
        />
        <Controller
          control={control}
          name="tags"
          render={({ field, fieldState }) => (
            <SymptomsField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasUnsavedChanges}
        onDiscard={() => storeDraft(undefined)}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg } });
