import { createWriteStream } from 'node:fs';

import concurrently from 'concurrently';
import getPort from 'get-port';

import { getDevSettings } from '../server/dev-settings';
import { waitForPort } from '../server/ports';
import { SetupError } from '../server/setup-error';

/** Returns the first of five consecutive free ports. */
async function findBasePort(): Promise<number> {
  const basePort = await getPort();
  for (let port = basePort + 1; port < basePort + 5; port += 1) {
    if ((await getPort({ port })) !== port) return findBasePort();
  }
  return basePort;
}

/** Runs `callback` while every dev service is up. The services' output goes to `logPath`. */
export async function runWithDevServices(
  { databaseUrl, logPath }: { databaseUrl: string; logPath: string },
  callback: () => Promise<void>,
): Promise<void> {
  // The services inherit these, and getDevSettings reads them in this process.
  process.env.DATABASE_URL = databaseUrl;
  process.env.DEV_PORT = String(await findBasePort());
  process.env.DEV_HOST = 'localhost';

  const { commands, result } = concurrently(['tsx dev/server/run-dev.ts'], {
    outputStream: createWriteStream(logPath),
  });
  const exit = Promise.allSettled([result]);
  const earlyExit = exit.then(() => {
    throw new SetupError(`The dev services stopped early. Their output is in ${logPath}`);
  });
  const ports = Object.values(getDevSettings().ports);
  try {
    await Promise.race([earlyExit, Promise.all(ports.map(waitForPort)).then(callback)]);
  } finally {
    for (const command of commands) command.kill();
    await exit;
  }
}
