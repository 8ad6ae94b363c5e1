import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { connectToPostgres, getDevDatabaseUrl } from '../../dev/server/dev-database';
import { waitUntil } from './wait-until';

async function runMaintenanceQuery(text, values = []) {
  const client = await connectToPostgres(getDevDatabaseUrl());
  try {
    await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createTestDatabase(templateName = 'template0') {
  const name = `sorrel_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(getDevDatabaseUrl());
  url.pathname = name;
  await runMaintenanceQuery(`create database ${name} template ${templateName}`);

  async function queryRows(text, values = []) {
    const client = new pg.Client(url.href);
    await client.connect();
    try {
      return (await client.query(text, values)).rows;
    } finally {
      await client.end();
    }
  }

  return {
    name,
    url: url.href,
    queryRows,
    /** Blocks writes to the table until the returned function is called. */
    async lockTable(tableName) {
      const client = new pg.Client(url.href);
      await client.connect();
      await client.query(`begin; lock table ${tableName} in share mode`);
      return () => client.end();
    },
    waitForBlockedQueries: (expectedCount) =>
      waitUntil(`${expectedCount} queries wait for a lock`, async () => {
        const rows = await queryRows(
          "select pid from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'",
          [name],
        );
        return rows.length === expectedCount;
      }),
    terminateConnections: () =>
      runMaintenanceQuery(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
        [name],
      ),
    setConnectionsAllowed: (isAllowed) =>
      runMaintenanceQuery(`alter database ${name} allow_connections ${isAllowed}`),
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
