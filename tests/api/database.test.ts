import { expect, test } from 'vitest';

import { startTestApp } from './support/test-app';

const app = await startTestApp();

test("PostgreSQL ends a transaction that the API's connection leaves idle for 30 s", async () => {
  const { rows } = await app.pool.query('show idle_in_transaction_session_timeout');

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
});
