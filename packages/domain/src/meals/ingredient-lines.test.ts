import { expect, test } from 'vitest';

import { listIngredientLines } from './ingredient-lines';

test.each([
  ['headings', '- Serves 2\n\n## Ingredients\n- oats\n- milk\n## Cooking\n1. Stir'],
  ['underlined headings', 'INGREDIENTS\n---\n* oats\n* milk\n\nCooking\n---\n* Stir'],
  ['bold labels', '**Ingredients:**\n\n- oats\n- milk\n\n**Instructions:**\n\n1. Stir'],
  ['labels without blank lines', 'Ingredients:\n- oats\n- milk\nMethod:\n1. Stir'],
  ['subheadings', '## Ingredients\n### Base\n- oats\n### Sauce\n- milk\n## Cooking\n- Stir'],
  ['a deeper instructions heading', '# Ingredients\n- oats\n- milk\n### Directions\n1. Stir'],
  ['nested groups', '## Ingredients\n- oats\n- For the sauce:\n  - milk'],
  ['a numbered list', '## Ingredients (serves 2)\n1. oats\n2. milk'],
  ['links and emphasis', '## Ingredients\n- [oats](https://example.com)\n- _milk_'],
  ['no-break spaces', '##\u00A0Ingredients\n-\u00A0oats\n-\u00A0milk'],
  ['a BOM and CRLF', '\uFEFF## Ingredients\r\n- oats\r\n- milk\r\n'],
  ['word processor bullets', 'Ingredients\n•\toats\n\t• milk\nDirections\n1. Stir'],
  ['checkboxes', '## Ingredients\n- [ ] oats\n▢milk'],
  ['no list markers', 'Ingredients\noats\nSauce:\nmilk\nInstructions\nStir.'],
  ['a group heading', '## Ingredients\n- oats\n## For the sauce\n- milk\n## Cooking\n- Stir'],
  ['a two-word label', '## Ingredients\n- oats\n- milk\n\n**Cooking instructions**\n1. Stir'],
  ['"ingredient" in its title', '# 2-ingredient oats\n- Serves 2\n## Ingredients\n- oats\n- milk'],
  ['"ingredients" in a step', '## Dry ingredients\n- oats\n- milk\n## Mix the ingredients\n- Stir'],
])('reads a recipe with %s', (_format, bodyMd) => {
  expect(listIngredientLines(bodyMd)).toEqual(['oats', 'milk']);
});

test('joins an item that wraps onto a second line', () => {
  expect(listIngredientLines('## Ingredients\n- 1 cup\n  rolled oats')).toEqual([
    '1 cup rolled oats',
  ]);
});

test('ignores a list under a sentence that mentions ingredients', () => {
  expect(listIngredientLines('Mix the ingredients:\n\n1. Stir')).toEqual([]);
});
