import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { SetupError } from './setup-error';

const POLL_INTERVAL_MS = 200;

/** Connects as a browser would. Binding 127.0.0.1 can succeed beside a listener on `::1` or `::`. */
async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortIsFree(serviceName: string, port: number): Promise<void> {
  if (await isPortListening(port)) {
    throw new SetupError(
      `Port ${port} (${serviceName}) is in use. Stop the process that listens on it, or set DEV_PORT to the first of five free ports.`,
    );
  }
}

export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortListening(port))) await setTimeout(POLL_INTERVAL_MS);
}
