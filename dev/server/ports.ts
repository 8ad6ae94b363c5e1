import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { LOOPBACK_ADDRESS } from './dev-settings';
import { SetupError } from './setup-error';

const POLL_INTERVAL_MS = 200;

export async function assertPortIsFree(serviceName: string, port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  try {
    await once(server, 'listening');
  } catch {
    throw new SetupError(
      `Port ${port} (${serviceName}) is in use. Stop the process that listens on it, or set DEV_PORT to the first of five free ports.`,
    );
  }
  await once(server.close(), 'close');
}

async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_ADDRESS);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortListening(port))) await setTimeout(POLL_INTERVAL_MS);
}
