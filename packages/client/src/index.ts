export { ApiError, hasErrorReason, type ApiErrorReason } from './api-error';
export { createPatientApi, type PatientApi } from './patient-api';
export { createStaffApi, type StaffApi } from './staff-api';
export { getRetryDelayMs } from './retry-delay';
export {
  countExcessCharacters,
  isDraftSendable,
  type ChatComposer,
  type PhotoError,
} from './chat/chat-composer';
export { ChatConnection } from './chat/chat-connection';
export type { ChatHistory } from './chat/chat-history';
export type { ChatOutbox } from './chat/chat-outbox';
export { createChatThread, restoreUnsentMessages, type ChatThread } from './chat/chat-thread';
export {
  EMPTY_DRAFT,
  unsentMessagesSchema,
  type OutgoingMessage,
  type UnsentMessages,
} from './chat/unsent-messages';
