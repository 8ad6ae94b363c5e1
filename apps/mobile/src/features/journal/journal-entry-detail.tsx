import type { JournalEntry } from '@sorrel/contracts';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmSheet, DetailScreen, useToast } from '../../components';
import { usePatientActions, useRejectedWrites } from '../../store';
import { SPACING } from '../../theme';
import { RejectionNotice } from '../sync-status/rejection-notice';
import { useRecordWrite } from '../sync-status/use-record-write';
import { CommentList } from './comment-list';
import { JournalEntryContent } from './journal-entry-content';

interface JournalEntryDetailProps {
  entry: JournalEntry;
  title?: string;
  onDeleted?: () => void;
}

export function JournalEntryDetail({
  entry,
  title,
  onDeleted,
}: JournalEntryDetailProps): ReactElement {
  const { t } = useTranslation();
  const { deleteJournalEntry } = usePatientActions();
  const awaitWrite = useRecordWrite();
  const showToast = useToast();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const rejectedWrite = useRejectedWrites('journal').find(({ record }) => record.id === entry.id);

  async function deleteEntry(): Promise<void> {
    setIsConfirmingDelete(false);
    if (!(await awaitWrite(deleteJournalEntry(entry.id)))) return;
    showToast({ message: t('logs.deleted') });
    onDeleted?.();
  }

  const actions = (
    <View style={styles.actions}>
      <Button
        label={t('common.delete')}
        accessibilityLabel={t('logs.deleteEntry')}
        variant="outlined"
        onPress={() => setIsConfirmingDelete(true)}
      />
      <Button
        label={t('journal.editEntry')}
        icon="create-outline"
        onPress={() => router.navigate(`/journal-editor?entryId=${entry.id}`)}
        style={styles.editButton}
      />
    </View>
  );
  return (
    <DetailScreen title={title} footer={actions}>
      {rejectedWrite && <RejectionNotice recordId={entry.id} rejection={rejectedWrite.rejection} />}
      <JournalEntryContent entry={entry} />
      <CommentList comments={entry.comments} />
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('logs.deleteTitle')}
          message={t('journal.deleteMessage', { title: entry.title })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => void deleteEntry()}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  editButton: { flex: 1 },
});
