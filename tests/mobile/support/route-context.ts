import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile/app');

// Loaded eagerly, so that compiling a screen does not count against a test's timeouts.
const routeModules = new Map(
  readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => [
      `./${filePath.replaceAll(path.sep, '/')}`,
      jest.requireActual(path.join(ROUTES_DIRECTORY, filePath)),
    ]),
);

/** The app's real routes, in the shape of Metro's `require.context`. */
export const routeContext = Object.assign((routeKey) => routeModules.get(routeKey), {
  keys: () => [...routeModules.keys()],
});
