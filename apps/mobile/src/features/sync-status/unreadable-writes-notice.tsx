import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Callout, Card } from '../../components';
import { usePatientActions, useUnreadableWriteCount } from '../../store';
import { SPACING } from '../../theme';
import { useRecordWrite } from './use-record-write';

/** Tells her that unsent records were lost to corrupt storage, so that she can enter them again. */
export function UnreadableWritesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { discardUnreadableWrites } = usePatientActions();
  const awaitWrite = useRecordWrite();
  const count = useUnreadableWriteCount();
  if (count === 0) return null;
  return (
    <Card style={styles.notice}>
      <Callout
        tone="danger"
        message={t('syncStatus.unreadable', { count })}
        detail={t('syncStatus.unreadableDetail')}
      />
      <Button
        label={t('syncStatus.dismiss')}
        variant="muted"
        isCompact
        onPress={() => void awaitWrite(discardUnreadableWrites())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ notice: { gap: SPACING.sm } });
