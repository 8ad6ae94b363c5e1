import { randomUUID } from 'node:crypto';

import { planItemSchema } from '@sorrel/contracts';
import { expect, test } from 'vitest';

import { listDayMeals } from './day-meals';
import { createMealEntry } from './plan-entries';

const CLOCK = { now: new Date('2027-01-13T20:00:00Z'), timeZone: 'UTC' };
const [breakfast, lunch, dinner] = ['breakfast', 'lunch', 'dinner'].map((slot) =>
  planItemSchema.parse({
    id: randomUUID(),
    date: '2027-01-13',
    kind: 'meal',
    slot,
    title: slot,
    kcal: 400,
    order: 0,
  }),
);

test('pairs each meal with its own entry', () => {
  const entry = createMealEntry(lunch, CLOCK);

  const meals = listDayMeals([breakfast, lunch], [entry]);

  expect(meals.map((meal) => meal.entry)).toEqual([undefined, entry]);
});

test('keeps an eaten meal in its slot after the plan removed it', () => {
  const meals = listDayMeals([breakfast, dinner], [createMealEntry(lunch, CLOCK)]);

  expect(meals.map((meal) => meal.id)).toEqual([breakfast.id, lunch.id, dinner.id]);
});

test('omits a skipped meal after the plan removed it', () => {
  expect(listDayMeals([], [createMealEntry(lunch, { ...CLOCK, portionFactor: 0 })])).toEqual([]);
});

test('omits manually logged food', () => {
  const entry = { ...createMealEntry(lunch, CLOCK), source: 'manual', planItemId: null };

  expect(listDayMeals([], [entry])).toEqual([]);
});
