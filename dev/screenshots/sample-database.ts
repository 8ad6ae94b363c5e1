import { eq, sql } from 'drizzle-orm';
import { pino } from 'pino';

import { createDatabase, type Database } from '../../apps/api/src/database/database';
import { migrateDatabase } from '../../apps/api/src/database/migrate-database';
import { clinics } from '../../apps/api/src/modules/clinic/clinic.table';
import { journalEntries } from '../../apps/api/src/modules/journal/journal.table';
import { logEntries } from '../../apps/api/src/modules/log-entries/log-entries.table';
import { patients } from '../../apps/api/src/modules/patients/patients.table';
import { planItems } from '../../apps/api/src/modules/plans/plans.table';
import { staffMembers } from '../../apps/api/src/modules/staff/staff.table';
import { MIGRATIONS_DIRECTORY } from '../../apps/api/src/paths';
import { PATIENT_ACCOUNTS } from '../seed/content/accounts';
import { seedHistoryPatient } from '../seed/history/seed-history-patient';
import { seedClinic } from '../seed/seed-clinic';
import type { SeedTime } from '../seed/seed-time';
import { connectToPostgres, createDatabaseIfMissing } from '../server/dev-database';

export type DataSet = 'standard' | 'long-imperial';

const NAME_SUFFIX = '-Featherstonehaugh de la Concepción';
const TITLE_SUFFIX = ', the longer weekend version that we talked about at the last visit';

async function applyLongNamesAndImperialUnits(database: Database): Promise<void> {
  await database.update(clinics).set({ name: 'Lakeview Center for Midlife and Menopause Health' });
  await database.update(staffMembers).set({ name: sql`name || ${NAME_SUFFIX}` });
  await database.update(journalEntries).set({ title: sql`title || ${TITLE_SUFFIX}` });
  await database.update(planItems).set({
    content: sql`content || jsonb_build_object('title', (content ->> 'title') || ${TITLE_SUFFIX})`,
  });
  // An entry whose name differs from its plan item's title is displayed as a replaced dish.
  await database
    .update(logEntries)
    .set({
      values: sql`"values" || jsonb_build_object('name', ("values" ->> 'name') || ${TITLE_SUFFIX})`,
    })
    .where(eq(logEntries.source, 'plan'));
  await database
    .update(patients)
    .set({
      name: sql`name || ${NAME_SUFFIX}`,
      allergens: ['tree nuts', 'peanuts', 'kiwi fruit', 'sulfites'],
      unitSystem: 'imperial',
    })
    .where(eq(patients.id, PATIENT_ACCOUNTS.history.id));
}

export async function dropSampleDatabase(databaseUrl: string): Promise<void> {
  const client = await connectToPostgres(databaseUrl);
  const name = client.escapeIdentifier(new URL(databaseUrl).pathname.slice(1));
  await client.query(`drop database if exists ${name} with (force)`);
  await client.end();
}

/** Recreates the database with both seeds. A running API reconnects by itself. */
export async function resetSampleDatabase(
  databaseUrl: string,
  seedTime: SeedTime,
  dataSet: DataSet,
): Promise<void> {
  await dropSampleDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);

  const database = createDatabase(databaseUrl, pino());
  await seedClinic(database, seedTime);
  await seedHistoryPatient(database, seedTime);
  if (dataSet === 'long-imperial') await applyLongNamesAndImperialUnits(database);
  await database.$client.end();
}
