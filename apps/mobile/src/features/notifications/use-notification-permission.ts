import { useQuery } from '@tanstack/react-query';

import { useDeviceAdapters } from '../../device/device-adapters-context';
import { useOnForeground } from '../../store';

/** Follows the system's setting, which she can change while the app is in the background. */
export function useIsNotificationPermissionDenied(): boolean {
  const { pushNotifications } = useDeviceAdapters();
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: pushNotifications.isPermissionGranted,
  });
  useOnForeground(() => void refetch());
  return isGranted === false;
}
