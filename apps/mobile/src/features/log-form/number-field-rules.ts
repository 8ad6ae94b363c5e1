import { VALUE_RANGES, type NumberRange, type UnitSystem } from '@sorrel/contracts';
import {
  convertRangeFromMetric,
  getUnitSymbol,
  isDecimalUnit,
  parseIntegerInput,
  parseMeasurementInput,
  type Quantity,
} from '@sorrel/domain';

import type { LogFieldName } from './log-form-values';

/** A field with a `quantity` is typed in her unit system; the others are whole numbers. */
type NumberFieldRule = { range: NumberRange } & ({ unit: string } | { quantity: Quantity });

const NUMBER_FIELDS = {
  foodKcal: { range: VALUE_RANGES.kcal, unit: 'kcal' },
  activityMinutes: { range: VALUE_RANGES.minutes, unit: 'min' },
  activityKcal: { range: VALUE_RANGES.kcal, unit: 'kcal' },
  stepCount: { range: VALUE_RANGES.stepCount, unit: 'steps' },
  weight: { range: VALUE_RANGES.weightKg, quantity: 'weight' },
  waist: { range: VALUE_RANGES.waistCm, quantity: 'length' },
  bpSys: { range: VALUE_RANGES.bpSys, unit: 'mmHg' },
  bpDia: { range: VALUE_RANGES.bpDia, unit: 'mmHg' },
  water: { range: VALUE_RANGES.waterMl, quantity: 'volume' },
} satisfies Partial<Record<LogFieldName, NumberFieldRule>>;

export type NumberFieldName = keyof typeof NUMBER_FIELDS;

export function getFieldUnit(name: NumberFieldName, unitSystem: UnitSystem): string {
  const field = NUMBER_FIELDS[name];
  return 'quantity' in field ? getUnitSymbol(field.quantity, unitSystem) : field.unit;
}

export function getFieldRange(name: NumberFieldName, unitSystem: UnitSystem): NumberRange {
  const field = NUMBER_FIELDS[name];
  return 'quantity' in field
    ? convertRangeFromMetric(field.range, field.quantity, unitSystem)
    : field.range;
}

/** Returns the value to store, null for empty text and NaN for unreadable text. */
export function parseField(
  name: NumberFieldName,
  text: string,
  unitSystem: UnitSystem,
): number | null {
  const field = NUMBER_FIELDS[name];
  return 'quantity' in field
    ? parseMeasurementInput(text, field.quantity, unitSystem)
    : parseIntegerInput(text);
}

export function isDecimalField(name: NumberFieldName, unitSystem: UnitSystem): boolean {
  const field = NUMBER_FIELDS[name];
  return 'quantity' in field && isDecimalUnit(field.quantity, unitSystem);
}
