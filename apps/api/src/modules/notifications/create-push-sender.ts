import type { Logger } from '../../common/logger';
import type { Config } from '../../config/config';
import type { Database } from '../../database/database';
import { createGorushPushSender } from './gorush-push-sender';
import type { PushSender } from './push-sender';

export function createPushSender(config: Config, database: Database, logger: Logger): PushSender {
  const { PUSH_GATEWAY_URL: gatewayUrl, IOS_BUNDLE_ID: iosBundleId } = config;
  if (!gatewayUrl) {
    logger.warn('PUSH_GATEWAY_URL is not set, so push delivery is off');
    return { send: () => Promise.resolve(), registerToken: () => Promise.resolve() };
  }
  if (!iosBundleId) logger.warn('IOS_BUNDLE_ID is not set, so iOS pushes have no APNs topic');
  return createGorushPushSender({ gatewayUrl, iosBundleId }, database);
}
