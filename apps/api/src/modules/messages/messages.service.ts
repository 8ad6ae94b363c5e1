import { Inject, Injectable } from '@nestjs/common';
import type { Message, MessageInput, MessageQuery, Page } from '@sorrel/contracts';
import { and, asc, desc, eq, gt, lt } from 'drizzle-orm';

import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { createKeysetPage } from '../../common/pagination';
import { createFieldException } from '../../common/validation';
import { DATABASE, type Database } from '../../database/database';
import { ConversationAccessService } from '../access/conversation-access.service';
import { getAccountId, getSide, type Participant } from '../access/participant';
import { NotificationsService } from '../notifications/notifications.service';
import { publishEvent } from '../realtime/server-events';
import { getMessageSequence, loadMessage, loadMessages, toMessage } from './message-queries';
import { insertMessage, storeReadReceipt } from './message-writes';
import { messages } from './messages.table';

const PAGE_SIZE = 50;

@Injectable()
export class MessagesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly accessService: ConversationAccessService,
    private readonly notificationsService: NotificationsService,
  ) {}

  async listMessages(
    participant: Participant,
    patientId: string,
    { afterId, beforeId }: MessageQuery,
  ): Promise<Page<Message>> {
    await this.accessService.authorizeAction(participant, patientId, 'messages.read');
    const getSequence = (messageId: string): Promise<number> =>
      getMessageSequence(this.database, patientId, messageId);
    const filter = and(
      eq(messages.patientId, patientId),
      afterId ? gt(messages.sequence, await getSequence(afterId)) : undefined,
      beforeId ? lt(messages.sequence, await getSequence(beforeId)) : undefined,
    );
    const storedMessages = await loadMessages(this.database, filter, {
      order: afterId ? asc(messages.sequence) : desc(messages.sequence),
      limit: PAGE_SIZE + 1,
    });
    const items = storedMessages.map((message) => toMessage(message, getSide(participant)));
    const page = createKeysetPage(items, PAGE_SIZE);
    return afterId ? page : { ...page, items: page.items.reverse() };
  }

  /** Stores and publishes the message. For a resend, it only returns the copy stored earlier. */
  async sendMessage(
    participant: Participant,
    patientId: string,
    { id, text, photoId = null }: MessageInput,
  ): Promise<{ earlierCopy?: Message }> {
    const staffId = 'staff' in participant ? participant.staff.id : null;
    const { patient, isNew } = await this.accessService.runTransaction(
      participant,
      patientId,
      'messages.send',
      async (transaction, lockedPatient) => {
        const fields = { id, staffId, text, photoId, sentAt: getTimestamp(this.clock) };
        const isNew = await insertMessage(transaction, lockedPatient, fields);
        return { patient: lockedPatient, isNew };
      },
    );
    if (isNew) {
      if (staffId) this.notificationsService.notifyPatient(patient, 'message');
      return {};
    }
    const earlierCopy = await loadMessage(this.database, patientId, id);
    if (earlierCopy.row.staffId !== staffId) {
      throw createFieldException('id', 'id_in_use', "belongs to another sender's message");
    }
    return { earlierCopy: toMessage(earlierCopy, getSide(participant)) };
  }

  /** Marks the other side's messages as read, up to and including `messageId`. */
  async markMessagesRead(
    participant: Participant,
    patientId: string,
    messageId: string,
  ): Promise<void> {
    await this.accessService.runTransaction(
      participant,
      patientId,
      'messages.read',
      async (transaction, lockedPatient) => {
        await storeReadReceipt(transaction, lockedPatient, {
          patientId,
          messageId,
          sequence: await getMessageSequence(transaction, patientId, messageId),
          readerSide: getSide(participant),
          readAt: getTimestamp(this.clock),
        });
      },
    );
  }

  async publishTyping(participant: Participant, patientId: string): Promise<void> {
    await this.accessService.assertAccess(participant, patientId);
    const senderId = getAccountId(participant);
    await publishEvent(this.database, { type: 'sender.typing', patientId, senderId });
  }
}
