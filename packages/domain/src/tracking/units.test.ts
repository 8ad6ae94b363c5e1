import { VALUE_RANGES } from '@sorrel/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  convertFromMetric,
  convertRangeFromMetric,
  convertToMetric,
  formatMeasurement,
  parseMeasurementInput,
} from './units';

it.each([
  ['151', 68.492],
  ['152', 68.946],
  ['233', 105.687],
])('stores %s lb as %d kg and shows it as typed', (text, expectedKg) => {
  const weightKg = parseMeasurementInput(text, 'weight', 'imperial');

  expect(weightKg).toBe(expectedKg);
  expect(formatMeasurement(weightKg, 'weight', 'imperial')).toBe(`${text} lb`);
});

it('reads a comma in milliliters as grouping', () => {
  expect(parseMeasurementInput('1,500', 'volume', 'metric')).toBe(1500);
});

it('reads a comma in fluid ounces as a decimal separator', () => {
  expect(parseMeasurementInput('16,9', 'volume', 'imperial')).toBe(500);
});

describe.each([
  { quantity: 'weight', scale: 100, metricRange: VALUE_RANGES.weightKg, min: 66.2, max: 661.3 },
  { quantity: 'length', scale: 100, metricRange: VALUE_RANGES.waistCm, min: 15.8, max: 78.7 },
  { quantity: 'volume', scale: 10, metricRange: VALUE_RANGES.waterMl, min: 1.7, max: 169 },
])('$quantity', ({ quantity, scale, metricRange, min, max }) => {
  it('reads back every imperial value as typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: Math.floor(max * scale) }), (scaledValue) => {
        const storedValue = convertToMetric(scaledValue / scale, quantity, 'imperial');

        expect(convertFromMetric(storedValue, quantity, 'imperial')).toBe(scaledValue / scale);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('rounds the imperial limits inward', () => {
    expect(convertRangeFromMetric(metricRange, quantity, 'imperial')).toEqual({ min, max });
    expect(convertToMetric(min, quantity, 'imperial')).toBeGreaterThanOrEqual(metricRange.min);
    expect(convertToMetric(max, quantity, 'imperial')).toBeLessThanOrEqual(metricRange.max);
  });

  it('leaves the metric limits unchanged', () => {
    expect(convertRangeFromMetric(metricRange, quantity, 'metric')).toEqual(metricRange);
  });
});
