import {
  VALUE_RANGES,
  type BodyValues,
  type LogEntryInput,
  type UnitSystem,
} from '@sorrel/contracts';

import { joinDetails } from '../join-details';
import { formatDuration, formatNumber } from './number-formats';
import { formatBloodPressure } from './progress-metrics';
import { formatMeasurement } from './units';

export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

function formatBodyValues(
  { weightKg, waistCm, bpSys, bpDia }: BodyValues,
  unitSystem: UnitSystem,
): string {
  return joinDetails([
    weightKg != null && formatMeasurement(weightKg, 'weight', unitSystem),
    waistCm != null && `${formatMeasurement(waistCm, 'length', unitSystem)} waist`,
    bpSys != null && bpDia != null && formatBloodPressure(bpSys, bpDia),
  ]);
}

/** The figures of an entry, without its name: "30 min · 120 kcal". */
export function formatLogValues({ type, values }: LogEntryInput, unitSystem: UnitSystem): string {
  switch (type) {
    case 'food':
      return values.portionFactor === 0 ? 'Skipped' : formatKcal(values.kcal);
    case 'activity':
      return joinDetails([
        formatDuration(values.minutes),
        values.kcal != null && formatKcal(values.kcal),
      ]);
    case 'body':
      return formatBodyValues(values, unitSystem);
    case 'water':
      return formatMeasurement(values.ml, 'volume', unitSystem);
    case 'sleep':
      return joinDetails([
        formatDuration(values.minutes),
        values.quality != null && `quality ${values.quality} of ${VALUE_RANGES.rating.max}`,
      ]);
    case 'steps':
      return `${formatNumber(values.count)} steps`;
    case 'active_energy':
      return formatKcal(values.kcal);
  }
}
