import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';

import type { DeviceAdapters } from './device-adapters';

const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

export function DeviceAdaptersProvider({
  adapters,
  children,
}: PropsWithChildren<{ adapters: DeviceAdapters }>): ReactElement {
  return <DeviceAdaptersContext value={adapters}>{children}</DeviceAdaptersContext>;
}

export function useDeviceAdapters(): DeviceAdapters {
  const adapters = useContext(DeviceAdaptersContext);
  if (!adapters) throw new Error('useDeviceAdapters requires a DeviceAdaptersProvider');
  return adapters;
}
