import { expect, it } from 'vitest';

import { formatLogValues } from './log-value-formats';

it.each([
  ['food', { kcal: 1200 }, 'metric', '1,200 kcal'],
  ['food', { kcal: 0, portionFactor: 0 }, 'metric', 'Skipped'],
  ['activity', { minutes: 30, kcal: 120 }, 'metric', '30 min · 120 kcal'],
  ['activity', { minutes: 30, kcal: null }, 'metric', '30 min'],
  ['body', { weightKg: 70.5, bpSys: 122, bpDia: 78 }, 'metric', '70.5 kg · 122/78 mmHg'],
  ['body', { waistCm: 86.36 }, 'imperial', '34 in waist'],
  ['water', { ml: 237 }, 'imperial', '8 fl oz'],
  ['sleep', { minutes: 450, quality: 4 }, 'metric', '7 h 30 m · quality 4 of 5'],
  ['steps', { count: 4200 }, 'metric', '4,200 steps'],
  ['active_energy', { kcal: 450 }, 'metric', '450 kcal'],
])('formats %s %j in %s units as %s', (type, values, unitSystem, expectedText) => {
  expect(formatLogValues({ type, values }, unitSystem)).toBe(expectedText);
});
