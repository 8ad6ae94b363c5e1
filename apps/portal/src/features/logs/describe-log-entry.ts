import type { FoodValues, LogEntry, LogType } from '@sorrel/contracts';
import { formatEntryTime, formatNumber, isImportedDayTotal, joinDetails } from '@sorrel/domain';

import { ROW_STYLES } from '../plan-editor/row-styles';
import { METRIC_STYLES, type MetricStyle } from '../progress/metric-styles';

export const LOG_TYPE_STYLES: Record<LogType, MetricStyle> = {
  food: { ...METRIC_STYLES.kcalEaten, label: 'Food' },
  activity: METRIC_STYLES.activityMin,
  body: { ...METRIC_STYLES.waistCm, label: 'Body' },
  water: METRIC_STYLES.waterMl,
  sleep: METRIC_STYLES.sleepMin,
  steps: METRIC_STYLES.stepCount,
  active_energy: { ...METRIC_STYLES.kcalBurned, label: 'Active calories' },
};

export function getEntryTitle({ type, values }: LogEntry): string {
  return 'name' in values ? values.name : LOG_TYPE_STYLES[type].label;
}

export function describeEntryTime(entry: LogEntry): string {
  return isImportedDayTotal(entry) ? 'All day' : formatEntryTime(entry);
}

function describePortion(portionFactor: number): string {
  return `${formatNumber(portionFactor, 2)} ${portionFactor > 1 ? 'portions' : 'portion'}`;
}

/** "Lunch · 0.5 portion · Alternative". Empty for food that is not from the plan. */
export function describePlannedMeal({ slot, portionFactor, alternativeId }: FoodValues): string {
  return joinDetails([
    slot != null && ROW_STYLES[slot].label,
    portionFactor != null && portionFactor > 0 && describePortion(portionFactor),
    alternativeId != null && 'Alternative',
  ]);
}
