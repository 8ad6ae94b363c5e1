import type { CalendarDate } from '@sorrel/contracts';
import { useStore } from 'zustand';

import { useStores } from './store-provider';

export function useIsOnline(): boolean {
  return useStore(useStores().device.store, (state) => state.isOnline);
}

/** The date in the device's time zone. It follows midnight and travel. */
export function useCurrentDate(): CalendarDate {
  return useStore(useStores().device.store, (state) => state.currentDate);
}

export function useTimeZone(): string {
  return useStore(useStores().device.store, (state) => state.timeZone);
}
