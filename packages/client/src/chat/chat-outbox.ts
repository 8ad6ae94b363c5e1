import type { ServerFrame } from '@sorrel/contracts';
import { createStore } from 'zustand/vanilla';

import type { ChatConnection } from './chat-connection';
import type { MessageContent, OutgoingMessage } from './unsent-messages';

export interface ChatOutboxOptions {
  connection: ChatConnection;
  patientId: string;
  createId: () => string;
}

/** Holds messages until their acknowledgment. A resend keeps its id, so the server stores one. */
export class ChatOutbox {
  readonly store = createStore<{ outgoingMessages: OutgoingMessage[] }>(() => ({
    outgoingMessages: [],
  }));

  private readonly options: ChatOutboxOptions;

  constructor(options: ChatOutboxOptions) {
    this.options = options;
  }

  private get messages(): OutgoingMessage[] {
    return this.store.getState().outgoingMessages;
  }

  addMessage(content: MessageContent): void {
    const message: OutgoingMessage = { ...content, id: this.options.createId(), status: 'sending' };
    this.store.setState({ outgoingMessages: [...this.messages, message] });
    this.sendMessage(message);
  }

  retryMessage(message: OutgoingMessage): void {
    this.setStatus(message.id, 'sending');
    this.sendMessage(message);
  }

  removeMessage(messageId: string): void {
    this.store.setState({ outgoingMessages: this.messages.filter(({ id }) => id !== messageId) });
  }

  /** A stored message is its own acknowledgment, whether a frame or a page delivered it. */
  removeStoredMessages(storedMessages: readonly { id: string }[]): void {
    for (const { id } of this.messages) {
      if (storedMessages.some((message) => message.id === id)) this.removeMessage(id);
    }
  }

  handleFrame({ event, data }: ServerFrame): void {
    if (event === 'session.ready') {
      for (const message of this.messages) {
        if (message.status === 'sending') this.sendMessage(message);
      }
    } else if (event === 'error' && data.messageId) {
      this.setStatus(data.messageId, 'failed');
    }
  }

  private sendMessage({ id, text, photo }: OutgoingMessage): void {
    const { connection, patientId } = this.options;
    const data = { patientId, id, text, photoId: photo?.id };
    connection.sendFrame({ event: 'message.send', data });
    // Detects a dead socket now instead of at the next heartbeat.
    connection.sendPing();
  }

  private setStatus(messageId: string, status: OutgoingMessage['status']): void {
    const outgoingMessages = this.messages.map((message) =>
      message.id === messageId ? { ...message, status } : message,
    );
    this.store.setState({ outgoingMessages });
  }
}
