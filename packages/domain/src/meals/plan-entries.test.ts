import { randomUUID } from 'node:crypto';

import { logEntrySchema, planItemSchema } from '@sorrel/contracts';
import { describe, expect, test } from 'vitest';

import { getMealStatus } from './meal-status';
import { createExerciseEntry, createMealEntry } from './plan-entries';

const alternative = { id: randomUUID(), title: 'Yogurt bowl', kcal: 320 };
const meal = planItemSchema.parse({
  id: randomUUID(),
  date: '2027-01-13',
  kind: 'meal',
  slot: 'breakfast',
  order: 0,
  title: 'Porridge',
  kcal: 350,
  proteinG: 15,
  alternatives: [alternative],
});
// 22:00 on the meal's date in New York, and the next date in UTC.
const options = { now: new Date('2027-01-14T03:00:00Z'), timeZone: 'America/New_York' };

describe('createMealEntry', () => {
  test('creates a valid entry that has the id of the meal', () => {
    expect(logEntrySchema.parse(createMealEntry(meal, options))).toMatchObject({
      id: meal.id,
      planItemId: meal.id,
      source: 'plan',
      values: { name: 'Porridge', slot: 'breakfast', kcal: 350, portionFactor: 1 },
    });
  });

  test('scales and rounds the snapshot, and leaves an unknown nutrient unknown', () => {
    const { values } = createMealEntry(meal, { ...options, portionFactor: 0.25 });

    expect(values).toMatchObject({ kcal: 88, proteinG: 3.8, fiberG: null });
  });

  test('takes the snapshot from the chosen alternative', () => {
    const { values } = createMealEntry(meal, { ...options, alternativeId: alternative.id });

    expect(values).toMatchObject({ name: 'Yogurt bowl', kcal: 320, proteinG: null });
  });

  test('rejects an alternative that the meal does not have', () => {
    const alternativeId = randomUUID();

    expect(() => createMealEntry(meal, { ...options, alternativeId })).toThrow(RangeError);
  });

  test("logs today's meal at the current time", () => {
    expect(createMealEntry(meal, options)).toMatchObject({
      at: '2027-01-14T03:00:00.000Z',
      localDate: '2027-01-13',
      utcOffsetMinutes: -300,
    });
  });

  test("logs a past meal on its plan date, with that date's UTC offset", () => {
    expect(createMealEntry({ ...meal, date: '2026-10-30' }, options)).toMatchObject({
      at: '2026-10-30T12:00:00.000Z',
      localDate: '2026-10-30',
      utcOffsetMinutes: -240,
    });
  });

  test('rejects a future meal', () => {
    expect(() => createMealEntry({ ...meal, date: '2027-01-14' }, options)).toThrow(RangeError);
  });

  test('keeps the time and the note when the portion changes', () => {
    const keptFields = { at: '2027-01-13T13:00:00.000Z', note: 'With honey' };
    const existingEntry = { ...createMealEntry(meal, options), ...keptFields };

    const entry = createMealEntry(meal, { ...options, existingEntry, portionFactor: 0.5 });

    expect(entry).toMatchObject(keptFields);
  });
});

test('createExerciseEntry logs minutes without kcal', () => {
  const exercise = { ...meal, kind: 'exercise', title: 'Brisk walk', durationMin: 25 };

  expect(createExerciseEntry(exercise, options).values).toEqual({
    name: 'Brisk walk',
    minutes: 25,
  });
});

describe('getMealStatus', () => {
  test.each([
    ['eaten', 1, null],
    ['eaten', 1.5, null],
    ['partly_eaten', 0.75, null],
    ['swapped', 0.5, alternative.id],
    ['skipped', 0, null],
  ])('is %s for portionFactor %d', (expected, portionFactor, alternativeId) => {
    const entry = createMealEntry(meal, { ...options, portionFactor, alternativeId });

    expect(getMealStatus(entry)).toBe(expected);
  });

  test('is not_logged without an entry', () => {
    expect(getMealStatus(undefined)).toBe('not_logged');
  });

  test('is not_logged after undo', () => {
    const entry = { ...createMealEntry(meal, options), deletedAt: options.now.toISOString() };

    expect(getMealStatus(entry)).toBe('not_logged');
  });
});
