import { randomUUID } from 'node:crypto';

import { Inject, Injectable } from '@nestjs/common';
import { clientFrameSchema, idSchema, type ClientFrame } from '@sorrel/contracts';
import * as z from 'zod';

import { convertError } from '../../common/convert-error';
import { describeError, LOGGER, type Logger } from '../../common/logger';
import { createFieldException, createValidationException } from '../../common/validation';
import type { Participant } from '../access/participant';
import { MessagesService } from '../messages/messages.service';
import type { ClientSocket } from './client-socket';
import { SocketSessionsService } from './socket-sessions.service';

/** Finds the id in a `message.send` frame that may otherwise be invalid. */
const messageIdFrameSchema = z.object({ data: z.object({ id: idSchema }) });

/** Returns undefined for invalid JSON, which the frame schema then rejects. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function resolvePatientId(participant: Participant, patientId: string | undefined): string {
  if (patientId) return patientId;
  if ('patient' in participant) return participant.patient.id;
  throw createFieldException('patientId', 'invalid_type', 'is required in a staff frame');
}

function parseFrame(json: unknown): ClientFrame {
  const result = clientFrameSchema.safeParse(json);
  if (result.success) return result.data;
  // Field errors are named as in `data`, like those of a request body.
  throw createValidationException(
    result.error.issues.map((issue) => ({ ...issue, path: issue.path.slice(-1) })),
  );
}

/** Validates a client's frames and delegates them, as a controller does with requests. */
@Injectable()
export class FrameHandlerService {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly socketSessions: SocketSessionsService,
    private readonly messagesService: MessagesService,
  ) {}

  async handleFrame(socket: ClientSocket, text: string): Promise<void> {
    if (!socket.isAcceptingFrames) return;
    const json = parseJson(text);
    try {
      await this.dispatchFrame(socket, parseFrame(json));
    } catch (error) {
      this.sendError(socket, error, messageIdFrameSchema.safeParse(json).data?.data.id);
    }
  }

  sendError(socket: ClientSocket, error: unknown, messageId?: string): void {
    const requestId = randomUUID();
    const { status, reason, message, fieldErrors } = convertError(error);
    if (status >= 500) {
      this.logger.error({ requestId, error: describeError(error) }, 'Socket frame failed');
    }
    const data = { reason, message, fieldErrors, requestId, messageId };
    socket.sendReply({ event: 'error', data });
  }

  private async dispatchFrame(socket: ClientSocket, frame: ClientFrame): Promise<void> {
    if (frame.event === 'ping') {
      socket.sendReply({ event: 'pong', data: {} });
      return;
    }
    if (frame.event === 'session.authenticate') {
      await this.socketSessions.addSession(socket, frame.data.token);
      return;
    }
    const participant = await this.socketSessions.refreshSession(socket);
    if (!participant) return;
    const patientId = resolvePatientId(participant, frame.data.patientId);
    switch (frame.event) {
      case 'message.send': {
        const result = await this.messagesService.sendMessage(participant, patientId, frame.data);
        // The relay acknowledges a new message. A resend publishes no event.
        if (result.earlierCopy)
          socket.sendReply({ event: 'message.new', data: result.earlierCopy });
        return;
      }
      case 'read':
        return this.messagesService.markMessagesRead(participant, patientId, frame.data.messageId);
      case 'typing':
        return this.messagesService.publishTyping(participant, patientId);
    }
  }
}
