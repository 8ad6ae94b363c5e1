import type { DeviceTokenInput } from '@sorrel/contracts';

export interface PushNotifications {
  /** Shows the system's prompt. `channelName` labels the app's notifications in Android settings. */
  requestPermission: (channelName: string) => Promise<void>;
  isPermissionGranted: () => Promise<boolean>;
  /** The APNs or FCM token, which needs no permission. Rejects when the device cannot register. */
  getDeviceToken: () => Promise<DeviceTokenInput>;
  /** Reports the text of each tapped notification, including one that launched the app. */
  subscribeToTaps: (listener: (text: string) => void) => () => void;
}
