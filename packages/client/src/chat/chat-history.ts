import {
  getSenderSide,
  type ConversationSide,
  type Message,
  type MessageQuery,
  type Page,
  type ReadReceipt,
  type ServerFrame,
} from '@sorrel/contracts';
import { createStore } from 'zustand/vanilla';

import { hasErrorReason } from '../api-error';
import type { ChatConnection } from './chat-connection';
import {
  applyReadReceipt,
  findMessageBeforeGap,
  findRecoveryStart,
  getContiguousMessages,
  mergeMessages,
} from './message-list';

type LoadStatus = 'idle' | 'loading' | 'failed';

export interface ChatHistoryState {
  /** Oldest first. */
  messages: Message[];
  hasLoaded: boolean;
  hasOlderMessages: boolean;
  latestStatus: LoadStatus;
  olderStatus: LoadStatus;
}

export interface ChatHistoryOptions {
  connection: ChatConnection;
  patientId: string;
  ownSide: ConversationSide;
  listMessages: (query: MessageQuery) => Promise<Page<Message>>;
}

/** The stored messages of one conversation and their read state. */
export class ChatHistory {
  readonly store = createStore<ChatHistoryState>(() => ({
    messages: [],
    hasLoaded: false,
    hasOlderMessages: false,
    latestStatus: 'idle',
    olderStatus: 'idle',
  }));
  isVisible = false;

  private readonly options: ChatHistoryOptions;
  // A receipt can arrive before the page that holds its message, so each side's latest is kept.
  private readonly receipts = new Map<ConversationSide, ReadReceipt>();

  constructor(options: ChatHistoryOptions) {
    this.options = options;
  }

  /** Only a visible history makes requests and marks messages as read. */
  setVisible(isVisible: boolean): void {
    this.isVisible = isVisible;
    if (isVisible) void this.loadLatestMessages();
  }

  async loadLatestMessages(): Promise<void> {
    this.store.setState({ latestStatus: 'loading' });
    try {
      const { messages, hasLoaded } = this.store.getState();
      let afterId = hasLoaded ? findRecoveryStart(messages)?.id : undefined;
      if (!afterId) {
        await this.loadPage({});
        afterId = findMessageBeforeGap(this.store.getState().messages)?.id;
      }
      while (afterId) afterId = await this.loadPage({ afterId });
      this.store.setState({ hasLoaded: true, latestStatus: 'idle' });
      this.markMessagesRead();
    } catch (error) {
      // Access was withdrawn, or a restored database lacks afterId. A retry starts from empty.
      if (hasErrorReason(error, 'not_found')) {
        this.receipts.clear();
        this.store.setState(this.store.getInitialState());
      }
      this.store.setState({ latestStatus: 'failed' });
    }
  }

  async loadOlderMessages(): Promise<void> {
    const { messages, hasLoaded, hasOlderMessages, olderStatus } = this.store.getState();
    if (!hasLoaded || !hasOlderMessages || olderStatus === 'loading') return;
    this.store.setState({ olderStatus: 'loading' });
    try {
      await this.loadPage({ beforeId: messages[0]?.id });
      this.store.setState({ olderStatus: 'idle' });
    } catch {
      this.store.setState({ olderStatus: 'failed' });
    }
  }

  handleFrame({ event, data }: ServerFrame): void {
    if (event === 'session.ready' && this.isVisible) {
      void this.loadLatestMessages();
    } else if (event === 'message.new') {
      this.addMessages([data]);
      this.markMessagesRead();
    } else if (event === 'read') {
      this.receipts.set(data.readerSide, data);
      this.store.setState(({ messages }) => ({ messages: applyReadReceipt(messages, data) }));
    }
  }

  /** Returns the id that continues the query, if more messages exist. */
  private async loadPage(query: MessageQuery): Promise<string | undefined> {
    const page = await this.options.listMessages(query);
    this.addMessages(page.items);
    return page.nextCursor ?? undefined;
  }

  private addMessages(incomingMessages: Message[]): void {
    let messages = mergeMessages(this.store.getState().messages, incomingMessages);
    for (const receipt of this.receipts.values()) messages = applyReadReceipt(messages, receipt);
    this.store.setState({ messages, hasOlderMessages: (messages[0]?.sequence ?? 1) > 1 });
  }

  private markMessagesRead(): void {
    const { connection, patientId, ownSide } = this.options;
    const { messages, hasLoaded } = this.store.getState();
    if (!this.isVisible || !hasLoaded) return;
    // A receipt covers all earlier messages, so it must not pass a gap that was never displayed.
    const lastUnreadMessage = getContiguousMessages(messages)
      .filter((message) => message.readAt === null && getSenderSide(message) !== ownSide)
      .at(-1);
    if (lastUnreadMessage) {
      connection.sendFrame({ event: 'read', data: { patientId, messageId: lastUnreadMessage.id } });
    }
  }
}
