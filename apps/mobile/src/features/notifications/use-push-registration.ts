import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useDeviceAdapters } from '../../device/device-adapters-context';
import { useApi, useIsInForeground, useIsOnline, usePersistedValue, useSession } from '../../store';
import { ignoreError } from '../../sync/ignore-error';

// Android reports a permission that was never requested as denied, so the app keeps its own record.
const HAS_REQUESTED_PERMISSION = {
  name: 'has-requested-push-permission',
  schema: z.boolean(),
  defaultValue: false,
};
const REGISTRATION_KEY = { name: 'push-registration-key', schema: z.string(), defaultValue: '' };

/** Enough of the session token to tell sessions apart, and too little to authenticate. */
const SESSION_SUFFIX_LENGTH = 8;

/** Asks for permission once, and sends the device token when it or the session has changed. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const { pushNotifications } = useDeviceAdapters();
  const api = useApi();
  const { token: sessionToken } = useSession();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const [hasRequestedPermission, setHasRequestedPermission] =
    usePersistedValue(HAS_REQUESTED_PERMISSION);
  const [registeredKey, setRegisteredKey] = usePersistedValue(REGISTRATION_KEY);

  const registerDevice = useEffectEvent(async () => {
    if (!sessionToken) return;
    if (!hasRequestedPermission) {
      await setHasRequestedPermission(true);
      await pushNotifications.requestPermission(t('notifications.channelName'));
    }
    const deviceToken = await pushNotifications.getDeviceToken();
    const key = `${sessionToken.slice(-SESSION_SUFFIX_LENGTH)}:${deviceToken.token}`;
    if (key === registeredKey) return;
    await api.registerDeviceToken(deviceToken);
    await setRegisteredKey(key);
  });

  useEffect(() => {
    // The app works without push. A failure is retried on the next foreground or reconnect.
    if (isOnline && isInForeground) void ignoreError(registerDevice());
  }, [isOnline, isInForeground]);
}
