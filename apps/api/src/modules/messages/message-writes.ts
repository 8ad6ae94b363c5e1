import type { ReadReceipt } from '@sorrel/contracts';
import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm';

import { createFieldException } from '../../common/validation';
import type { Transaction } from '../../database/database';
import { updatePatientRow } from '../patients/patient-rows';
import type { PatientRow } from '../patients/patients.table';
import { photos } from '../photos/photos.table';
import { publishEvent } from '../realtime/server-events';
import { messages, type MessageRow } from './messages.table';

async function markPhotoSent(
  transaction: Transaction,
  patientId: string,
  photoId: string,
): Promise<void> {
  const { rowCount } = await transaction
    .update(photos)
    .set({ isSent: true })
    .where(and(eq(photos.id, photoId), eq(photos.patientId, patientId)));
  if (!rowCount) {
    throw createFieldException('photoId', 'unknown_photo', 'is not a photo of this conversation');
  }
}

/**
 * Returns false if the conversation already has a message with `fields.id`.
 * The row lock lasts until the commit, so sequence numbers become visible in order.
 */
export async function insertMessage(
  transaction: Transaction,
  lockedPatient: PatientRow,
  fields: Pick<MessageRow, 'id' | 'staffId' | 'text' | 'photoId' | 'sentAt'>,
): Promise<boolean> {
  const patientId = lockedPatient.id;
  const sequence = lockedPatient.messageSequence + 1;
  const counter = fields.staffId ? 'unreadByPatientCount' : 'unreadByStaffCount';
  if (fields.photoId) await markPhotoSent(transaction, patientId, fields.photoId);
  const { rowCount } = await transaction
    .insert(messages)
    .values({ ...fields, patientId, sequence })
    .onConflictDoNothing({ target: [messages.patientId, messages.id] });
  if (!rowCount) return false;
  await updatePatientRow(transaction, patientId, {
    messageSequence: sequence,
    [counter]: lockedPatient[counter] + 1,
  });
  await publishEvent(transaction, { type: 'message.created', patientId, messageId: fields.id });
  return true;
}

/** Sets `readAt` once, so a message keeps the time of its first reader. */
export async function storeReadReceipt(
  transaction: Transaction,
  lockedPatient: PatientRow,
  receipt: ReadReceipt,
): Promise<void> {
  const isReadByPatient = receipt.readerSide === 'patient';
  const { rowCount } = await transaction
    .update(messages)
    .set({ readAt: receipt.readAt })
    .where(
      and(
        eq(messages.patientId, lockedPatient.id),
        isNull(messages.readAt),
        lte(messages.sequence, receipt.sequence),
        isReadByPatient ? isNotNull(messages.staffId) : isNull(messages.staffId),
      ),
    );
  if (!rowCount) return;
  const counter = isReadByPatient ? 'unreadByPatientCount' : 'unreadByStaffCount';
  await updatePatientRow(transaction, lockedPatient.id, {
    [counter]: lockedPatient[counter] - rowCount,
  });
  await publishEvent(transaction, { type: 'messages.read', patientId: lockedPatient.id, receipt });
}
