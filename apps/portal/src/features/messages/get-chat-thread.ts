import { createChatThread, type ChatThread } from '@sorrel/client';

import { chatConnection } from '../../api/chat-connection';
import { staffApi } from '../../api/staff-api';
import { threadsByPatientId } from './thread-registry';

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
