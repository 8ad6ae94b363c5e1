import type { NumberRange, UnitSystem } from '@sorrel/contracts';

import { formatNumber, roundNumber } from './number-formats';
import { parseDecimalInput, parseIntegerInput } from './number-inputs';

/** Stored in kilograms, centimeters and milliliters. */
export type Quantity = 'weight' | 'length' | 'volume';

interface Unit {
  symbol: string;
  /** The size of this unit in the stored metric unit. */
  metricFactor: number;
  fractionDigits: number;
}

const UNITS: Record<Quantity, Record<UnitSystem, Unit>> = {
  weight: {
    metric: { symbol: 'kg', metricFactor: 1, fractionDigits: 2 },
    imperial: { symbol: 'lb', metricFactor: 0.45359237, fractionDigits: 2 },
  },
  length: {
    metric: { symbol: 'cm', metricFactor: 1, fractionDigits: 2 },
    imperial: { symbol: 'in', metricFactor: 2.54, fractionDigits: 2 },
  },
  volume: {
    metric: { symbol: 'ml', metricFactor: 1, fractionDigits: 0 },
    imperial: { symbol: 'fl oz', metricFactor: 29.5735295625, fractionDigits: 1 },
  },
};

// Enough precision for imperial input to read back as typed.
const STORED_FRACTION_DIGITS: Record<Quantity, number> = { weight: 3, length: 2, volume: 0 };

export function getUnitSymbol(quantity: Quantity, unitSystem: UnitSystem): string {
  return UNITS[quantity][unitSystem].symbol;
}

export function isDecimalUnit(quantity: Quantity, unitSystem: UnitSystem): boolean {
  return UNITS[quantity][unitSystem].fractionDigits > 0;
}

export function convertToMetric(value: number, quantity: Quantity, unitSystem: UnitSystem): number {
  const { metricFactor } = UNITS[quantity][unitSystem];
  return roundNumber(value * metricFactor, STORED_FRACTION_DIGITS[quantity]);
}

export function convertFromMetric(
  metricValue: number,
  quantity: Quantity,
  unitSystem: UnitSystem,
): number {
  const { metricFactor, fractionDigits } = UNITS[quantity][unitSystem];
  return roundNumber(metricValue / metricFactor, fractionDigits);
}

/** Rounds inward to one decimal, so that both limits are valid input. */
export function convertRangeFromMetric(
  metricRange: NumberRange,
  quantity: Quantity,
  unitSystem: UnitSystem,
): NumberRange {
  const { metricFactor } = UNITS[quantity][unitSystem];
  return {
    min: Math.ceil((metricRange.min / metricFactor) * 10) / 10,
    max: Math.floor((metricRange.max / metricFactor) * 10) / 10,
  };
}

/** Returns the metric value to store, null for empty text and NaN for unreadable text. */
export function parseMeasurementInput(
  text: string,
  quantity: Quantity,
  unitSystem: UnitSystem,
): number | null {
  const parseInput = isDecimalUnit(quantity, unitSystem) ? parseDecimalInput : parseIntegerInput;
  const value = parseInput(text);
  return value === null ? null : convertToMetric(value, quantity, unitSystem);
}

/** "68.49 kg" or "151 lb". */
export function formatMeasurement(
  metricValue: number,
  quantity: Quantity,
  unitSystem: UnitSystem,
): string {
  const { symbol, metricFactor, fractionDigits } = UNITS[quantity][unitSystem];
  return `${formatNumber(metricValue / metricFactor, fractionDigits)} ${symbol}`;
}
