import type { CalendarDate } from '@sorrel/contracts';
import { getDateInTimeZone, MINUTE_MS } from '@sorrel/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '../device/device-adapters';

interface DeviceState {
  isOnline: boolean;
  timeZone: string;
  currentDate: CalendarDate;
}

export interface DeviceMonitor {
  store: StoreApi<DeviceState>;
  /** Reads the clock now. Timers do not run while the app is in the background. */
  updateDate: () => void;
  /** Follows the network and the clock. Returns the stop function. */
  start: () => () => void;
}

export function createDeviceMonitor({ clock, network }: DeviceAdapters): DeviceMonitor {
  function readClock(): Omit<DeviceState, 'isOnline'> {
    const timeZone = clock.getTimeZone();
    return { timeZone, currentDate: getDateInTimeZone(clock.getNow(), timeZone) };
  }

  const store = createStore<DeviceState>(() => ({ isOnline: true, ...readClock() }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Each minute rather than at midnight, because the clock or the time zone can change meanwhile.
  function pollClock(): void {
    store.setState(readClock());
    timer = setTimeout(pollClock, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
  }

  return {
    store,
    updateDate: () => store.setState(readClock()),
    start: () => {
      pollClock();
      const unsubscribe = network.subscribe((isOnline) => store.setState({ isOnline }));
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}
