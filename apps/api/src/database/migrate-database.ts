import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

import { CONNECTION_TIMEOUT_MS } from './database';

export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    // Instances that start together migrate one at a time. Closing the connection unlocks.
    await client.query("select pg_advisory_lock(hashtext('sorrel_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
