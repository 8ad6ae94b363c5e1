import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile/app');

const routeKeys = readdirSync(ROUTES_DIRECTORY, { recursive: true })
  .filter((filePath) => /\.tsx?$/.test(filePath))
  .map((filePath) => `./${filePath.replaceAll(path.sep, '/')}`);

/** The app's real routes, in the shape of Metro's `require.context`. */
export const routeContext = Object.assign(
  (routeKey) => jest.requireActual(path.join(ROUTES_DIRECTORY, routeKey)),
  { keys: () => routeKeys },
);
