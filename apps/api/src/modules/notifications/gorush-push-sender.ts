import type { DevicePlatform } from '@sorrel/contracts';
import { eq } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { deviceTokens } from './device-tokens.table';
import type { PushSender } from './push-sender';

const GATEWAY_TIMEOUT_MS = 5_000;
const PLATFORM_CODES: Record<DevicePlatform, number> = { ios: 1, android: 2 };

export function createGorushPushSender(gatewayUrl: string, database: Database): PushSender {
  return {
    async send(ownerId, title, body) {
      const devices = await database
        .select()
        .from(deviceTokens)
        .where(eq(deviceTokens.ownerId, ownerId));
      if (devices.length === 0) return;
      const notifications = devices.map(({ token, platform }) => ({
        tokens: [token],
        platform: PLATFORM_CODES[platform],
        title,
        message: body,
      }));
      const response = await fetch(new URL('/api/push', gatewayUrl), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The push gateway returned status ${response.status}`);
    },
    // Gorush keeps no registry: each request names its tokens.
    registerToken: () => Promise.resolve(),
  };
}
