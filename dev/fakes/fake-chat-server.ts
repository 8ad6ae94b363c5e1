import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import {
  clientFrameSchema,
  getSenderSide,
  SESSION_CLOSE_CODE,
  SOCKET_PATH,
  type ClientFrame,
  type ConversationSide,
  type Message,
  type MessageInput,
  type MessageQuery,
  type Page,
  type Sender,
  type ServerFrame,
} from '@sorrel/contracts';
import { WebSocketServer, type WebSocket } from 'ws';

const PAGE_SIZE = 3;

/** A WebSocket server with one patient's thread in memory, and switches for connection faults. */
export class FakeChatServer {
  readonly patientId = randomUUID();
  readonly token = randomUUID();
  readonly messages: Message[] = [];
  readonly receivedFrames: ClientFrame[] = [];
  /** While true, frames are processed but none is sent, as on a half-open connection. */
  isDroppingReplies = false;
  isRejectingMessages = false;

  private readonly server = new WebSocketServer({ host: '127.0.0.1', port: 0, path: SOCKET_PATH });
  private readonly senders: Record<ConversationSide, Sender> = {
    patient: { senderId: this.patientId, senderName: 'Dana Whitfield', senderRole: 'patient' },
    staff: { senderId: randomUUID(), senderName: 'Elena Brooks', senderRole: 'coach' },
  };

  static async start(): Promise<FakeChatServer> {
    const fake = new FakeChatServer();
    fake.server.on('connection', (socket) => {
      socket.on('message', (bytes: Buffer) => {
        fake.handleFrame(socket, clientFrameSchema.parse(JSON.parse(bytes.toString())));
      });
    });
    await once(fake.server, 'listening');
    return fake;
  }

  get baseUrl(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.dropSockets();
    this.server.close();
    await once(this.server, 'close');
  }

  dropSockets(): void {
    for (const socket of this.server.clients) socket.terminate();
  }

  listMessages({ afterId, beforeId }: MessageQuery): Page<Message> {
    const messages = structuredClone(this.messages);
    const anchorIndex = messages.findIndex(({ id }) => id === (afterId ?? beforeId));
    const candidates = afterId
      ? messages.slice(anchorIndex + 1)
      : messages.slice(0, beforeId ? anchorIndex : undefined);
    const items = afterId ? candidates.slice(0, PAGE_SIZE) : candidates.slice(-PAGE_SIZE);
    const cursorMessage = candidates.length > PAGE_SIZE ? items.at(afterId ? -1 : 0) : undefined;
    return { items, nextCursor: cursorMessage?.id ?? null };
  }

  addMessage(side: ConversationSide, text: string, id: string = randomUUID()): Message {
    const message: Message = {
      ...this.senders[side],
      id,
      patientId: this.patientId,
      sequence: this.messages.length + 1,
      text,
      imageUrl: null,
      sentAt: new Date().toISOString(),
      readAt: null,
    };
    this.messages.push(message);
    this.broadcastFrame({ event: 'message.new', data: message });
    return message;
  }

  markMessagesRead(readerSide: ConversationSide, messageId: string): void {
    const sequence = this.messages.findIndex(({ id }) => id === messageId) + 1;
    const readAt = new Date().toISOString();
    for (const message of this.messages.slice(0, sequence)) {
      if (getSenderSide(message) !== readerSide) message.readAt ??= readAt;
    }
    const data = { patientId: this.patientId, messageId, sequence, readerSide, readAt };
    this.broadcastFrame({ event: 'read', data });
  }

  sendStaffTyping(): void {
    const data = { ...this.senders.staff, patientId: this.patientId };
    this.broadcastFrame({ event: 'typing', data });
  }

  broadcastFrame(frame: ServerFrame): void {
    for (const socket of this.server.clients) this.sendFrame(socket, frame);
  }

  private sendFrame(socket: WebSocket, frame: ServerFrame): void {
    if (!this.isDroppingReplies) socket.send(JSON.stringify(frame));
  }

  private handleFrame(socket: WebSocket, frame: ClientFrame): void {
    this.receivedFrames.push(frame);
    if (frame.event === 'session.authenticate' && frame.data.token !== this.token) {
      socket.close(SESSION_CLOSE_CODE, 'session_expired');
    } else if (frame.event === 'session.authenticate') {
      this.sendFrame(socket, { event: 'session.ready', data: {} });
    } else if (frame.event === 'message.send') {
      this.handleMessageSend(socket, frame.data);
    } else if (frame.event === 'read') {
      this.markMessagesRead('patient', frame.data.messageId);
    } else if (frame.event === 'ping') {
      this.sendFrame(socket, { event: 'pong', data: {} });
    }
  }

  private handleMessageSend(socket: WebSocket, { id, text }: MessageInput): void {
    const storedMessage = this.messages.find((message) => message.id === id);
    if (this.isRejectingMessages) {
      const error = { message: 'isRejectingMessages is true', requestId: randomUUID() };
      this.sendFrame(socket, {
        event: 'error',
        data: { ...error, reason: 'unavailable', messageId: id },
      });
    } else if (storedMessage) {
      this.sendFrame(socket, { event: 'message.new', data: storedMessage });
    } else {
      this.addMessage('patient', text, id);
    }
  }
}
