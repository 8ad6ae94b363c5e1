import type { CalendarDate, LogEntry } from '@sorrel/contracts';
import { formatLogValues } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ConfirmSheet, ListCard, Text, useToast } from '../../components';
import { usePatientActions, useProfile } from '../../store';
import { LogEntrySheet } from '../log-form/log-entry-sheet';
import { isEditableLogEntry, type EditableLogEntry } from '../log-form/log-form-values';
import { useRecordWrite } from '../sync-status/use-record-write';
import { EditableRow } from './editable-row';
import { getEntryTitle } from './get-entry-title';
import { LogEntrySummary } from './log-entry-summary';

interface LogEntryListProps {
  entries: readonly LogEntry[];
  date: CalendarDate;
  /** Without it, an empty list renders nothing. */
  emptyMessage?: string;
}

/** One day's entries with their edit and delete sheets. */
export function LogEntryList({ entries, date, emptyMessage }: LogEntryListProps): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { deleteLogEntry } = usePatientActions();
  const awaitWrite = useRecordWrite();
  const showToast = useToast();
  const [entryToEdit, setEntryToEdit] = useState<EditableLogEntry | null>(null);
  const [entryToDelete, setEntryToDelete] = useState<LogEntry | null>(null);

  async function deleteEntry(entryId: string): Promise<void> {
    setEntryToDelete(null);
    if (!(await awaitWrite(deleteLogEntry(entryId)))) return;
    setEntryToEdit(null);
    showToast({ message: t('logs.deleted') });
  }

  function renderRow(entry: LogEntry): ReactElement {
    const key = entry.id;
    const summary = <LogEntrySummary entry={entry} listDate={date} />;
    return isEditableLogEntry(entry) ? (
      <EditableRow
        key={key}
        onEdit={() => setEntryToEdit(entry)}
        onDelete={() => setEntryToDelete(entry)}
      >
        {summary}
      </EditableRow>
    ) : (
      <View key={key} accessible>
        {summary}
      </View>
    );
  }

  return (
    <>
      {entries.length > 0 && <ListCard>{entries.map(renderRow)}</ListCard>}
      {entries.length === 0 && emptyMessage && (
        <Card>
          <Text variant="label" color="textSecondary">
            {emptyMessage}
          </Text>
        </Card>
      )}
      {entryToEdit && (
        <LogEntrySheet
          target={{ entry: entryToEdit }}
          onClose={() => setEntryToEdit(null)}
          onDelete={() => setEntryToDelete(entryToEdit)}
        />
      )}
      {entryToDelete && (
        <ConfirmSheet
          title={t('logs.deleteTitle')}
          message={t('logs.deleteMessage', {
            title: getEntryTitle(entryToDelete),
            values: formatLogValues(entryToDelete, unitSystem),
          })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => void deleteEntry(entryToDelete.id)}
          onCancel={() => setEntryToDelete(null)}
        />
      )}
    </>
  );
}
