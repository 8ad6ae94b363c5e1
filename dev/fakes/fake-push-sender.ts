import type { PushSender } from '../../apps/api/src/modules/notifications/push-sender';

interface SentPush {
  ownerId: string;
  title: string;
  body: string;
}

interface FakePushSender extends PushSender {
  sentPushes: SentPush[];
}

export function createFakePushSender(onSend?: (push: SentPush) => void): FakePushSender {
  const sentPushes: SentPush[] = [];
  return {
    sentPushes,
    send(ownerId, title, body) {
      sentPushes.push({ ownerId, title, body });
      onSend?.({ ownerId, title, body });
      return Promise.resolve();
    },
    registerToken: () => Promise.resolve(),
  };
}
