import getPort from 'get-port';
import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';

import { startApiProcess } from '../support/api-process';
import { TEST_CLINIC } from '../support/test-clinic';
import { createTestDatabase } from '../support/test-database';
import { runCreateClinic, startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

test.each(['/', '/patients/1/plan'])(
  'the portal is served at %s under a content security policy',
  async (path) => {
    const response = await supertest(server.url).get(path);

    expect(response).toMatchObject({ status: 200, type: 'text/html' });
    expect(response.headers['content-security-policy']).toContain("script-src 'self'");
  },
);

test.each(['/v1/unknown', '/assets/unknown.js'])(
  '%s is not answered with the portal',
  async (path) => {
    expect((await supertest(server.url).get(path)).status).toBe(404);
  },
);

test('API responses are not cacheable', async () => {
  const response = await supertest(server.url).get('/v1/patients').set(server.admin.headers);

  expect(response.headers['cache-control']).toBe('no-store');
});

test.each([
  [{ SMTP_URL: '' }, 'SMTP_URL: is required'],
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET'],
  [{ PUBLIC_URL: 'http://clinic.example.com' }, 'PUBLIC_URL: must use https'],
  [{}, 'address already in use'],
])('with the environment change %j the server exits with %j', async (change, expectedMessage) => {
  await expect(startApiProcess({ ...server.environment, ...change })).rejects.toThrow(
    expectedMessage,
  );
});

test('the server names DATABASE_URL when nothing listens there', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await getPort()}/sorrel`;

  await expect(startApiProcess({ ...server.environment, DATABASE_URL })).rejects.toThrow(
    'Cannot connect to DATABASE_URL',
  );
});

test('two instances start together on an empty database and exit cleanly on SIGTERM', async ({
  onTestFinished,
}) => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const environment = { ...server.environment, DATABASE_URL: database.url, PORT: '0' };

  const instances = await Promise.all([startApiProcess(environment), startApiProcess(environment)]);

  expect(await Promise.all(instances.map((instance) => instance.stop('SIGTERM')))).toEqual([0, 0]);
});

test('clinic:create refuses a second clinic', async () => {
  await expect(runCreateClinic(server.database.url)).rejects.toMatchObject({
    stderr: 'The database already holds a clinic\n',
  });
});

test.each([
  ['New York', 'timezone: must be an IANA time zone'],
  ['EST', 'timezone: must be written like America/New_York'],
])('clinic:create rejects the time zone %j', async (timeZone, expectedMessage) => {
  await expect(runCreateClinic(server.database.url, { ...TEST_CLINIC, timeZone })).rejects.toThrow(
    expectedMessage,
  );
});
