import { Button, Group, Loader, Text } from '@mantine/core';
import type { ChatOutbox, OutgoingMessage } from '@sorrel/client';
import { formatReadTime, formatTime, type MessageRow } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoAlertCircle, IoCheckmark, IoCheckmarkDone } from 'react-icons/io5';

import { Avatar } from '../../components/avatar';
import classes from './message-items.module.css';
import { MessagePhoto } from './message-photo';

interface BubbleProps {
  text?: string;
  imageUrl?: string | null;
  /** Shows this person's avatar beside the bubble. */
  avatarName?: string;
  children?: ReactNode;
}

function Bubble({ text, imageUrl, avatarName, children }: BubbleProps): ReactNode {
  return (
    <div className={classes.bubble}>
      {avatarName && (
        <div className={classes.avatar}>
          <Avatar name={avatarName} size={36} />
        </div>
      )}
      {imageUrl && <MessagePhoto imageUrl={imageUrl} />}
      {text && (
        <p dir="auto" className={classes.text}>
          {text}
        </p>
      )}
      {children}
    </div>
  );
}

export function StoredMessageItem({
  row,
  timeZone,
}: {
  row: MessageRow;
  timeZone: string;
}): ReactNode {
  const { text, imageUrl, senderName, sentAt, readAt } = row.message;
  const avatarName = !row.isOwnSide && row.isLastOfGroup ? senderName : undefined;
  return (
    <div
      className={classes.item}
      data-own-side={row.isOwnSide}
      data-first-of-group={row.isFirstOfGroup}
    >
      {row.isFirstOfGroup && (
        <div className={classes.caption}>
          <span>
            <strong>{senderName}</strong> · {formatTime(sentAt, timeZone)}
          </span>
        </div>
      )}
      <Bubble text={text} imageUrl={imageUrl} avatarName={avatarName} />
      {row.hasReceipt && (
        <div className={classes.caption}>
          {readAt ? (
            <IoCheckmarkDone size={16} color="var(--color-accent)" />
          ) : (
            <IoCheckmark size={16} />
          )}
          {readAt ? `Read ${formatReadTime(readAt, row.date, timeZone)}` : 'Sent'}
        </div>
      )}
    </div>
  );
}

interface OutgoingMessageItemProps {
  message: OutgoingMessage;
  outbox: ChatOutbox;
}

export function OutgoingMessageItem({ message, outbox }: OutgoingMessageItemProps): ReactNode {
  return (
    <div className={classes.item} data-own-side data-first-of-group>
      <Bubble text={message.text} imageUrl={message.photo?.imageUrl} />
      {message.status === 'sending' ? (
        <div className={classes.caption}>Sending…</div>
      ) : (
        <Group gap={4} c="danger">
          <IoAlertCircle size={18} />
          <Text role="alert" size="sm" fw={600} mr="xs">
            Not sent
          </Text>
          <Button variant="light" onClick={() => outbox.retryMessage(message)}>
            Retry
          </Button>
          <Button variant="subtle" onClick={() => outbox.removeMessage(message.id)}>
            Discard
          </Button>
        </Group>
      )}
    </div>
  );
}

export function TypingItem({ senderName }: { senderName: string }): ReactNode {
  return (
    <div className={classes.item} data-first-of-group>
      <Group gap="xs" wrap="nowrap">
        <Bubble avatarName={senderName}>
          <Loader type="dots" color="neutral" size={28} mx="md" my={6} />
        </Bubble>
        <div className={classes.caption}>{senderName} is typing</div>
      </Group>
    </div>
  );
}
