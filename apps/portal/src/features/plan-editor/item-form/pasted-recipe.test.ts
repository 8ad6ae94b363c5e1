import { describe, expect, it } from 'vitest';

import { readPastedRecipe } from './pasted-recipe';

describe('readPastedRecipe', () => {
  it.each([
    ['---\ntitle: "Bean stew"\n---', 'Bean stew'],
    ['---\r\ntitle: Bean stew\r\n---', 'Bean stew'],
    ['# Bean stew\n\n## Ingredients', 'Bean stew'],
    ['## Ingredients', ''],
  ])('reads the title of %j as %j', (markdown, expected) => {
    expect(readPastedRecipe(markdown).title).toBe(expected);
  });

  it.each([
    ['- Servings: 6', '6'],
    ['Servings:4-6', '4'],
    ['**Serves** 2', '2'],
    ['Before serving 2 minutes of rest help.', ''],
  ])('reads the serving count of %j as %j', (markdown, expected) => {
    expect(readPastedRecipe(markdown).recipeServingCount).toBe(expected);
  });
});
