import {
  getSenderSide,
  type CalendarDate,
  type ConversationSide,
  type Message,
} from '@sorrel/contracts';

import { getTimestampDate, MINUTE_MS } from '../dates';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

interface DatedMessage {
  message: Message;
  /** The date of `sentAt` in the viewer's time zone. */
  date: CalendarDate;
}

/** A message and its layout. A group is a run of messages that one sender wrote without a pause. */
export interface MessageRow extends DatedMessage {
  isOwnSide: boolean;
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
  /** True for the viewing side's latest message. Its read state implies that of earlier ones. */
  hasReceipt: boolean;
}

function isSameGroup(earlier: DatedMessage | undefined, later: DatedMessage | undefined): boolean {
  if (!earlier || !later) return false;
  return (
    earlier.date === later.date &&
    earlier.message.senderId === later.message.senderId &&
    Date.parse(later.message.sentAt) - Date.parse(earlier.message.sentAt) < GROUP_INTERVAL_MS
  );
}

/** `messages` are oldest first. */
export function createMessageRows(
  messages: readonly Message[],
  { ownSide, timeZone }: { ownSide: ConversationSide; timeZone: string },
): MessageRow[] {
  const lastOwnMessage = messages.filter((message) => getSenderSide(message) === ownSide).at(-1);
  const datedMessages = messages.map((message) => ({
    message,
    date: getTimestampDate(message.sentAt, timeZone),
  }));
  return datedMessages.map((current, index) => ({
    ...current,
    isOwnSide: getSenderSide(current.message) === ownSide,
    isFirstOfDay: datedMessages[index - 1]?.date !== current.date,
    isFirstOfGroup: !isSameGroup(datedMessages[index - 1], current),
    isLastOfGroup: !isSameGroup(current, datedMessages[index + 1]),
    hasReceipt: current.message === lastOwnMessage,
  }));
}
