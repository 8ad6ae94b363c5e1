import {
  calendarDateSchema,
  createDecimalSchema,
  LIMITS,
  TARGET_RANGES,
  targetsSchema,
  type Targets,
  type UnitSystem,
} from '@sorrel/contracts';
import {
  convertFromMetric,
  convertRangeFromMetric,
  convertToMetric,
  countDaysBetween,
  MINUTES_PER_HOUR,
  roundNumber,
  type PlanContent,
  type Quantity,
} from '@sorrel/domain';
import * as z from 'zod';

import { createNumberTextSchema, formatNumberText } from '../../../forms/number-text';

export type PlanSettings = Pick<PlanContent, 'startDate' | 'targets'>;

/** Water and weight are in the patient's units, and sleep is in hours. */
type TargetsFormValues = Record<keyof Targets | 'startDate', string>;

const SLEEP_HOUR_RANGE = {
  min: TARGET_RANGES.sleepMin.min / MINUTES_PER_HOUR,
  max: TARGET_RANGES.sleepMin.max / MINUTES_PER_HOUR,
};

export function getTargetsFormValues(
  { startDate, targets }: PlanSettings,
  unitSystem: UnitSystem,
): TargetsFormValues {
  const { weightGoalKg } = targets;
  return {
    startDate,
    kcal: formatNumberText(targets.kcal),
    proteinG: formatNumberText(targets.proteinG),
    fiberG: formatNumberText(targets.fiberG),
    calciumMg: formatNumberText(targets.calciumMg),
    steps: formatNumberText(targets.steps),
    waterMl: formatNumberText(convertFromMetric(targets.waterMl, 'volume', unitSystem)),
    sleepMin: formatNumberText(roundNumber(targets.sleepMin / MINUTES_PER_HOUR, 2)),
    weightGoalKg: formatNumberText(
      weightGoalKg && convertFromMetric(weightGoalKg, 'weight', unitSystem),
    ),
  };
}

export function createTargetsFormSchema(
  stored: PlanSettings,
  unitSystem: UnitSystem,
): z.ZodType<PlanSettings> {
  const fields = targetsSchema.shape;
  const waterRange = convertRangeFromMetric(TARGET_RANGES.waterMl, 'volume', unitSystem);
  const weightRange = convertRangeFromMetric(TARGET_RANGES.weightGoalKg, 'weight', unitSystem);

  // An unedited field keeps its stored value, which a round trip through other units would shift.
  function convertInput(value: number, storedValue: number | null, quantity: Quantity): number {
    const isUnedited =
      storedValue !== null && convertFromMetric(storedValue, quantity, unitSystem) === value;
    return isUnedited ? storedValue : convertToMetric(value, quantity, unitSystem);
  }

  return z
    .object({
      kcal: createNumberTextSchema(fields.kcal),
      proteinG: createNumberTextSchema(fields.proteinG),
      fiberG: createNumberTextSchema(fields.fiberG),
      calciumMg: createNumberTextSchema(fields.calciumMg),
      steps: createNumberTextSchema(fields.steps),
      waterMl: createNumberTextSchema(createDecimalSchema(waterRange)).transform((value) =>
        convertInput(value, stored.targets.waterMl, 'volume'),
      ),
      sleepMin: createNumberTextSchema(createDecimalSchema(SLEEP_HOUR_RANGE)).transform((hours) =>
        Math.round(hours * MINUTES_PER_HOUR),
      ),
      weightGoalKg: createNumberTextSchema(createDecimalSchema(weightRange).nullable()).transform(
        (value) => value && convertInput(value, stored.targets.weightGoalKg, 'weight'),
      ),
      // A larger step is a mistyped year.
      startDate: calendarDateSchema.refine(
        (date) => Math.abs(countDaysBetween(stored.startDate, date)) <= LIMITS.rangeDayCount,
      ),
    })
    .transform(({ startDate, ...targets }) => ({ startDate, targets }));
}
