import type { DayTotals, Targets, UnitSystem } from '@sorrel/contracts';

import { MINUTES_PER_HOUR } from '../dates';
import { formatDuration, formatNumber } from './number-formats';
import { convertFromMetric, getUnitSymbol, type Quantity } from './units';

export const PROGRESS_METRICS = [
  'kcalEaten',
  'kcalBurned',
  'activityMin',
  'stepCount',
  'waterMl',
  'sleepMin',
  'weightKg',
  'waistCm',
  'bloodPressure',
] as const;
export type ProgressMetric = (typeof PROGRESS_METRICS)[number];

/** Bars show amounts that accumulate over a day; lines show measurements. */
export type ChartType = 'bar' | 'line';

interface MetricDefinition {
  chartType: ChartType;
  field: keyof DayTotals;
  secondaryField?: keyof DayTotals;
  targetField?: keyof Targets;
  /** A fixed symbol, or a quantity that is shown in the patient's unit system. */
  unit: { symbol: string } | { quantity: Quantity };
  fractionDigits?: number;
}

export const METRIC_DEFINITIONS: Record<ProgressMetric, MetricDefinition> = {
  kcalEaten: {
    chartType: 'bar',
    field: 'kcalEaten',
    targetField: 'kcal',
    unit: { symbol: 'kcal' },
  },
  kcalBurned: { chartType: 'bar', field: 'kcalBurned', unit: { symbol: 'kcal' } },
  activityMin: { chartType: 'bar', field: 'activityMin', unit: { symbol: 'min' } },
  stepCount: {
    chartType: 'bar',
    field: 'stepCount',
    targetField: 'steps',
    unit: { symbol: 'steps' },
  },
  waterMl: {
    chartType: 'bar',
    field: 'waterMl',
    targetField: 'waterMl',
    unit: { quantity: 'volume' },
  },
  sleepMin: { chartType: 'bar', field: 'sleepMin', targetField: 'sleepMin', unit: { symbol: 'h' } },
  weightKg: {
    chartType: 'line',
    field: 'weightKg',
    targetField: 'weightGoalKg',
    unit: { quantity: 'weight' },
    fractionDigits: 1,
  },
  waistCm: { chartType: 'line', field: 'waistCm', unit: { quantity: 'length' }, fractionDigits: 1 },
  bloodPressure: {
    chartType: 'line',
    field: 'bpSys',
    secondaryField: 'bpDia',
    unit: { symbol: 'mmHg' },
  },
};

export function getMetricUnitSymbol(metric: ProgressMetric, unitSystem: UnitSystem): string {
  const { unit } = METRIC_DEFINITIONS[metric];
  return 'quantity' in unit ? getUnitSymbol(unit.quantity, unitSystem) : unit.symbol;
}

/** Converts `storedValue` to the unit of `getMetricUnitSymbol`. */
export function convertMetricValue(
  metric: ProgressMetric,
  storedValue: number,
  unitSystem: UnitSystem,
): number {
  if (metric === 'sleepMin') return storedValue / MINUTES_PER_HOUR;
  const { unit } = METRIC_DEFINITIONS[metric];
  return 'quantity' in unit
    ? convertFromMetric(storedValue, unit.quantity, unitSystem)
    : storedValue;
}

/** A total, average or target with its unit: "1,708 ml", "4,200 steps" or "6 h 15 m". */
export function formatMetricValue(
  metric: ProgressMetric,
  storedValue: number,
  unitSystem: UnitSystem,
): string {
  if (metric === 'sleepMin') return formatDuration(storedValue);
  const value = convertMetricValue(metric, storedValue, unitSystem);
  const { fractionDigits } = METRIC_DEFINITIONS[metric];
  return `${formatNumber(value, fractionDigits)} ${getMetricUnitSymbol(metric, unitSystem)}`;
}

export function formatBloodPressure(systolic: number, diastolic: number): string {
  return `${formatNumber(systolic)}/${formatNumber(diastolic)} mmHg`;
}
