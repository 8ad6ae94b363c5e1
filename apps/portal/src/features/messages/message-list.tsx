import { Box, Button } from '@mantine/core';
import type { ChatThread } from '@sorrel/client';
import { createMessageRows, formatDate, getDateInTimeZone } from '@sorrel/domain';
import { Fragment, useEffect, useRef, type ReactNode } from 'react';
import { IoAlertCircle, IoChatbubble } from 'react-icons/io5';
import { useStore } from 'zustand';

import { Callout } from '../../components/callout';
import { EmptyState } from '../../components/empty-state';
import { LoadingState } from '../../components/loading-state';
import { useSession } from '../session/use-session';
import { OutgoingMessageItem, StoredMessageItem, TypingItem } from './message-items';
import classes from './message-list.module.css';
import { OlderMessagesLoader } from './older-messages-loader';

export function MessageList({ thread }: { thread: ChatThread }): ReactNode {
  const { history, outbox } = thread;
  const { timeZone } = useSession().clinic;
  const { messages, hasLoaded, hasOlderMessages, latestStatus } = useStore(history.store);
  const { outgoingMessages } = useStore(outbox.store);
  const { typingSender } = useStore(thread.typingIndicator.store);
  const viewportRef = useRef<HTMLDivElement>(null);

  const lastOutgoingId = outgoingMessages.at(-1)?.id;
  useEffect(() => {
    if (lastOutgoingId) viewportRef.current?.scrollTo({ top: 0 });
  }, [lastOutgoingId]);

  const retryButton = (
    <Button variant="default" onClick={() => void history.loadLatestMessages()}>
      Retry
    </Button>
  );
  if (messages.length === 0 && outgoingMessages.length === 0 && !typingSender) {
    if (latestStatus === 'failed') {
      return (
        <EmptyState
          icon={IoAlertCircle}
          tone="danger"
          title="Messages didn’t load"
          headingLevel={3}
          action={retryButton}
        >
          Check your connection and try again.
        </EmptyState>
      );
    }
    if (!hasLoaded) return <LoadingState />;
    return (
      <EmptyState icon={IoChatbubble} title="No messages yet" headingLevel={3}>
        Write the first one. She’ll read it in the app.
      </EmptyState>
    );
  }

  const currentDate = getDateInTimeZone(new Date(), timeZone);
  return (
    <div
      ref={viewportRef}
      role="log"
      aria-label="Conversation"
      tabIndex={0}
      className={classes.viewport}
    >
      <div>
        {hasLoaded && hasOlderMessages && <OlderMessagesLoader history={history} />}
        {createMessageRows(messages, { ownSide: 'staff', timeZone }).map((row) => (
          <Fragment key={row.message.id}>
            {row.isFirstOfDay && (
              <div className={classes.daySeparator}>
                {row.date === currentDate ? 'Today' : formatDate(row.date, 'monthDayYear')}
              </div>
            )}
            <StoredMessageItem row={row} timeZone={timeZone} />
          </Fragment>
        ))}
        {outgoingMessages.map((message) => (
          <OutgoingMessageItem key={message.id} message={message} outbox={outbox} />
        ))}
        {typingSender && <TypingItem senderName={typingSender.senderName} />}
        {latestStatus === 'failed' && (
          <Box mt="sm">
            <Callout tone="warning" action={retryButton}>
              Some messages may be missing.
            </Callout>
          </Box>
        )}
      </div>
    </div>
  );
}
