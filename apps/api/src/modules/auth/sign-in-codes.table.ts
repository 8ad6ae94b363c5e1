import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../database/columns';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The id of a patient or a staff member. */
    accountId: uuid().notNull(),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    createdAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
    usedAt: isoTimestamp(),
  },
  (table) => [index().on(table.accountId, table.createdAt)],
);
