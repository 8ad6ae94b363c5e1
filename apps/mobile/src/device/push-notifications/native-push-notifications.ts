import { deviceTokenInputSchema, NOTIFICATION_CHANNEL_ID } from '@sorrel/contracts';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { runSystemPrompt } from '../system-prompt';
import type { PushNotifications } from './push-notifications';

// No notification handler is set, so the open app shows no banner: it shows the change itself.
export const nativePushNotifications: PushNotifications = {
  requestPermission: async (channelName) => {
    // Android 13 shows its prompt only to an app that has a channel.
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
    }
    await runSystemPrompt(() => requestPermissionsAsync());
  },

  isPermissionGranted: async () => (await getPermissionsAsync()).granted,

  getDeviceToken: async () => {
    const pushToken: { type: string; data: unknown } = await getDevicePushTokenAsync();
    return deviceTokenInputSchema.parse({ platform: pushToken.type, token: pushToken.data });
  },

  subscribeToTaps: (listener) => {
    function handleResponse({ notification }: NotificationResponse): void {
      // The library keeps the last response, and would report it again to the next subscriber.
      clearLastNotificationResponse();
      // When Android displayed the notification itself, only `data` reaches the app.
      const { body, data } = notification.request.content;
      const text = body ?? data?.text;
      if (typeof text === 'string') listener(text);
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
