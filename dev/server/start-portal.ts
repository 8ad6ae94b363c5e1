import { SOCKET_PATH } from '@sorrel/contracts';
import { createServer } from 'vite';

import { getDevSettings, LOOPBACK_ADDRESS } from './dev-settings';

const { ports } = getDevSettings();
const target = `http://${LOOPBACK_ADDRESS}:${ports.api}`;

const server = await createServer({
  root: 'apps/portal',
  logLevel: 'warn',
  server: {
    host: LOOPBACK_ADDRESS,
    port: ports.portal,
    strictPort: true,
    // The proxy gives the portal and the API one origin, as in production.
    proxy: { '/v1': { target }, [SOCKET_PATH]: { target, ws: true } },
  },
});
await server.listen();
