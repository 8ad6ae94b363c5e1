import { expect, test } from 'vitest';

import { splitLeadingAmount } from './leading-amount';

test.each([
  ['130 g salmon', '130 g', ' salmon'],
  ['1 1/2 cups broccoli', '1½ cups', ' broccoli'],
  ['11/2 cups broccoli', '11/2 cups', ' broccoli'],
  ['1,5 dl milk', '1,5 dl', ' milk'],
  ['50-100g ginger', '50-100g', ' ginger'],
  ['1 large onion', '1', ' large onion'],
  ['1 15 oz can tomatoes', '1', ' 15 oz can tomatoes'],
  ['2% milk', '', '2% milk'],
  ['Salt to taste', '', 'Salt to taste'],
])('splits "%s" after "%s"', (line, amount, remainder) => {
  expect(splitLeadingAmount(line)).toEqual({ amount, remainder });
});
