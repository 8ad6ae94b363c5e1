import { NOTIFICATION_TEXTS } from '@sorrel/contracts';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDeviceAdapters } from '../../device/device-adapters-context';

const TAB_PATHS_BY_TEXT = new Map([
  [NOTIFICATION_TEXTS.plan, '/'],
  [NOTIFICATION_TEXTS.message, '/messages'],
  [NOTIFICATION_TEXTS.comment, '/journal'],
]);

function openNotificationTab(text: string): void {
  const path = TAB_PATHS_BY_TEXT.get(text);
  if (!path) return;
  // From a detail screen, `navigate` would push a second copy of the tabs.
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

export function useNotificationTaps(): void {
  const { pushNotifications } = useDeviceAdapters();
  useEffect(() => pushNotifications.subscribeToTaps(openNotificationTab), [pushNotifications]);
}
