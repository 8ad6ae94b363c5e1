import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Callout, ConfirmSheet } from '../../components';
import { i18n } from '../../i18n';
import { usePatientActions } from '../../store';
import type { Rejection } from '../../sync/queued-write';
import { SPACING } from '../../theme';
import { useRecordWrite } from './use-record-write';

function describeRejection({ fieldErrors }: Rejection): string {
  const codes = Object.values(fieldErrors);
  if (codes.includes('clock_ahead')) return i18n.t('syncStatus.rejections.clockAhead');
  if (codes.includes('future_time')) return i18n.t('syncStatus.rejections.futureTime');
  if (codes.includes('unknown_item') || codes.includes('plan_date_mismatch')) {
    return i18n.t('syncStatus.rejections.notInPlan');
  }
  return i18n.t('syncStatus.rejections.other');
}

interface RejectionNoticeProps {
  recordId: string;
  rejection: Rejection;
  /** Called after the write was queued again or discarded. */
  onResolved?: () => void;
}

/** Explains why a record is "Not saved", and offers to send it again or discard it. */
export function RejectionNotice({
  recordId,
  rejection,
  onResolved,
}: RejectionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { retryWrite, discardWrite } = usePatientActions();
  const awaitWrite = useRecordWrite();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function resolveRejection(write: Promise<void>): Promise<void> {
    setIsConfirmingDiscard(false);
    if (await awaitWrite(write)) onResolved?.();
  }

  return (
    <View style={styles.notice}>
      <Callout
        tone="danger"
        message={t('syncStatus.rejected')}
        detail={describeRejection(rejection)}
      />
      <View style={styles.actions}>
        <Button
          label={t('syncStatus.sendAgain')}
          variant="tinted"
          isCompact
          onPress={() => void resolveRejection(retryWrite(recordId))}
          style={styles.action}
        />
        <Button
          label={t('syncStatus.discard')}
          variant="muted"
          isCompact
          onPress={() => setIsConfirmingDiscard(true)}
          style={styles.action}
        />
      </View>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('syncStatus.discardTitle')}
          message={t('syncStatus.discardMessage')}
          confirmLabel={t('syncStatus.discard')}
          isDestructive
          onConfirm={() => void resolveRejection(discardWrite(recordId))}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
