import { patientUpdateSchema, targetsSchema } from '@sorrel/contracts';
import { expect, it } from 'vitest';

import { validateWithSchema } from './validate-with-schema';

it('accepts an address with spaces and capitals', () => {
  expect(validateWithSchema(patientUpdateSchema, { email: ' Dana@Example.com ' })).toEqual({});
});

it.each([
  ['name', 'Fill in this field.', '   '],
  ['name', 'Use 200 characters or fewer.', 'a'.repeat(201)],
  ['email', 'Enter an email address, like name@example.com.', 'dana@'],
  ['allergens', 'Use 50 characters or fewer.', ['milk', 'a'.repeat(51)]],
])('reports an invalid %s as "%s"', (field, expectedMessage, value) => {
  expect(validateWithSchema(patientUpdateSchema, { [field]: value })).toEqual({
    [field]: expectedMessage,
  });
});

it.each([
  [499, 'Enter 500 or more.'],
  [6_001, 'Enter 6,000 or less.'],
  [1_800.5, 'Enter a whole number.'],
  [NaN, 'Enter a number.'],
])('reports a calorie target of %d as "%s"', (kcal, expectedMessage) => {
  expect(validateWithSchema(targetsSchema, { kcal })).toEqual({ kcal: expectedMessage });
});
