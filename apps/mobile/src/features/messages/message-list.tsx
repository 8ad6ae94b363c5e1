import { createMessageRows, type MessageRow } from '@sorrel/domain';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useTimeZone } from '../../store';
import { SPACING, useLayout } from '../../theme';
import { useChat } from './chat-provider';
import { LatestMessagesError, OlderMessagesStatus, ThreadPlaceholder } from './history-states';
import { OutgoingMessageItem } from './outgoing-message-item';
import { StoredMessageItem } from './stored-message-item';
import { TypingItem } from './typing-item';

// A new message scrolls into view only when she is near the end, not while she reads older ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageList(): ReactElement {
  const { history, outbox, typingIndicator } = useChat();
  const { messages, olderStatus } = useStore(history.store);
  const { outgoingMessages } = useStore(outbox.store);
  const { typingSender } = useStore(typingIndicator.store);
  const timeZone = useTimeZone();
  const { margin } = useLayout();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const rows = useMemo(
    () => createMessageRows(messages, { ownSide: 'patient', timeZone }).reverse(),
    [messages, timeZone],
  );

  const lastOutgoingId = outgoingMessages.at(-1)?.id;
  useEffect(() => {
    if (lastOutgoingId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastOutgoingId]);

  if (rows.length === 0 && outgoingMessages.length === 0 && !typingSender)
    return <ThreadPlaceholder />;

  // The list is inverted: its header is at the bottom and its end is the oldest message.
  return (
    <FlatList
      ref={listRef}
      testID="message-list"
      inverted
      data={rows}
      keyExtractor={(row) => row.message.id}
      renderItem={({ item }) => <StoredMessageItem row={item} />}
      ListHeaderComponent={
        <View style={styles.latestItems}>
          {outgoingMessages.map((message) => (
            <OutgoingMessageItem key={message.id} message={message} />
          ))}
          {typingSender && <TypingItem sender={typingSender} />}
          <LatestMessagesError />
        </View>
      }
      ListFooterComponent={OlderMessagesStatus}
      onEndReached={() => {
        if (olderStatus === 'idle') void history.loadOlderMessages();
      }}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: margin }}
    />
  );
}

const styles = StyleSheet.create({
  latestItems: { paddingBottom: SPACING.sm },
});
