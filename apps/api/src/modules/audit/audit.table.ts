import type { AuditAction } from '@sorrel/contracts';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../database/columns';
import { patients } from '../patients/patients.table';
import { staffMembers } from '../staff/staff.table';

export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    patientId: uuid().references(() => patients.id),
    action: text().$type<AuditAction>().notNull(),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.patientId, table.id), index().on(table.staffId, table.id)],
);
