import { describe, expect, it } from 'vitest';

import { getHealthSyncRange } from './sync-range';

const TIME_ZONE = 'America/New_York';
const NOW = new Date('2027-01-30T22:00:00-05:00');

describe('getHealthSyncRange', () => {
  it('covers the last 30 local days on the first sync', () => {
    expect(getHealthSyncRange(null, NOW, TIME_ZONE)).toEqual({
      fromDate: '2027-01-01',
      toDate: '2027-01-30',
    });
  });

  it('starts 3 days before the local date of the last sync', () => {
    const range = getHealthSyncRange('2027-01-21T02:00:00.000Z', NOW, TIME_ZONE);

    expect(range).toEqual({ fromDate: '2027-01-17', toDate: '2027-01-30' });
  });

  it('starts at most 90 days ago', () => {
    const range = getHealthSyncRange('2025-01-01T12:00:00.000Z', NOW, TIME_ZONE);

    expect(range.fromDate).toBe('2026-11-01');
  });

  it('stays valid when the last sync is ahead of the device clock', () => {
    const range = getHealthSyncRange('2027-02-20T12:00:00.000Z', NOW, TIME_ZONE);

    expect(range).toEqual({ fromDate: '2027-01-27', toDate: '2027-01-30' });
  });
});
