import type { ReadReceipt } from '@sorrel/contracts';
import { sql } from 'drizzle-orm';

import type { QueryExecutor } from '../../database/database';

export const EVENT_CHANNEL = 'sorrel_events';

export type PatientEvent =
  /** Staff changed data that the patient's devices pull. */
  | { type: 'patient.changed'; patientId: string }
  /** The patient changed a record that staff may have open. */
  | { type: 'record.changed'; patientId: string }
  | { type: 'message.created'; patientId: string; messageId: string }
  | { type: 'messages.read'; patientId: string; receipt: ReadReceipt }
  | { type: 'sender.typing'; patientId: string; senderId: string };

/** Events carry ids and no content, because NOTIFY rejects a payload of 8,000 bytes. */
export type ServerEvent =
  | PatientEvent
  /** The account's sessions, status or role changed, so its sockets must authenticate again. */
  | { type: 'account.changed'; accountId: string };

/** Relays `event` to every API instance. In a transaction, it is delivered on commit. */
export async function publishEvent(executor: QueryExecutor, event: ServerEvent): Promise<void> {
  await executor.execute(sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`);
}
