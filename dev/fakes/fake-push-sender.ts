import type { PushSender } from '../../apps/api/src/modules/notifications/push-sender';

interface SentPush {
  ownerId: string;
  title: string;
  body: string;
}

interface FakePushSender extends PushSender {
  sentPushes: SentPush[];
  registeredTokens: string[];
}

export function createFakePushSender(onSend?: (push: SentPush) => void): FakePushSender {
  const sentPushes: SentPush[] = [];
  const registeredTokens: string[] = [];
  return {
    sentPushes,
    registeredTokens,
    send(ownerId, title, body) {
      sentPushes.push({ ownerId, title, body });
      onSend?.({ ownerId, title, body });
      return Promise.resolve();
    },
    registerToken(token) {
      registeredTokens.push(token);
      return Promise.resolve();
    },
  };
}
