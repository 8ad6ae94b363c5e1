import type { DevicePlatform } from '@sorrel/contracts';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../database/columns';
import { patients } from '../patients/patients.table';
import { sessions } from '../sessions/sessions.table';

export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    platform: text().$type<DevicePlatform>().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => patients.id),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.sessionId)],
);
