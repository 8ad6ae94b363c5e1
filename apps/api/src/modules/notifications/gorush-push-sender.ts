import { NOTIFICATION_CHANNEL_ID, type DevicePlatform } from '@sorrel/contracts';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { sessions } from '../sessions/sessions.table';
import { deviceTokens } from './device-tokens.table';
import type { PushSender } from './push-sender';

const GATEWAY_TIMEOUT_MS = 5_000;

interface GorushOptions {
  /** The server's base URL, with or without `/api/push`. */
  gatewayUrl: string;
  iosBundleId: string | undefined;
}

class PushGatewayError extends Error {
  /** `code` is the HTTP status. Logs hold an error's code but not its message. */
  constructor(readonly code: number) {
    super(`The push gateway returned status ${code}`);
  }
}

function getPlatformFields(platform: DevicePlatform, body: string, options: GorushOptions): object {
  // Only iOS gets `topic`: for Android, Gorush would broadcast to an FCM topic of that name.
  if (platform === 'ios') return { platform: 1, topic: options.iosBundleId, push_type: 'alert' };
  return {
    platform: 2,
    android: { notification: { channel_id: NOTIFICATION_CHANNEL_ID } },
    // After a tap, Android passes the app a notification's data but not its text.
    data: { text: body },
  };
}

export function createGorushPushSender(options: GorushOptions, database: Database): PushSender {
  const pushUrl = options.gatewayUrl.replace(/(\/api\/push)?\/?$/, '/api/push');
  return {
    async send(ownerId, title, body) {
      const devices = await database
        .select({ token: deviceTokens.token, platform: deviceTokens.platform })
        .from(deviceTokens)
        .innerJoin(sessions, eq(sessions.id, deviceTokens.sessionId))
        .where(and(eq(deviceTokens.ownerId, ownerId), gt(sessions.expiresAt, sql`now()`)));
      if (devices.length === 0) return;
      const notifications = devices.map(({ token, platform }) => ({
        ...getPlatformFields(platform, body, options),
        tokens: [token],
        title,
        message: body,
        priority: 'high',
        sound: 'default',
      }));
      const response = await fetch(pushUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new PushGatewayError(response.status);
    },
    // Gorush keeps no registry: each request names its tokens.
    registerToken: () => Promise.resolve(),
  };
}
