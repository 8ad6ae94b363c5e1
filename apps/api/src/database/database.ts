import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

import { describeError, type Logger } from '../common/logger';

export const DATABASE = Symbol('Database');
export const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** A database or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Otherwise an instance whose host fails during a transaction keeps a patient's lock for hours.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Dates and timestamps are read as text, so their format must not follow server settings.
    options: '-c TimeZone=UTC -c DateStyle=ISO',
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ error: describeError(error) }, 'Database connection lost');
  };
  // An error event without a listener ends the process. The pool listens to idle clients only.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const database = drizzle({ client: pool, casing: 'snake_case' });
  // Drizzle never releases a pooled client whose BEGIN fails, so outages would exhaust the pool.
  database.transaction = async (runQueries, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: 'snake_case' }).transaction(runQueries, config);
    } finally {
      client.release();
    }
  };
  return database;
}
