import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { waitUntil } from './wait-until';

/** A local HTTP server that accepts Gorush's request format. */
export async function startPushGateway() {
  const notifications = [];
  let isStalled = false;
  const server = createServer(async (request, response) => {
    notifications.push(...(await json(request)).notifications);
    if (!isStalled) response.end('{"success":"ok"}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    notifications,
    waitForNotification: (token) =>
      waitUntil(`token ${token} has a notification`, () =>
        notifications.findLast(({ tokens }) => tokens.includes(token)),
      ),
    setStalled(value) {
      isStalled = value;
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
