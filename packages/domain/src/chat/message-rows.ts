import { getSenderSide, type ConversationSide, type Message } from '@sorrel/contracts';
import { isSameDay } from 'date-fns/isSameDay';

const GROUP_INTERVAL_MS = 5 * 60_000;

/** A message and its layout. A group is a run of messages that one sender wrote without a pause. */
export interface MessageRow {
  message: Message;
  isOwnSide: boolean;
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
  /** True for the viewing side's latest message. Its read state implies that of earlier ones. */
  hasReceipt: boolean;
}

function isSameGroup(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later) return false;
  return (
    earlier.senderId === later.senderId &&
    isSameDay(earlier.sentAt, later.sentAt) &&
    Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < GROUP_INTERVAL_MS
  );
}

/** `messages` are oldest first. Days follow the viewer's time zone. */
export function createMessageRows(
  messages: readonly Message[],
  ownSide: ConversationSide,
): MessageRow[] {
  const lastOwnMessage = messages.filter((message) => getSenderSide(message) === ownSide).at(-1);
  return messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    return {
      message,
      isOwnSide: getSenderSide(message) === ownSide,
      isFirstOfDay: !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt),
      isFirstOfGroup: !isSameGroup(previousMessage, message),
      isLastOfGroup: !isSameGroup(message, messages[index + 1]),
      hasReceipt: message === lastOwnMessage,
    };
  });
}
