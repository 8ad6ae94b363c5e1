import { sql } from 'drizzle-orm';
import { boolean, customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../database/columns';
import { patients } from '../patients/patients.table';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    patientId: uuid()
      .notNull()
      .references(() => patients.id),
    jpegBytes: bytea().notNull(),
    /** False while the photo is only attached to a draft. */
    isSent: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('photos_unsent_index')
      .on(table.createdAt)
      .where(sql`not ${table.isSent}`),
  ],
);
