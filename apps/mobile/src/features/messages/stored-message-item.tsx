import { formatReadTime, formatTime, type MessageRow } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { formatRelativeDate } from '../../i18n';
import { useCurrentDate, useTimeZone } from '../../store';
import { SPACING } from '../../theme';
import { DeliveryStatus } from './delivery-status';
import { MessageBubble } from './message-bubble';
import { AVATAR_COLUMN_WIDTH, StaffRow } from './staff-row';

function OwnMessage({ row }: { row: MessageRow }): ReactElement {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { text, imageUrl, sentAt, readAt } = row.message;
  const receipt = readAt ? (
    <DeliveryStatus
      icon="checkmark-done"
      iconColor="accent"
      text={t('messages.read', { time: formatReadTime(readAt, row.date, timeZone) })}
    />
  ) : (
    <DeliveryStatus
      icon="checkmark"
      text={t('messages.sent', { time: formatTime(sentAt, timeZone) })}
    />
  );
  return (
    <>
      <MessageBubble isOwnSide text={text} imageUrl={imageUrl} />
      {row.hasReceipt && receipt}
    </>
  );
}

function StaffMessage({ row }: { row: MessageRow }): ReactElement {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { text, imageUrl, sentAt, senderName, senderRole } = row.message;
  return (
    <>
      {row.isFirstOfGroup && (
        <Text variant="label" color="textSecondary" style={styles.sender}>
          <Text variant="label" color="textSecondary" weight="semibold">
            {senderName}
          </Text>
          {t('messages.senderDetails', {
            role: t(`messages.roles.${senderRole}`),
            time: formatTime(sentAt, timeZone),
          })}
        </Text>
      )}
      <StaffRow sender={row.isLastOfGroup ? row.message : undefined}>
        <MessageBubble isOwnSide={false} text={text} imageUrl={imageUrl} />
      </StaffRow>
    </>
  );
}

export function StoredMessageItem({ row }: { row: MessageRow }): ReactElement {
  const currentDate = useCurrentDate();
  return (
    <View style={[styles.item, row.isFirstOfGroup && styles.firstOfGroup]}>
      {row.isFirstOfDay && (
        <Text
          role="heading"
          variant="label"
          weight="semibold"
          color="textSecondary"
          align="center"
          style={styles.daySeparator}
        >
          {formatRelativeDate(row.date, currentDate, 'short')}
        </Text>
      )}
      {row.isOwnSide ? <OwnMessage row={row} /> : <StaffMessage row={row} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.xs, paddingTop: SPACING.xs },
  firstOfGroup: { paddingTop: 14 },
  daySeparator: { paddingVertical: SPACING.sm },
  sender: { paddingLeft: AVATAR_COLUMN_WIDTH + SPACING.xs },
});
