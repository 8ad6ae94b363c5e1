import type { DateRange, Timestamp } from '@sorrel/contracts';

import {
  addDays,
  getDateInTimeZone,
  getEarlierDate,
  getHistoryStart,
  getLaterDate,
  getTimestampDate,
  getTrailingRange,
} from '../dates';

const FIRST_SYNC_DAY_COUNT = 30;
// A watch can deliver its data to the phone days late.
const OVERLAP_DAY_COUNT = 3;

/** The whole days that the next sync of one health type reads. */
export function getHealthSyncRange(
  lastSyncAt: Timestamp | null,
  now: Date,
  timeZone: string,
): DateRange {
  const currentDate = getDateInTimeZone(now, timeZone);
  if (lastSyncAt === null) return getTrailingRange(currentDate, FIRST_SYNC_DAY_COUNT);

  // lastSyncAt comes from the server's clock, which may be ahead of the device's.
  const lastSyncDate = getEarlierDate(getTimestampDate(lastSyncAt, timeZone), currentDate);
  const overlapStart = addDays(lastSyncDate, -OVERLAP_DAY_COUNT);
  return {
    fromDate: getLaterDate(overlapStart, getHistoryStart(currentDate)),
    toDate: currentDate,
  };
}
