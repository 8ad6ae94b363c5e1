import type { IncomingMessage, Server } from 'node:http';

import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { LIMITS, SOCKET_PATH } from '@sorrel/contracts';
import { WebSocketServer, type WebSocket } from 'ws';

import { ApiException } from '../../common/api-exception';
import { BackgroundTasks } from '../../common/background-tasks';
import { describeError, LOGGER, type Logger } from '../../common/logger';
import { ClientSocket, CLOSE_CODES, RATE_LIMIT } from './client-socket';
import { EventListenerService } from './event-listener.service';
import { FrameHandlerService } from './frame-handler.service';
import { SerialQueues } from './serial-queues';
import { SocketSessionsService } from './socket-sessions.service';

const SOCKET_CHECK_INTERVAL_MS = 30_000;

// Uses ws directly, because Nest's adapter handles one socket's frames concurrently and ignores
// malformed frames without a reply.
@Injectable()
export class RealtimeGateway implements OnModuleInit, OnModuleDestroy {
  private readonly server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: LIMITS.socketFrameBytes,
  });
  private readonly sockets = new Set<ClientSocket>();
  private readonly frameQueues = new SerialQueues<ClientSocket>();
  private checkTimer?: NodeJS.Timeout;

  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly adapterHost: HttpAdapterHost,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly eventListener: EventListenerService,
    private readonly frameHandler: FrameHandlerService,
    private readonly socketSessions: SocketSessionsService,
  ) {}

  onModuleInit(): void {
    const httpServer = this.adapterHost.httpAdapter.getHttpServer() as Server;
    httpServer.on('upgrade', (request, stream, head) => {
      this.server.handleUpgrade(request, stream, head, (webSocket) => {
        this.acceptSocket(webSocket, request);
      });
    });
    this.eventListener.emitter.on('disconnect', () => {
      for (const socket of this.sockets) socket.requestReconnect();
    });
    this.checkTimer = setInterval(() => {
      this.backgroundTasks.startTask('checkSockets', () => this.checkSockets());
    }, SOCKET_CHECK_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.checkTimer);
    this.server.close();
    for (const socket of this.sockets) socket.terminate();
  }

  /** Closes dead connections and expired staff sessions. A patient's session extends with use. */
  async checkSockets(): Promise<void> {
    for (const socket of this.sockets) socket.checkLiveness();
    for (const { socket } of this.socketSessions.listStaffSessions()) {
      await this.socketSessions.refreshSession(socket);
    }
  }

  private acceptSocket(webSocket: WebSocket, request: IncomingMessage): void {
    const socket = new ClientSocket(webSocket, request);
    this.sockets.add(socket);
    webSocket.on('message', (bytes: Buffer) => this.receiveFrame(socket, bytes.toString()));
    webSocket.on('close', () => void this.releaseSocket(socket));
    // ws closes the socket itself, for example with code 1009 after an oversized frame.
    webSocket.on('error', (error) => {
      this.logger.info({ code: describeError(error).code }, 'Socket protocol error');
    });
    if (!this.eventListener.isListening) socket.requestReconnect();
  }

  private receiveFrame(socket: ClientSocket, text: string): void {
    if (!socket.isAcceptingFrames) return;
    if (!socket.admitFrame()) {
      const message = `The limit is ${RATE_LIMIT.frameCount} frames in ${RATE_LIMIT.windowMs} ms`;
      this.frameHandler.sendError(socket, new ApiException('rate_limited', message));
      socket.close(CLOSE_CODES.policyViolation, 'rate_limited');
      return;
    }
    this.backgroundTasks.startTask('handleFrame', () =>
      this.frameQueues.runTask(socket, () => this.frameHandler.handleFrame(socket, text)),
    );
  }

  private async releaseSocket(socket: ClientSocket): Promise<void> {
    await this.frameQueues.waitForTasks(socket);
    this.socketSessions.removeSession(socket);
    this.sockets.delete(socket);
  }
}
