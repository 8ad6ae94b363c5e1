import type { ConversationSide, Message, Sender, SenderRole } from '@sorrel/contracts';
import { and, asc, eq, sql, type SQL } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import type { QueryExecutor } from '../../database/database';
import { getFirstRow } from '../../database/queries';
import { patients } from '../patients/patients.table';
import { getPhotoUrl } from '../photos/photo-url';
import { staffMembers } from '../staff/staff.table';
import { messages, type MessageRow } from './messages.table';

interface StoredMessage {
  row: MessageRow;
  sender: Sender;
}

// The sender is the joined staff member, or the patient when the join finds none.
const senderColumns = {
  senderId: sql<string>`coalesce(${staffMembers.id}, ${patients.id})`,
  senderName: sql<string>`coalesce(${staffMembers.name}, ${patients.name})`,
  senderRole: sql<SenderRole>`coalesce(${staffMembers.role}, 'patient')`,
};

function createMessageFilter(patientId: string, messageId: string): SQL | undefined {
  return and(eq(messages.patientId, patientId), eq(messages.id, messageId));
}

export function loadMessages(
  executor: QueryExecutor,
  filter: SQL | undefined,
  { order = asc(messages.sequence), limit = 1 } = {},
): Promise<StoredMessage[]> {
  return executor
    .select({ row: messages, sender: senderColumns })
    .from(messages)
    .innerJoin(patients, eq(patients.id, messages.patientId))
    .leftJoin(staffMembers, eq(staffMembers.id, messages.staffId))
    .where(filter)
    .orderBy(order)
    .limit(limit);
}

export async function loadMessage(
  executor: QueryExecutor,
  patientId: string,
  messageId: string,
): Promise<StoredMessage> {
  return getFirstRow(await loadMessages(executor, createMessageFilter(patientId, messageId)));
}

export async function getMessageSequence(
  executor: QueryExecutor,
  patientId: string,
  messageId: string,
): Promise<number> {
  const [message] = await executor
    .select({ sequence: messages.sequence })
    .from(messages)
    .where(createMessageFilter(patientId, messageId));
  if (!message) throw new ApiException('not_found', `No message has id ${messageId}`);
  return message.sequence;
}

export async function loadSender(
  executor: QueryExecutor,
  patientId: string,
  senderId: string,
): Promise<Sender> {
  return getFirstRow(
    await executor
      .select(senderColumns)
      .from(patients)
      .leftJoin(staffMembers, eq(staffMembers.id, senderId))
      .where(eq(patients.id, patientId)),
  );
}

export function toMessage({ row, sender }: StoredMessage, viewerSide: ConversationSide): Message {
  const { staffId, photoId, ...fields } = row;
  const imageUrl = photoId && getPhotoUrl(viewerSide, row.patientId, photoId);
  return { ...fields, ...sender, imageUrl };
}
