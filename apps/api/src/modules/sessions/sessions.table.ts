import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../database/columns';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The id of a patient or a staff member. */
    accountId: uuid().notNull(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.accountId)],
);
