import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';

import { BackgroundTasks } from '../../../apps/api/src/common/background-tasks';
import { readConfig } from '../../../apps/api/src/config/config';
import { createApp } from '../../../apps/api/src/create-app';
import { createDatabase } from '../../../apps/api/src/database/database';
import { createFakePushSender } from '../../../dev/fakes/fake-push-sender';
import { startMailInbox } from '../../support/mail-inbox';
import {
  connectTestClinic,
  createProxyHeaders,
  createTestEnvironment,
  TEST_CLINIC,
} from '../../support/test-clinic';
import { createTestDatabase } from '../../support/test-database';
import { insertClinic } from '../../../apps/api/src/modules/clinic/insert-clinic';

const PUBLIC_URL = 'https://clinic.example.com';

/** Follows the system time until `setNow` fixes it. */
function createTestClock(initialTimestamp) {
  let timestamp = initialTimestamp;
  const getNow = () => new Date(timestamp ?? Date.now());
  return {
    getNow,
    setNow: (value) => (timestamp = value),
    advanceBy: (durationMs) => (timestamp = getNow().getTime() + durationMs),
  };
}

/** Starts the API in this process for one test file. Call it at the top level of the file. */
export async function startTestApp({ now = undefined, environment: extraEnvironment = {} } = {}) {
  const database = await createTestDatabase(inject('templateDatabaseName'));
  const inbox = await startMailInbox();
  const environment = {
    ...createTestEnvironment({ database, inbox, publicUrl: PUBLIC_URL }),
    ...extraEnvironment,
  };
  const logLines = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const dependencies = {
    config: readConfig(environment),
    database: createDatabase(database.url, logger),
    pushSender: createFakePushSender(),
    clock: createTestClock(now),
    logger,
  };
  await insertClinic(dependencies.database, TEST_CLINIC);
  const nestApp = await createApp(dependencies);
  await nestApp.listen(0, '127.0.0.1');
  const url = await nestApp.getUrl();

  afterAll(async () => {
    await nestApp.close();
    await Promise.all([inbox.stop(), database.drop()]);
  });

  return {
    url,
    publicUrl: PUBLIC_URL,
    environment,
    database,
    inbox,
    logLines,
    nestApp,
    pool: dependencies.database.$client,
    clock: dependencies.clock,
    pushSender: dependencies.pushSender,
    ...(await connectTestClinic({ url, publicUrl: PUBLIC_URL, inbox })),
    /** Starts a supertest request as `account`, or anonymously when it is null. */
    sendRequest: (account, method, path) => {
      const request = supertest(url)[method.toLowerCase()](`/v1${path}`);
      return request.set(account?.headers ?? createProxyHeaders());
    },
    waitForBackgroundTasks: () => nestApp.get(BackgroundTasks).waitUntilIdle(),
    /** Sets the clock without letting any session expire. */
    async setTime(timestamp) {
      dependencies.clock.setNow(timestamp);
      await database.queryRows("update sessions set expires_at = '2100-01-01'");
    },
  };
}
