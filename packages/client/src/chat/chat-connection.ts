import {
  serverFrameSchema,
  SESSION_CLOSE_CODE,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@sorrel/contracts';
import { createStore } from 'zustand/vanilla';

import { getRetryDelayMs } from '../retry-delay';

const DEFAULT_PING_INTERVAL_MS = 25_000;
const DEFAULT_REPLY_TIMEOUT_MS = 15_000;

/** `connecting` is the first attempt after `start`. Later attempts keep `disconnected`. */
export type ConnectionStatus = 'stopped' | 'connecting' | 'ready' | 'disconnected';

export interface ChatConnectionOptions {
  /** The server's HTTP origin. */
  baseUrl: string;
  /** Returns the patient's bearer token. The portal authenticates with its cookie. */
  getToken?: () => string | null;
  onSessionError: (reason: 'session_expired' | 'not_patient') => void;
  pingIntervalMs?: number;
  replyTimeoutMs?: number;
}

type Timer = ReturnType<typeof setTimeout>;

/** Returns null for a frame that this version does not know. */
function parseServerFrame(text: string): ServerFrame | null {
  try {
    return serverFrameSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** An authenticated socket that reconnects until it is stopped or its session ends. */
export class ChatConnection {
  readonly statusStore = createStore<ConnectionStatus>(() => 'stopped');

  private readonly options: ChatConnectionOptions;
  private readonly listeners = new Set<(frame: ServerFrame) => void>();
  private socket: WebSocket | null = null;
  private retryCount = 0;
  private retryTimer?: Timer;
  private pingTimer?: Timer;
  private replyTimer?: Timer;

  constructor(options: ChatConnectionOptions) {
    this.options = options;
  }

  get isReady(): boolean {
    return this.statusStore.getState() === 'ready';
  }

  /** Connects immediately, replacing any current socket or scheduled retry. */
  start(): void {
    this.closeSocket('connecting');
    this.retryCount = 0;
    this.openSocket();
  }

  stop(): void {
    this.closeSocket('stopped');
  }

  subscribe(listener: (frame: ServerFrame) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Drops the frame unless the connection is ready. Callers resend on `session.ready`. */
  sendFrame(frame: ClientFrame): void {
    if (this.isReady) this.writeFrame(frame);
  }

  /** A dead socket can stay open for an hour, so a missing `pong` counts as a disconnect. */
  sendPing(): void {
    if (!this.isReady) return;
    this.startReplyTimer();
    this.writeFrame({ event: 'ping' });
  }

  private writeFrame(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }

  private openSocket(): void {
    const socket = new WebSocket(this.options.baseUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    this.socket = socket;
    this.startReplyTimer();
    socket.onopen = () => {
      const token = this.options.getToken?.() ?? undefined;
      this.writeFrame({ event: 'session.authenticate', data: { token } });
    };
    socket.onmessage = (event) => {
      const frame = parseServerFrame(String(event.data));
      if (frame) this.handleFrame(frame);
    };
    socket.onclose = (event) => this.handleClose(event);
    // Closing a socket that is still connecting emits an error, so this handler stays attached.
    socket.onerror = () => {
      if (this.socket === socket) this.scheduleRetry();
    };
  }

  private closeSocket(status: ConnectionStatus): void {
    clearTimeout(this.retryTimer);
    this.clearHeartbeatTimers();
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    this.statusStore.setState(status);
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.event === 'session.ready') {
      this.retryCount = 0;
      this.statusStore.setState('ready');
    }
    if (frame.event === 'session.ready' || frame.event === 'pong') this.schedulePing();
    for (const listener of this.listeners) listener(frame);
  }

  private handleClose({ code, reason }: { code?: number; reason?: string }): void {
    if (code === SESSION_CLOSE_CODE && (reason === 'session_expired' || reason === 'not_patient')) {
      this.stop();
      this.options.onSessionError(reason);
    } else {
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    this.closeSocket('disconnected');
    this.retryTimer = setTimeout(() => this.openSocket(), getRetryDelayMs(this.retryCount));
    this.retryCount += 1;
  }

  private schedulePing(): void {
    const { pingIntervalMs = DEFAULT_PING_INTERVAL_MS } = this.options;
    this.clearHeartbeatTimers();
    this.pingTimer = setTimeout(() => this.sendPing(), pingIntervalMs);
  }

  private startReplyTimer(): void {
    const { replyTimeoutMs = DEFAULT_REPLY_TIMEOUT_MS } = this.options;
    this.replyTimer ??= setTimeout(() => this.scheduleRetry(), replyTimeoutMs);
  }

  private clearHeartbeatTimers(): void {
    clearTimeout(this.pingTimer);
    clearTimeout(this.replyTimer);
    this.replyTimer = undefined;
  }
}
