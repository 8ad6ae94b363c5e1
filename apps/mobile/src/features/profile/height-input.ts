import { VALUE_RANGES, type UnitSystem } from '@sorrel/contracts';
import {
  convertFromMetric,
  convertRangeFromMetric,
  convertToMetric,
  parseDecimalInput,
  parseIntegerInput,
  parseMeasurementInput,
  roundNumber,
} from '@sorrel/domain';

const INCHES_PER_FOOT = 12;

/** The text of the height fields. Metric uses the first, imperial the other two. */
export interface HeightInput {
  centimeters: string;
  feet: string;
  inches: string;
}

export function formatHeightInput(heightCm: number | null): HeightInput {
  if (heightCm === null) return { centimeters: '', feet: '', inches: '' };
  const totalInches = roundNumber(convertFromMetric(heightCm, 'length', 'imperial'), 1);
  return {
    centimeters: String(heightCm),
    feet: String(Math.floor(totalInches / INCHES_PER_FOOT)),
    inches: String(roundNumber(totalInches % INCHES_PER_FOOT, 1)),
  };
}

/**
 * Returns centimeters, null for empty fields and NaN for unreadable ones. Unedited fields return
 * `storedHeightCm`, which their rounded text would otherwise change.
 */
export function parseHeightInput(
  input: HeightInput,
  unitSystem: UnitSystem,
  storedHeightCm: number | null,
): number | null {
  if (unitSystem === 'metric') return parseMeasurementInput(input.centimeters, 'length', 'metric');

  const storedInput = formatHeightInput(storedHeightCm);
  if (input.feet === storedInput.feet && input.inches === storedInput.inches) return storedHeightCm;
  const feet = parseIntegerInput(input.feet);
  const inches = parseDecimalInput(input.inches);
  if (feet === null && inches === null) return null;
  if (feet !== null && inches !== null && (inches < 0 || inches >= INCHES_PER_FOOT)) return NaN;
  return convertToMetric((feet ?? 0) * INCHES_PER_FOOT + (inches ?? 0), 'length', 'imperial');
}

/** "250 cm" or "8 ft 2.4 in". */
export function formatHeightLimit(limit: 'min' | 'max', unitSystem: UnitSystem): string {
  const value = convertRangeFromMetric(VALUE_RANGES.heightCm, 'length', unitSystem)[limit];
  const { centimeters, feet, inches } = formatHeightInput(
    convertToMetric(value, 'length', unitSystem),
  );
  return unitSystem === 'metric' ? `${centimeters} cm` : `${feet} ft ${inches} in`;
}
