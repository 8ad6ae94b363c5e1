import type { ChatThread } from '@sorrel/client';

/** Threads outlive their tab, so leaving it neither discards a draft nor interrupts a send. */
export const threadsByPatientId = new Map<string, ChatThread>();

export function hasUnsentMessages(): boolean {
  return [...threadsByPatientId.values()].some(({ composer, outbox }) => {
    const { text, photo } = composer.store.getState().draft;
    const { outgoingMessages } = outbox.store.getState();
    return text.trim() !== '' || photo !== null || outgoingMessages.length > 0;
  });
}
