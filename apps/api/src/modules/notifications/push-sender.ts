import type { DevicePlatform } from '@sorrel/contracts';

export const PUSH_SENDER = Symbol('PushSender');

export interface PushSender {
  send(ownerId: string, title: string, body: string): Promise<void>;
  /** Called after the API stores a token, for a service that keeps its own registry. */
  registerToken(token: string, platform: DevicePlatform): Promise<void>;
}
