import { describe, expect, it } from 'vitest';

import { validateWithSchema } from '../../../forms/validate-with-schema';
import { getItemFormValues, itemFormSchema } from './item-form-values';

const values = getItemFormValues({ slot: 'lunch', title: 'Soup' });

describe('itemFormSchema', () => {
  it.each([
    ['kcal', ' 1,200 ', 1_200],
    ['kcal', '0', 0],
    ['kcal', '', null],
    ['proteinG', '12,5', 12.5],
    ['calciumMg', '1 200', 1_200],
    ['portion', '  ', null],
    ['bodyMd', '---\ntitle: Soup\n---\nSimmer.', 'Simmer.'],
  ])('reads %s %j as %j', (field, text, expected) => {
    expect(itemFormSchema.parse({ ...values, [field]: text })[field]).toBe(expected);
  });

  it.each([
    ['kcal', 'about 300', 'Enter a number.'],
    ['kcal', '350.5', 'Enter a whole number.'],
    ['kcal', '5001', 'Enter 5,000 or less.'],
    ['videoUrl', 'http://example.com', 'Enter a link that starts with https://.'],
  ])('refuses %s %j', (field, text, message) => {
    expect(validateWithSchema(itemFormSchema, { ...values, [field]: text })).toEqual({
      [field]: message,
    });
  });
});
