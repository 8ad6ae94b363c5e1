import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../support/test-database';

// Five consecutive ports below the ephemeral range, from which the other tests take theirs.
const BASE_PORT = 20_000 + (process.pid % 2_000) * 5;

/** Runs the API and the inbox in their own process group, as a terminal would. */
function startDev(environment) {
  const child = spawn('npm', ['run', '--silent', 'dev', '--', 'api'], {
    env: { ...process.env, DEV_HOST: 'localhost', DEV_PORT: String(BASE_PORT), ...environment },
    detached: true,
  });
  const dev = {
    output: '',
    exitCode: once(child, 'close').then(([exitCode]) => exitCode),
    pressCtrlC: () => process.kill(-child.pid, 'SIGINT'),
  };
  child.stdout.on('data', (chunk) => (dev.output += chunk));
  child.stderr.on('data', (chunk) => (dev.output += chunk));
  onTestFinished(async () => {
    if (child.exitCode === null && child.signalCode === null) dev.pressCtrlC();
    await dev.exitCode;
  });
  return dev;
}

/** Binds `port` with a server that drops every connection, and returns the bound port. */
async function occupyPort(port) {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => once(server.close(), 'close'));
  return server.address().port;
}

async function startDevWithoutDatabase() {
  const database = await createTestDatabase();
  await database.drop();
  onTestFinished(database.drop);
  const dev = startDev({ DATABASE_URL: database.url });
  await expect.poll(() => dev.output).toContain('Sorrel is running');
  return dev;
}

test('a busy port gets one message that names the port and DEV_PORT', async () => {
  await occupyPort(BASE_PORT);

  const dev = startDev({});

  expect(await dev.exitCode).toBe(1);
  expect(dev.output).toMatch(new RegExp(`^Port ${BASE_PORT} \\(api\\) is in use.*DEV_PORT.*\n$`));
});

test('an unreachable database gets one message that names its host and DATABASE_URL', async () => {
  const host = `127.0.0.1:${await occupyPort(0)}`;

  const dev = startDev({ DATABASE_URL: `postgres://user:password@${host}/sorrel_dev` });

  expect(await dev.exitCode).toBe(1);
  expect(dev.output).toMatch(
    new RegExp(`^PostgreSQL at ${host} is unreachable.*DATABASE_URL.*\n$`),
  );
});

test('a first run delivers the sign-in code of a test login to the inbox', async () => {
  await startDevWithoutDatabase();

  await fetch(`http://127.0.0.1:${BASE_PORT}/v1/auth/patient/codes`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: 'dana@example.com' }),
  });

  await expect
    .poll(async () => (await fetch(`http://127.0.0.1:${BASE_PORT + 3}/api/email`)).json())
    .toMatchObject([{ text: expect.stringMatching(/^[A-Z0-9]{8}$/m) }]);
});

test('Ctrl+C releases every port', async () => {
  const dev = await startDevWithoutDatabase();

  dev.pressCtrlC();
  await dev.exitCode;

  for (const port of [BASE_PORT, BASE_PORT + 3, BASE_PORT + 4]) {
    await expect.poll(() => occupyPort(port)).toBe(port);
  }
});
