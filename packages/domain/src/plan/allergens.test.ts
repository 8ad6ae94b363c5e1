import { describe, expect, it } from 'vitest';

import { findAllergenConflicts, matchAllergens } from './allergens';
import { createAlternative, createItem } from './plan-fixtures';

describe('matchAllergens', () => {
  it.each([
    ['Tree Nuts', 'tree nuts'],
    ['treenuts', 'tree  nuts'],
    ['tree-nut', 'tree nuts'],
    ['eggs', 'egg'],
    ['tomato', 'tomatoes'],
    ['sulfite', 'sulfites'],
    ['anchovies', 'anchovy'],
  ])('matches the tag %s to the allergen %s', (tag, allergen) => {
    expect(matchAllergens([tag], [allergen])).toEqual([allergen]);
  });

  it.each([
    ['shellfish', 'fish'],
    ['eggplant', 'egg'],
  ])('does not match the tag %s to the allergen %s', (tag, allergen) => {
    expect(matchAllergens([tag], [allergen])).toEqual([]);
  });
});

describe('findAllergenConflicts', () => {
  it('reports only the allergens that the patient has', () => {
    const item = createItem({ allergens: ['milk', 'sesame'] });

    expect(findAllergenConflicts([item, createItem()], ['sesame', 'soy'])).toEqual([
      { item, alternative: null, allergens: ['sesame'] },
    ]);
  });

  it('reports an alternative of a meal that has no conflict itself', () => {
    const alternative = createAlternative({ allergens: ['peanut'] });
    const item = createItem({ alternatives: [alternative] });

    expect(findAllergenConflicts([item], ['peanuts'])).toEqual([
      { item, alternative, allergens: ['peanuts'] },
    ]);
  });
});
