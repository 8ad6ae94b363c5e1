import { useStore } from 'zustand';

import { useChat } from './chat-provider';

/** Messages that she sent and that the server has not stored, which signing out would erase. */
export function useUnsentMessageCount(): number {
  const { composer, outbox } = useChat();
  const isSendRequested = useStore(composer.store, (state) => state.draft.isSendRequested);
  const outgoingCount = useStore(outbox.store, (state) => state.outgoingMessages.length);
  return outgoingCount + (isSendRequested ? 1 : 0);
}
