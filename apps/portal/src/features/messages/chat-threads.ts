import { createChatThread, type ChatThread } from '@sorrel/client';

import { chatConnection } from '../../api/chat-connection';
import { staffApi } from '../../api/staff-api';

// Threads outlive their tab, so leaving it neither discards a draft nor interrupts a send.
const threadsByPatientId = new Map<string, ChatThread>();

export function getChatThread(patientId: string): ChatThread {
  const thread =
    threadsByPatientId.get(patientId) ??
    createChatThread({
      connection: chatConnection,
      patientId,
      ownSide: 'staff',
      createId: () => crypto.randomUUID(),
      listMessages: (query) => staffApi.listMessages(patientId, query),
      uploadPhoto: (bytes) => staffApi.uploadPhoto(patientId, bytes),
    });
  threadsByPatientId.set(patientId, thread);
  return thread;
}

export function hasUnsentMessages(): boolean {
  return [...threadsByPatientId.values()].some(({ composer, outbox }) => {
    const { text, photo } = composer.store.getState().draft;
    return (
      text.trim() !== '' || photo !== null || outbox.store.getState().outgoingMessages.length > 0
    );
  });
}
