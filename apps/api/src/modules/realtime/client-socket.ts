import type { IncomingMessage } from 'node:http';

import type { ErrorReason, PatientSyncState, ServerFrame } from '@sorrel/contracts';
import type { WebSocket } from 'ws';

/** From the IANA registry. A client reconnects after either, but not after SESSION_CLOSE_CODE. */
export const CLOSE_CODES = { policyViolation: 1008, tryAgainLater: 1013 };

export const AUTHENTICATION_TIMEOUT_MS = 10_000;
export const RATE_LIMIT = { frameCount: 600, windowMs: 10_000 };
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** One client's connection and the limits that protect the server from it. */
export class ClientSocket {
  private isClosedByServer = false;
  private hasAnsweredPing = true;
  /** Events that wait for `session.ready`, or null once it is sent. */
  private earlyEvents: ServerFrame[] | null = [];
  private rateWindow = { endTimeMs: 0, frameCount: 0 };
  private readonly authenticationTimer = setTimeout(() => {
    this.close(CLOSE_CODES.policyViolation, 'forbidden');
  }, AUTHENTICATION_TIMEOUT_MS);

  constructor(
    private readonly webSocket: WebSocket,
    readonly upgradeRequest: IncomingMessage,
  ) {
    webSocket.on('pong', () => (this.hasAnsweredPing = true));
    webSocket.on('close', () => clearTimeout(this.authenticationTimer));
  }

  /** Stays true when the client closes, so a message sent just before that is still stored. */
  get isAcceptingFrames(): boolean {
    return !this.isClosedByServer;
  }

  /** Counts a received frame and returns whether it is within the rate limit. */
  admitFrame(): boolean {
    const nowMs = performance.now();
    if (nowMs >= this.rateWindow.endTimeMs) {
      this.rateWindow = { endTimeMs: nowMs + RATE_LIMIT.windowMs, frameCount: 0 };
    }
    this.rateWindow.frameCount += 1;
    return this.rateWindow.frameCount <= RATE_LIMIT.frameCount;
  }

  sendReady(syncState: PatientSyncState): void {
    clearTimeout(this.authenticationTimer);
    this.sendReply({ event: 'session.ready', data: syncState });
    for (const frame of this.earlyEvents ?? []) this.sendReply(frame);
    this.earlyEvents = null;
  }

  sendEvent(frame: ServerFrame): void {
    if (this.earlyEvents) this.earlyEvents.push(frame);
    else this.sendReply(frame);
  }

  sendReply(frame: ServerFrame): void {
    if (this.webSocket.readyState !== this.webSocket.OPEN) return;
    // A client that stops reading must not fill the server's memory.
    if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) this.terminate();
    else this.webSocket.send(JSON.stringify(frame));
  }

  /** Ends the connection if the client did not answer the previous protocol-level ping. */
  checkLiveness(): void {
    if (this.hasAnsweredPing) this.webSocket.ping();
    else this.terminate();
    this.hasAnsweredPing = false;
  }

  close(code: number, reason: ErrorReason): void {
    this.isClosedByServer = true;
    this.webSocket.close(code, reason);
  }

  /** Makes the client reconnect and fetch what it missed. */
  requestReconnect(): void {
    this.close(CLOSE_CODES.tryAgainLater, 'unavailable');
  }

  terminate(): void {
    this.isClosedByServer = true;
    this.webSocket.terminate();
  }
}
