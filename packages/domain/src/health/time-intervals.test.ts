import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateUnionMs, getDayInterval } from './time-intervals';

describe('getDayInterval', () => {
  it('lasts 23 hours when daylight saving starts', () => {
    expect(getDayInterval('2027-03-14', 'America/New_York')).toEqual({
      start: new Date('2027-03-14T05:00Z'),
      end: new Date('2027-03-15T04:00Z'),
    });
  });

  it('lasts 25 hours when daylight saving ends', () => {
    expect(getDayInterval('2027-11-07', 'America/New_York')).toEqual({
      start: new Date('2027-11-07T04:00Z'),
      end: new Date('2027-11-08T05:00Z'),
    });
  });

  it('starts at 01:00 where daylight saving skips midnight', () => {
    const { start } = getDayInterval('2024-09-08', 'America/Santiago');

    expect(start).toEqual(new Date('2024-09-08T01:00-03:00'));
  });
});

describe('calculateUnionMs', () => {
  it('equals the number of distinct milliseconds that the intervals cover', () => {
    const spansArbitrary = fc.array(fc.record({ startMs: fc.nat(100), length: fc.nat(30) }));

    fc.assert(
      fc.property(spansArbitrary, (spans) => {
        const intervals = spans.map(({ startMs, length }) => ({
          start: new Date(startMs),
          end: new Date(startMs + length),
        }));
        const coveredMs = spans.flatMap(({ startMs, length }) =>
          Array.from({ length }, (_, index) => startMs + index),
        );

        expect(calculateUnionMs(intervals)).toBe(new Set(coveredMs).size);
      }),
      { seed: 1 },
    );
  });
});
