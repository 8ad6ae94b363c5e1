import which from 'which';

import { loadEnvironment } from './server/environment';
import { SetupError } from './server/setup-error';

// The headless shell comes first, because it needs about 40% less CPU time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** Returns the executable at `CHROMIUM_PATH`, or the first Chromium on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH } = loadEnvironment();
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new SetupError(
    `Chromium was not found (tried ${candidates.join(', ')}). Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.`,
  );
}
