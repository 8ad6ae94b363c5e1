import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { createQueryClient } from '../api/create-query-client';
import { useDeviceAdapters } from '../device/device-adapters-context';
import { createDeviceMonitor, type DeviceMonitor } from './device-monitor';
import { createSessionManager, type SessionManager } from './session-manager';
import { useOnForeground } from './use-on-foreground';

interface Stores {
  session: SessionManager;
  device: DeviceMonitor;
}

const StoreContext = createContext<Stores | null>(null);

/** Restores the session, and syncs on launch, foreground, reconnect and a time zone change. */
export function StoreProvider({ children }: PropsWithChildren): ReactElement {
  const adapters = useDeviceAdapters();
  const [queryClient] = useState(createQueryClient);
  const [stores] = useState<Stores>(() => ({
    session: createSessionManager(adapters),
    device: createDeviceMonitor(adapters),
  }));
  const { session, device } = stores;

  useEffect(() => device.start(), [device]);

  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);

  useEffect(
    () =>
      device.store.subscribe((state, previousState) => {
        const hasReconnected = state.isOnline && !previousState.isOnline;
        if (hasReconnected || state.timeZone !== previousState.timeZone) void session.syncSession();
      }),
    [device, session],
  );

  useEffect(
    () =>
      session.store.subscribe(({ token }, previousState) => {
        if (token === null && previousState.token !== null) queryClient.clear();
      }),
    [queryClient, session],
  );

  useOnForeground(() => {
    device.updateDate();
    void session.syncSession();
  });

  return (
    <StoreContext value={stores}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </StoreContext>
  );
}

export function useStores(): Stores {
  const stores = useContext(StoreContext);
  if (!stores) throw new Error('useStores requires a StoreProvider');
  return stores;
}
