import type { LogEntry } from '@sorrel/contracts';
import { formatDate } from '@sorrel/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DiscardChangesSheet, Sheet, useToast } from '../../components';
import { usePatientActions, useRejectedWrites } from '../../store';
import { RejectionNotice } from '../sync-status/rejection-notice';
import { useRecordWrite } from '../sync-status/use-record-write';
import { LogFormFields } from './log-form-fields';
import { getRemainingFormValues } from './log-form-values';
import { useLogForm, type LogFormTarget } from './use-log-form';

interface LogEntrySheetProps {
  target: LogFormTarget;
  onClose: () => void;
  onDelete?: () => void;
}

/** Creates, edits or corrects a log entry. Open while it is mounted. */
export function LogEntrySheet({ target, onClose, onDelete }: LogEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { saveLogEntry } = usePatientActions();
  const awaitWrite = useRecordWrite();
  const showToast = useToast();
  const { control, formState, getValues, handleSubmit, reset, setValue } = useLogForm(target);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const rejectedWrite = useRejectedWrites('log').find(
    ({ record }) => record.id === target.entry?.id,
  );
  const hasUnsavedInput = Object.keys(formState.dirtyFields).some((name) => name !== 'type');

  /** An entry of another date is not in the list behind the sheet, so its date is named. */
  function getSavedMessage({ localDate }: LogEntry): string {
    const listDate = target.entry ? target.entry.localDate : target.date;
    return localDate === listDate
      ? t('logForm.saved')
      : t('logForm.savedForDate', { date: formatDate(localDate, 'short') });
  }

  async function saveEntry(entry: LogEntry): Promise<void> {
    if (!(await awaitWrite(saveLogEntry(entry)))) return;
    // Save covers one tab, so text on another tab keeps the sheet open instead of being lost.
    const remainingValues = getRemainingFormValues(getValues(), entry.type, randomUUID());
    showToast({ message: remainingValues ? t('logForm.otherTabUnsaved') : getSavedMessage(entry) });
    if (remainingValues) reset(remainingValues, { keepDefaultValues: true });
    else onClose();
  }

  function submitForm(): void {
    void handleSubmit(saveEntry)();
  }

  function saveWaterAmount(amount: number): void {
    setValue('water', String(amount));
    submitForm();
  }

  return (
    <>
      <Sheet
        title={t(target.entry ? 'logForm.editTitle' : 'logForm.createTitle')}
        onClose={hasUnsavedInput ? () => setIsConfirmingClose(true) : onClose}
        isSwipeToCloseEnabled={!hasUnsavedInput}
        footer={
          <Button
            label={t('logForm.save')}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        }
      >
        {rejectedWrite && (
          <RejectionNotice
            recordId={rejectedWrite.record.id}
            rejection={rejectedWrite.rejection}
            onResolved={onClose}
          />
        )}
        <LogFormFields control={control} entry={target.entry} onWaterShortcut={saveWaterAmount} />
        {onDelete && (
          <Button
            label={t('logs.deleteEntry')}
            icon="trash-outline"
            variant="danger"
            isCompact
            onPress={onDelete}
          />
        )}
      </Sheet>
      {isConfirmingClose && (
        <DiscardChangesSheet onDiscard={onClose} onCancel={() => setIsConfirmingClose(false)} />
      )}
    </>
  );
}
