import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { buildJournalEntry, buildLogEntry, buildPlanItem, publishPlan } from '../support/builders';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const WRITER_COUNT = 6;

const server = await startTestServer();
afterAll(() => server.stop());
let patient;

beforeEach(async () => {
  patient = await server.createPatient();
});

function retryWrite(sendWrite) {
  return waitUntil('the write is acknowledged', () =>
    sendWrite().catch((error) => {
      if (!['network_error', 'unavailable'].includes(error.reason)) throw error;
    }),
  );
}

/** Writes without pause before, during and after `injectFault`. Returns the acknowledged ids. */
async function writeDuringFault(injectFault) {
  const acknowledgedIds = [];
  let isWriting = true;
  const writers = Array.from({ length: WRITER_COUNT }, async () => {
    while (isWriting) {
      const [logId, journalId] = [randomUUID(), randomUUID()];
      await retryWrite(() => patient.api.putLogEntry(logId, buildLogEntry()));
      await retryWrite(() => patient.api.putJournalEntry(journalId, buildJournalEntry()));
      acknowledgedIds.push(logId, journalId);
    }
  });
  const waitForWrites = () => {
    const expectedCount = acknowledgedIds.length + 2 * WRITER_COUNT;
    return waitUntil('more writes are acknowledged', () => acknowledgedIds.length >= expectedCount);
  };
  await waitForWrites();
  await injectFault(waitForWrites);
  await waitForWrites();
  isWriting = false;
  await Promise.all(writers);
  return acknowledgedIds.sort();
}

async function listStoredIds() {
  const rows = await server.database.queryRows(
    `select id from log_entries where patient_id = $1
     union all select id from journal_entries where patient_id = $1 order by id`,
    [patient.id],
  );
  return rows.map((row) => row.id);
}

test.each(['SIGKILL', 'SIGTERM'])(
  '%s during writes loses and duplicates no acknowledged write',
  async (signal) => {
    const acknowledgedIds = await writeDuringFault(async () => {
      await server.stopApi(signal);
      await server.startApi();
    });

    expect(await listStoredIds()).toEqual(acknowledgedIds);
  },
);

test('the server recovers from repeatedly terminated database connections', async () => {
  const acknowledgedIds = await writeDuringFault(async (waitForWrites) => {
    for (let index = 0; index < 15; index += 1) {
      await server.database.terminateConnections();
      await waitForWrites();
    }
  });

  expect(await listStoredIds()).toEqual(acknowledgedIds);
});

test('without its database the server is live but not ready', async ({ onTestFinished }) => {
  await server.database.setConnectionsAllowed(false);
  onTestFinished(() => server.database.setConnectionsAllowed(true));

  await server.database.terminateConnections();

  expect((await supertest(server.url).get('/v1/system/live')).status).toBe(204);
  expect((await supertest(server.url).get('/v1/system/ready')).status).toBe(503);
});

test('publishing succeeds while the push gateway is stalled', async () => {
  await patient.api.registerDeviceToken({ token: 'stalled-device', platform: 'android' });
  server.pushGateway.setStalled(true);

  await publishPlan(server.admin, patient.id, { items: [buildPlanItem()] });

  await server.pushGateway.waitForNotification('stalled-device');
  expect((await patient.api.getChanges({})).plan.version).toBe(1);
});
