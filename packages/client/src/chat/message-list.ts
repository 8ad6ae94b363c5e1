import { getSenderSide, type Message, type ReadReceipt } from '@sorrel/contracts';

/** Returns each message once, in sequence order. A stale copy never clears a known `readAt`. */
export function mergeMessages(
  currentMessages: readonly Message[],
  incomingMessages: readonly Message[],
): Message[] {
  const messagesById = new Map(currentMessages.map((message) => [message.id, message]));
  for (const message of incomingMessages) {
    const readAt = message.readAt ?? messagesById.get(message.id)?.readAt ?? null;
    messagesById.set(message.id, { ...message, readAt });
  }
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
}

export function applyReadReceipt(messages: readonly Message[], receipt: ReadReceipt): Message[] {
  return messages.map((message) => {
    const isNewlyRead =
      message.readAt === null &&
      message.sequence <= receipt.sequence &&
      getSenderSide(message) !== receipt.readerSide;
    return isNewlyRead ? { ...message, readAt: receipt.readAt } : message;
  });
}

/** Returns the messages before the first sequence gap. */
export function getContiguousMessages(messages: readonly Message[]): Message[] {
  const firstSequence = messages[0]?.sequence ?? 0;
  return messages.filter((message, index) => message.sequence === firstSequence + index);
}

export function findMessageBeforeGap(messages: readonly Message[]): Message | undefined {
  const contiguousCount = getContiguousMessages(messages).length;
  return contiguousCount < messages.length ? messages[contiguousCount - 1] : undefined;
}

/**
 * Returns the message to fetch after on reconnect. It precedes the first gap, to recover missed
 * messages, and the first unread message, to recover missed read receipts.
 */
export function findRecoveryStart(messages: readonly Message[]): Message | undefined {
  const contiguousMessages = getContiguousMessages(messages);
  const unreadIndex = contiguousMessages.findIndex((message) => message.readAt === null);
  return unreadIndex === -1 ? contiguousMessages.at(-1) : contiguousMessages[unreadIndex - 1];
}
