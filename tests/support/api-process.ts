import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { waitUntil } from './wait-until';

/** Runs the production build, which `npm run build` creates. */
export async function startApiProcess(environment) {
  const child = spawn(process.execPath, ['apps/api/dist/main.js'], { env: environment });
  const exitPromise = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  await waitUntil('the API listens', async () => {
    if (child.exitCode === null) return output.includes('Server is listening');
    await exitPromise;
    throw new Error(`The API exited with code ${child.exitCode}: ${output}`);
  });

  return {
    url: `http://localhost:${environment.PORT}`,
    pid: child.pid,
    getOutput: () => output,
    /** Returns the exit code. */
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}
