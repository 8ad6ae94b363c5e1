import type { Logger } from '../../common/logger';
import type { Database } from '../../database/database';
import { createGorushPushSender } from './gorush-push-sender';
import type { PushSender } from './push-sender';

export function createPushSender(
  gatewayUrl: string | undefined,
  database: Database,
  logger: Logger,
): PushSender {
  if (gatewayUrl) return createGorushPushSender(gatewayUrl, database);
  logger.warn('PUSH_GATEWAY_URL is not set, so push delivery is off');
  return { send: () => Promise.resolve(), registerToken: () => Promise.resolve() };
}
