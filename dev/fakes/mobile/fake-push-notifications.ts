import type { DeviceTokenInput } from '@sorrel/contracts';

import type { PushNotifications } from '../../../apps/mobile/src/device/push-notifications/push-notifications';

export interface FakePushNotifications extends PushNotifications {
  getPromptCount: () => number;
  setPermissionGranted: (isGranted: boolean) => void;
  /** Until a token is set, registration fails, as in a build without push credentials. */
  setToken: (deviceToken: DeviceTokenInput) => void;
  /** Without a subscriber, the tap waits for one, like a tap that launches the app. */
  tapNotification: (text: string) => void;
}

export function createFakePushNotifications(): FakePushNotifications {
  let promptCount = 0;
  let isPermissionGranted = true;
  let currentToken: DeviceTokenInput | null = null;
  let tapListener: ((text: string) => void) | null = null;
  let launchText: string | null = null;

  return {
    requestPermission: () => {
      promptCount += 1;
      return Promise.resolve();
    },
    isPermissionGranted: () => Promise.resolve(isPermissionGranted),
    getDeviceToken: () =>
      currentToken
        ? Promise.resolve(currentToken)
        : Promise.reject(new Error('E_REGISTRATION_FAILED')),
    subscribeToTaps: (listener) => {
      tapListener = listener;
      if (launchText) listener(launchText);
      launchText = null;
      return () => {
        tapListener = null;
      };
    },
    getPromptCount: () => promptCount,
    setPermissionGranted: (isGranted) => {
      isPermissionGranted = isGranted;
    },
    setToken: (deviceToken) => {
      currentToken = deviceToken;
    },
    tapNotification: (text) => {
      if (tapListener) tapListener(text);
      else launchText = text;
    },
  };
}
