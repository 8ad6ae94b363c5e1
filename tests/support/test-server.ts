import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { startApiProcess } from './api-process';
import { startMailInbox } from './mail-inbox';
import { startPushGateway } from './push-gateway';
import { connectTestClinic, createTestEnvironment, TEST_CLINIC } from './test-clinic';
import { createTestDatabase } from './test-database';

export function runCreateClinic(databaseUrl, { name, timeZone, admin } = TEST_CLINIC) {
  const options = [
    `--name=${name}`,
    `--timezone=${timeZone}`,
    `--admin-name=${admin.name}`,
    `--admin-email=${admin.email}`,
  ];
  return promisify(execFile)(process.execPath, ['apps/api/dist/create-clinic.js', ...options], {
    env: { DATABASE_URL: databaseUrl },
  });
}

/** Starts the production API and portal on a new database, with local SMTP and push servers. */
export async function startTestServer(extraEnvironment = {}) {
  const [database, inbox, pushGateway] = await Promise.all([
    createTestDatabase(),
    startMailInbox(),
    startPushGateway(),
  ]);
  await runCreateClinic(database.url);
  const port = await getPort();
  const url = `http://localhost:${port}`;
  const environment = {
    ...createTestEnvironment({ database, inbox, publicUrl: url }),
    PORT: String(port),
    PUSH_GATEWAY_URL: pushGateway.url,
    ...extraEnvironment,
  };
  let apiProcess = await startApiProcess(environment);

  return {
    url,
    environment,
    database,
    inbox,
    pushGateway,
    ...(await connectTestClinic({ url, inbox })),
    getPid: () => apiProcess.pid,
    getOutput: () => apiProcess.getOutput(),
    stopApi: (signal = undefined) => apiProcess.stop(signal),
    async startApi() {
      apiProcess = await startApiProcess(environment);
    },
    async stop() {
      await apiProcess.stop();
      pushGateway.stop();
      await Promise.all([inbox.stop(), database.drop()]);
    },
  };
}
