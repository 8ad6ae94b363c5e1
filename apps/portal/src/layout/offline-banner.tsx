import { Group } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoCloudOffline } from 'react-icons/io5';

import { getToneStyle } from '../theme/tones';

export function OfflineBanner(): ReactNode {
  const { online: isOnline } = useNetwork();
  if (isOnline) return null;
  return (
    <Group role="status" justify="center" gap="xs" p="xs" fw={600} style={getToneStyle('warning')}>
      <IoCloudOffline size={18} />
      You’re offline. Changes can’t be saved until you reconnect.
    </Group>
  );
}
