import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import type { ConversationSide, ServerFrame } from '@sorrel/contracts';

import { BackgroundTasks } from '../../common/background-tasks';
import { DATABASE, type Database } from '../../database/database';
import { ConversationAccessService } from '../access/conversation-access.service';
import { getSide } from '../access/participant';
import { loadMessage, loadSender, toMessage } from '../messages/message-queries';
import { EventListenerService } from './event-listener.service';
import { SerialQueues } from './serial-queues';
import type { PatientEvent, ServerEvent } from './server-events';
import { SocketSessionsService } from './socket-sessions.service';

const ACCOUNT_QUEUE_KEY = 'accounts';

/** Turns the events of all instances into frames for this instance's sockets. */
@Injectable()
export class EventRelayService implements OnModuleInit {
  // Events arrive in commit order. A queue per patient keeps that order across the queries below.
  private readonly queues = new SerialQueues<string>();

  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly accessService: ConversationAccessService,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly eventListener: EventListenerService,
    private readonly socketSessions: SocketSessionsService,
  ) {}

  onModuleInit(): void {
    this.eventListener.emitter.on('event', (event) => {
      this.backgroundTasks.startTask('relayEvent', () => this.enqueueEvent(event));
    });
  }

  private enqueueEvent(event: ServerEvent): Promise<void> {
    return event.type === 'account.changed'
      ? this.queues.runTask(ACCOUNT_QUEUE_KEY, () => this.refreshAccountSessions(event.accountId))
      : this.queues.runTask(event.patientId, () => this.relayEvent(event));
  }

  private async refreshAccountSessions(accountId: string): Promise<void> {
    for (const { socket } of this.socketSessions.listAccountSessions(accountId)) {
      await this.socketSessions.refreshSession(socket);
    }
  }

  private async relayEvent(event: PatientEvent): Promise<void> {
    // A sign-out that committed before this event must take effect first.
    await this.queues.waitForTasks(ACCOUNT_QUEUE_KEY);
    try {
      const recipients = (await this.listRecipientIds(event)).flatMap((accountId) =>
        this.socketSessions.listAccountSessions(accountId),
      );
      if (recipients.length === 0) return;
      const createFrame = await this.loadFrameFactory(event);
      for (const { socket, participant } of recipients) {
        socket.sendEvent(createFrame(getSide(participant)));
      }
    } catch (error) {
      const possibleRecipients = [
        ...this.socketSessions.listAccountSessions(event.patientId),
        ...this.socketSessions.listStaffSessions(),
      ];
      for (const { socket } of possibleRecipients) socket.requestReconnect();
      throw error;
    }
  }

  // Assignments are read for each event, so an unassignment applies to open sockets at once.
  private async listRecipientIds(event: PatientEvent): Promise<string[]> {
    const staffIds = this.socketSessions.hasStaffSessions
      ? await this.accessService.listAuthorizedStaffIds(event.patientId)
      : [];
    if (event.type === 'record.changed') return staffIds;
    const participantIds = [event.patientId, ...staffIds];
    if (event.type === 'sender.typing') return participantIds.filter((id) => id !== event.senderId);
    return participantIds;
  }

  private async loadFrameFactory(
    event: PatientEvent,
  ): Promise<(recipientSide: ConversationSide) => ServerFrame> {
    const { patientId } = event;
    switch (event.type) {
      case 'message.created': {
        const message = await loadMessage(this.database, patientId, event.messageId);
        return (side) => ({ event: 'message.new', data: toMessage(message, side) });
      }
      case 'sender.typing': {
        const sender = await loadSender(this.database, patientId, event.senderId);
        return () => ({ event: 'typing', data: { ...sender, patientId } });
      }
      case 'messages.read':
        return () => ({ event: 'read', data: event.receipt });
      case 'patient.changed':
      case 'record.changed':
        return () => ({ event: 'changes.available', data: { patientId } });
    }
  }
}
