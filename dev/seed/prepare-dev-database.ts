import { pino } from 'pino';

import { createDatabase, type Database } from '../../apps/api/src/database/database';
import { migrateDatabase } from '../../apps/api/src/database/migrate-database';
import { MIGRATIONS_DIRECTORY } from '../../apps/api/src/paths';
import { createDatabaseIfMissing, getDevDatabaseUrl } from '../server/dev-database';
import { seedClinic } from './seed-clinic';
import { getSystemSeedTime } from './seed-time';

/** Creates, migrates and seeds the dev database as needed. The caller closes the result. */
export async function prepareDevDatabase(): Promise<Database> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);

  const database = createDatabase(databaseUrl, pino());
  await seedClinic(database, getSystemSeedTime());
  return database;
}
