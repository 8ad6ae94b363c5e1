import type { LogType } from '@sorrel/contracts';
import type { ProgressMetric } from '@sorrel/domain';

import type { IconName } from '../../components';
import type { Tone } from '../../theme';
import type { LogFormType } from '../log-form/log-form-values';
import { LOG_TYPE_STYLES } from '../log-form/log-type-styles';

export const METRIC_GROUP_NAMES = [
  'calories',
  'steps',
  'water',
  'sleep',
  'activity',
  'body',
] as const;
export type MetricGroupName = (typeof METRIC_GROUP_NAMES)[number];

interface MetricGroup {
  icon: IconName;
  tone: Tone;
  /** The first one is shown when the group is selected. */
  metrics: [ProgressMetric, ...ProgressMetric[]];
}

export const METRIC_GROUPS: Record<MetricGroupName, MetricGroup> = {
  calories: { icon: 'flame', tone: 'food', metrics: ['kcalEaten', 'kcalBurned'] },
  steps: { ...LOG_TYPE_STYLES.steps, metrics: ['stepCount'] },
  water: { ...LOG_TYPE_STYLES.water, metrics: ['waterMl'] },
  sleep: { ...LOG_TYPE_STYLES.sleep, metrics: ['sleepMin'] },
  activity: { ...LOG_TYPE_STYLES.activity, metrics: ['activityMin'] },
  body: { ...LOG_TYPE_STYLES.body, metrics: ['weightKg', 'waistCm', 'bloodPressure'] },
};

/** The log types that a metric is calculated from. "Add an entry" opens the first one. */
export const LOG_TYPES_BY_METRIC: Record<ProgressMetric, [LogFormType, ...LogType[]]> = {
  kcalEaten: ['food'],
  kcalBurned: ['activity', 'active_energy'],
  activityMin: ['activity'],
  stepCount: ['steps'],
  waterMl: ['water'],
  sleepMin: ['sleep'],
  weightKg: ['body'],
  waistCm: ['body'],
  bloodPressure: ['body'],
};
