import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../database/columns';

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The id of a patient or a staff member. */
    accountId: uuid().notNull(),
    name: text().notNull(),
    credentialId: text().notNull().unique('passkeys_credential_id_unique'),
    publicKey: text().notNull(),
    signatureCount: bigint({ mode: 'number' }).notNull(),
    createdAt: isoTimestamp().notNull(),
    lastUsedAt: isoTimestamp(),
  },
  (table) => [index().on(table.accountId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  id: uuid().primaryKey().defaultRandom(),
  challenge: text().notNull(),
  /** The account that is enrolling, or null for a sign-in. */
  accountId: uuid(),
  expiresAt: isoTimestamp().notNull(),
});
