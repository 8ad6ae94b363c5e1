import type { CalendarDate, DaySummary, DayTotals, UnitSystem } from '@sorrel/contracts';

import {
  convertMetricValue,
  formatBloodPressure,
  formatMetricValue,
  getMetricUnitSymbol,
  METRIC_DEFINITIONS,
  type ChartType,
  type ProgressMetric,
} from './progress-metrics';

/** Numbers are in the series' unit. A null value is a gap in the chart. */
export interface MetricPoint {
  date: CalendarDate;
  value: number | null;
  /** The diastolic pressure; null for every other metric. */
  secondaryValue: number | null;
  target: number | null;
  valueText: string | null;
  targetText: string | null;
}

export interface MetricSeries {
  chartType: ChartType;
  unitSymbol: string;
  points: MetricPoint[];
  /** The number of days that have a value. The average covers only these. */
  recordedDayCount: number;
  averageText: string | null;
}

function calculateAverage(days: readonly DaySummary[], field: keyof DayTotals): number | null {
  const values = days.map((day) => day[field]).filter((value) => value !== null);
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
}

/** Every figure of one chart, so that the phone and the portal show the same ones. */
export function buildMetricSeries(
  days: readonly DaySummary[],
  metric: ProgressMetric,
  unitSystem: UnitSystem,
): MetricSeries {
  const { chartType, field, secondaryField, targetField } = METRIC_DEFINITIONS[metric];

  function convertValue(value: number | null): number | null {
    return value === null ? null : convertMetricValue(metric, value, unitSystem);
  }

  function formatValue(value: number | null, secondaryValue: number | null = null): string | null {
    if (value === null) return null;
    if (secondaryValue !== null) return formatBloodPressure(value, secondaryValue);
    return formatMetricValue(metric, value, unitSystem);
  }

  const points = days.map((day) => {
    const secondaryValue = secondaryField ? day[secondaryField] : null;
    const target = targetField ? day.targets[targetField] : null;
    return {
      date: day.date,
      value: convertValue(day[field]),
      secondaryValue: convertValue(secondaryValue),
      target: convertValue(target),
      valueText: formatValue(day[field], secondaryValue),
      targetText: formatValue(target),
    };
  });
  const secondaryAverage = secondaryField ? calculateAverage(days, secondaryField) : null;

  return {
    chartType,
    unitSymbol: getMetricUnitSymbol(metric, unitSystem),
    points,
    recordedDayCount: points.filter((point) => point.value !== null).length,
    averageText: formatValue(calculateAverage(days, field), secondaryAverage),
  };
}
