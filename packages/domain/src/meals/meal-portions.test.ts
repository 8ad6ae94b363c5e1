import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createItem } from '../plan/plan-fixtures';
import { changeMealPortion } from './meal-portions';
import { createMealEntry } from './plan-entries';

const alternative = { id: randomUUID(), title: 'Yogurt bowl', kcal: 320 };
const meal = createItem({
  title: 'Porridge',
  kcal: 350,
  proteinG: 15,
  alternatives: [alternative],
});

function markEaten(options) {
  return createMealEntry(meal, { now: new Date(meal.date), timeZone: 'UTC', ...options });
}

test('an unchanged recipe is rescaled without the rounding error of the snapshot', () => {
  const entry = markEaten({ portionFactor: 0.25 });

  expect(changeMealPortion(entry, meal, 1).values).toMatchObject({
    kcal: 350,
    proteinG: 15,
    portionFactor: 1,
  });
});

test('a recipe that changed after she ate it is rescaled from the snapshot', () => {
  const entry = markEaten({ portionFactor: 1.5 });
  const changedMeal = { ...meal, title: 'Frittata', kcal: 500, proteinG: 30 };

  expect(changeMealPortion(entry, changedMeal, 1).values).toMatchObject({
    name: 'Porridge',
    kcal: 350,
    proteinG: 15,
  });
});

test('an alternative that was removed after she ate it is rescaled from the snapshot', () => {
  const entry = markEaten({ alternativeId: alternative.id });

  expect(changeMealPortion(entry, { ...meal, alternatives: [] }, 0.5).values).toMatchObject({
    name: 'Yogurt bowl',
    kcal: 160,
  });
});
