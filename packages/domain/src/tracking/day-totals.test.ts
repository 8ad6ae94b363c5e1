import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateDayTotals } from './day-totals';

const MORNING = '2027-01-13T13:00:00.000Z';
const EVENING = '2027-01-13T23:00:00.000Z';
const SHARED = { isStepsShared: true };
const NOT_SHARED = { isStepsShared: false };

function createEntry(type, values, overrides = {}) {
  return {
    id: randomUUID(),
    type,
    values,
    source: 'manual',
    at: MORNING,
    updatedAt: MORNING,
    deletedAt: null,
    ...overrides,
  };
}

function createImportedEntry(type, values) {
  return createEntry(type, values, { source: 'health' });
}

it('reports null for every metric of a day without entries', () => {
  expect(new Set(Object.values(calculateDayTotals([], SHARED)))).toEqual(new Set([null]));
});

it('sums calories eaten from the plan and from manual entries', () => {
  const entries = [
    createEntry('food', { kcal: 350 }, { source: 'plan' }),
    createEntry('food', { kcal: 400 }),
  ];

  expect(calculateDayTotals(entries, SHARED).kcalEaten).toBe(750);
});

it('sums manual and imported water', () => {
  const entries = [createEntry('water', { ml: 250 }), createImportedEntry('water', { ml: 500 })];

  expect(calculateDayTotals(entries, SHARED).waterMl).toBe(750);
});

it('ignores a deleted entry', () => {
  const entries = [createEntry('food', { kcal: 400 }, { deletedAt: EVENING })];

  expect(calculateDayTotals(entries, SHARED).kcalEaten).toBeNull();
});

it('takes the latest value of each body measurement', () => {
  const entries = [
    createEntry('body', { weightKg: 71, waistCm: 86, bpSys: 122, bpDia: 78 }),
    createEntry('body', { weightKg: 70.5, waistCm: null }, { at: EVENING }),
  ];

  expect(calculateDayTotals(entries, SHARED)).toMatchObject({
    weightKg: 70.5,
    waistCm: 86,
    bpSys: 122,
    bpDia: 78,
  });
});

it('gives the same totals for every order of entries with equal times', () => {
  const entries = [60, 70, 80].flatMap((value) => [
    createEntry('body', { weightKg: value }),
    createEntry('steps', { count: value }),
  ]);

  fc.assert(
    fc.property(fc.shuffledSubarray(entries, { minLength: entries.length }), (shuffledEntries) => {
      expect(calculateDayTotals(shuffledEntries, SHARED)).toEqual(
        calculateDayTotals(entries, SHARED),
      );
    }),
    { seed: 1 },
  );
});

describe('activity', () => {
  const workout = createImportedEntry('activity', { minutes: 40, kcal: 300 });
  const manualActivity = createEntry('activity', { minutes: 20, kcal: 100 });

  it('does not add an imported workout to the active energy that contains it', () => {
    const entries = [createImportedEntry('active_energy', { kcal: 500 }), workout, manualActivity];

    expect(calculateDayTotals(entries, SHARED).kcalBurned).toBe(600);
  });

  it('counts an imported workout on a day without active energy', () => {
    expect(calculateDayTotals([workout, manualActivity], SHARED).kcalBurned).toBe(400);
  });

  it('sums the minutes of every activity', () => {
    expect(calculateDayTotals([workout, manualActivity], SHARED).activityMin).toBe(60);
  });

  it('reports null calories burned when no activity has kcal', () => {
    expect(
      calculateDayTotals([createEntry('activity', { minutes: 25 })], SHARED).kcalBurned,
    ).toBeNull();
  });
});

describe('steps', () => {
  const imported = createImportedEntry('steps', { count: 4200 });
  const manual = createEntry('steps', { count: 1000 });

  it('prefers the health total while steps are shared', () => {
    expect(calculateDayTotals([manual, imported], SHARED).stepCount).toBe(4200);
  });

  it('uses the manual entry when the health store has no total', () => {
    expect(calculateDayTotals([manual], SHARED).stepCount).toBe(1000);
  });

  it('prefers the manual entry after sharing stops', () => {
    expect(calculateDayTotals([manual, imported], NOT_SHARED).stepCount).toBe(1000);
  });

  it('keeps an earlier import after sharing stops', () => {
    expect(calculateDayTotals([imported], NOT_SHARED).stepCount).toBe(4200);
  });

  it('replaces a manual count with a later one, even zero', () => {
    const correction = createEntry('steps', { count: 0 }, { at: EVENING });

    expect(calculateDayTotals([manual, correction], NOT_SHARED).stepCount).toBe(0);
  });
});

describe('sleep', () => {
  const importedNight = createImportedEntry('sleep', { minutes: 420 });

  it('uses the imported night without manual entries', () => {
    expect(calculateDayTotals([importedNight], SHARED).sleepMin).toBe(420);
  });

  it('replaces the imported night with the sum of manual entries', () => {
    const entries = [
      importedNight,
      createEntry('sleep', { minutes: 300 }),
      createEntry('sleep', { minutes: 45 }),
    ];

    expect(calculateDayTotals(entries, SHARED).sleepMin).toBe(345);
  });
});
