import { randomUUID } from 'node:crypto';

import { planItemSchema } from '@sorrel/contracts';
import { describe, expect, test } from 'vitest';

import { buildShoppingList, formatShoppingListText } from './shopping-list';

function createMeal(ingredients, overrides = {}) {
  return planItemSchema.parse({
    id: randomUUID(),
    date: '2027-01-11',
    kind: 'meal',
    slot: 'dinner',
    order: 0,
    title: 'Dinner',
    bodyMd: ['## Ingredients', ...ingredients.map((line) => `- ${line}`)].join('\n'),
    ...overrides,
  });
}

function listRows(items) {
  return buildShoppingList(items).lines.map(({ name, quantity }) => [name, quantity]);
}

describe('batches', () => {
  test.each([
    [3, '1 cup'],
    [6, '1 cup'],
    [7, '2 cups'],
  ])('a soup for 6 that is planned %i times needs %s of lentils', (portionCount, expected) => {
    const soup = createMeal(['1 cup red lentils'], { recipeServingCount: 6 });

    expect(listRows(Array(portionCount).fill(soup))).toEqual([['Red lentils', expected]]);
  });

  test('two recipes with the same ingredients are separate batches', () => {
    const meals = ['Soup', 'Dal'].map((title) =>
      createMeal(['1 cup red lentils'], { title, recipeServingCount: 4 }),
    );

    expect(listRows(meals)).toEqual([['Red lentils', '2 cups']]);
  });
});

describe('a line of a recipe that is cooked twice', () => {
  test.each([
    ['1 1/4 cups barley', 'Barley', '2½ cups'],
    ['⅓ cup walnuts', 'Walnuts', '⅔ cup'],
    ['1,25 dl kefir', 'Kefir', '2.5 dl'],
    ['**130g** trout', 'Trout', '260 g'],
    ['2-3 cloves of garlic, finely minced', 'Garlic', '4–6 cloves'],
    ['1 slice rye bread', 'Rye bread', '2 slices'],
    ['1 cup 2% milk', '2% milk', '2 cups'],
    ['1/2 pear (cored and sliced)', 'Pear', '1'],
    ['1 lb boneless, skinless chicken', 'Boneless, skinless chicken', '2 lb'],
    ['1 tbsp tamari (gluten-free)', 'Tamari (gluten-free)', '2 tbsp'],
  ])('"%s" is doubled', (line, name, quantity) => {
    expect(listRows([createMeal([line]), createMeal([line])])).toEqual([[name, quantity]]);
  });

  test.each([
    '1 14 oz can coconut milk',
    '1 (5 oz) can sardines',
    '1 can (14 oz) black beans',
    '1 large can peaches',
    '2 x 400g tins chickpeas',
    '2 400 g tins chickpeas',
    '1 cup plus a splash of cream',
    '1-1/2 cups rice',
    '1,250 g potatoes',
    '2-inch piece of turmeric',
    '2 heaping tbsp flax',
    '2 x eggs',
    '7UP',
    'Juice of 1 lime',
    'Sea salt',
  ])('"%s" is shown as typed, with its batch count', (line) => {
    expect(listRows([createMeal([line]), createMeal([line])])).toEqual([[line, '× 2']]);
  });
});

describe('lines of several recipes', () => {
  test.each([
    ['2 Tbsp Olive oil', '1 tablespoon olive oil, plus more to serve', 'Olive oil', '3 tbsp'],
    ['1 egg', '2 eggs, beaten', 'Eggs', '3'],
    ['1 bay leaf', '2 bay leaves', 'Bay leaves', '3'],
    ['1 strawberry', '4 strawberries', 'Strawberries', '5'],
    ['1 cup spinach', '50 g spinach', 'Spinach', '1 cup + 50 g'],
    ['2 tsp cumin', 'Cumin', 'Cumin', '2 tsp + more'],
    ['1/4 tsp salt', '1/8 tsp salt', 'Salt', '⅜ tsp'],
  ])('"%s" and "%s" share a line', (firstLine, secondLine, name, quantity) => {
    const meals = [createMeal([firstLine]), createMeal([secondLine])];

    expect(listRows(meals)).toEqual([[name, quantity]]);
  });

  test('are sorted alphabetically, whatever their case and accents', () => {
    const meals = [createMeal(['1 Zucchini', '2 échalotes']), createMeal(['3 apples', 'fennel'])];

    const names = listRows(meals).map(([name]) => name);

    expect(names).toEqual(['Apples', 'Échalotes', 'Fennel', 'Zucchini']);
  });
});

test('a very long line is shown as typed', () => {
  const line = `1 cup ${'very '.repeat(50)}ripe berries`;

  expect(listRows([createMeal([line])])).toEqual([[line, null]]);
});

test('a key stays the same when a republish changes the amount and the recipe', () => {
  const [previousLine] = buildShoppingList([createMeal(['1 carrot'])]).lines;
  const [line] = buildShoppingList([
    createMeal(['200 g Carrots, grated'], { title: 'Slaw' }),
  ]).lines;

  expect(line.key).toBe(previousLine.key);
});

test('a meal without an ingredient list is reported by title', () => {
  const meal = createMeal([], { title: 'Lunch out', bodyMd: 'Choose a salad.' });

  expect(buildShoppingList([meal, meal])).toEqual({
    lines: [],
    mealCount: 2,
    titlesWithoutIngredients: ['Lunch out'],
  });
});

test('items other than meals are ignored', () => {
  expect(listRows([createMeal(['1 lemon'], { kind: 'tip' })])).toEqual([]);
});

test('the share text has a heading and one line per ingredient', () => {
  const { lines } = buildShoppingList([createMeal(['2 eggs', 'sea salt'])]);

  expect(formatShoppingListText('This week', lines)).toBe('This week\n\n- Eggs: 2\n- Sea salt');
});
