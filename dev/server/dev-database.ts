import pg from 'pg';

import { loadEnvironment } from './environment';
import { SetupError } from './setup-error';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sorrel_dev';
const CONNECTION_TIMEOUT_MS = 10_000;
const DATABASE_URL_HINT = `set DATABASE_URL in the environment or in .env, for example ${DEFAULT_DATABASE_URL}`;

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function getDevDatabaseUrl(): string {
  const databaseUrl = loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || getDatabaseName(databaseUrl) === '') {
    throw new SetupError(`DATABASE_URL is not a URL with a database name: ${DATABASE_URL_HINT}`);
  }
  return databaseUrl;
}

/** Connects to the server's `postgres` database, from which others are created and dropped. */
export async function connectToPostgres(databaseUrl: string): Promise<pg.Client> {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const problem =
      error instanceof pg.DatabaseError
        ? `rejected the connection (${error.message}). Check the user and password, and`
        : 'is unreachable. Start it, or';
    throw new SetupError(`PostgreSQL at ${url.host} ${problem} ${DATABASE_URL_HINT}`);
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const client = await connectToPostgres(databaseUrl);
  try {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    throw new SetupError(
      `Cannot create the database ${name} (${error.message}). Create it, or ${DATABASE_URL_HINT}`,
    );
  } finally {
    await client.end();
  }
}
