import { ChatComposer, type ChatComposerOptions } from './chat-composer';
import { ChatHistory, type ChatHistoryOptions } from './chat-history';
import { ChatOutbox, type ChatOutboxOptions } from './chat-outbox';
import { TypingIndicator } from './typing-indicator';
import type { UnsentMessages } from './unsent-messages';

/** One patient's conversation. Each part has its own store, so typing rerenders only the input. */
export interface ChatThread {
  history: ChatHistory;
  outbox: ChatOutbox;
  composer: ChatComposer;
  typingIndicator: TypingIndicator;
}

/** The thread follows `options.connection` for the connection's lifetime. */
export function createChatThread(
  options: ChatHistoryOptions & ChatOutboxOptions & ChatComposerOptions,
): ChatThread {
  const history = new ChatHistory(options);
  const outbox = new ChatOutbox(options);
  const composer = new ChatComposer(options, outbox);
  const typingIndicator = new TypingIndicator();

  history.store.subscribe(({ messages }) => outbox.removeStoredMessages(messages));
  options.connection.statusStore.subscribe(() => typingIndicator.clearSender());
  options.connection.subscribe((frame) => {
    if ('patientId' in frame.data && frame.data.patientId !== options.patientId) return;
    // The outbox precedes the composer, so earlier messages are resent before a waiting draft.
    for (const part of [history, outbox, composer, typingIndicator]) part.handleFrame(frame);
  });

  return { history, outbox, composer, typingIndicator };
}

/** Call this before the connection starts, so that `session.ready` resends the messages. */
export function restoreUnsentMessages(
  { composer, outbox }: ChatThread,
  { draft, outgoingMessages }: UnsentMessages,
): void {
  composer.store.setState({ draft });
  outbox.store.setState({ outgoingMessages });
}
