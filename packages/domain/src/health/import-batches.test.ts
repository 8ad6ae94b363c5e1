import { describe, expect, it } from 'vitest';

import { splitHealthImport } from './import-batches';

const RANGE = { fromDate: '2027-01-01', toDate: '2027-01-05' };

function splitEntries(countsByDate) {
  const entries = Object.entries(countsByDate).flatMap(([localDate, length]) =>
    Array.from({ length }, () => ({ localDate })),
  );
  return splitHealthImport(RANGE, entries).map((batch) => [
    batch.fromDate,
    batch.toDate,
    batch.entries.length,
  ]);
}

describe('splitHealthImport', () => {
  it('keeps 1,000 entries in one batch that covers the range', () => {
    const batches = splitEntries({ '2027-01-02': 400, '2027-01-04': 600 });

    expect(batches).toEqual([['2027-01-01', '2027-01-05', 1000]]);
  });

  it('splits more than 1,000 entries by whole days, oldest first and without gaps', () => {
    const batches = splitEntries({ '2027-01-04': 601, '2027-01-02': 400 });

    expect(batches).toEqual([
      ['2027-01-01', '2027-01-03', 400],
      ['2027-01-04', '2027-01-05', 601],
    ]);
  });

  it('limits a single day to 1,000 entries', () => {
    const batches = splitEntries({ '2027-01-01': 1200, '2027-01-02': 1 });

    expect(batches).toEqual([
      ['2027-01-01', '2027-01-01', 1000],
      ['2027-01-02', '2027-01-05', 1],
    ]);
  });
});
