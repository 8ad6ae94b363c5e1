import type { OutgoingMessage } from '@sorrel/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components';
import { useAnnouncement } from '../../components/use-announcement';
import { SPACING } from '../../theme';
import { useChat } from './chat-provider';
import { DeliveryStatus } from './delivery-status';
import { MessageBubble } from './message-bubble';

export function OutgoingMessageItem({ message }: { message: OutgoingMessage }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useChat();
  const hasFailed = message.status === 'failed';
  useAnnouncement(hasFailed ? t('messages.notSent') : undefined);
  return (
    <View style={styles.item}>
      <MessageBubble isOwnSide text={message.text} imageUrl={message.photo?.imageUrl} />
      {hasFailed ? (
        <View style={styles.failure}>
          <DeliveryStatus icon="alert-circle" iconColor="danger" text={t('messages.notSent')} />
          <Button
            label={t('messages.discard')}
            variant="plain"
            isCompact
            onPress={() => outbox.removeMessage(message.id)}
          />
          <Button
            label={t('common.retry')}
            variant="surface"
            isCompact
            onPress={() => outbox.retryMessage(message)}
          />
        </View>
      ) : (
        <DeliveryStatus icon="time-outline" text={t('messages.sending')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.xs, paddingTop: SPACING.sm },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
});
