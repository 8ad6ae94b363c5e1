import type { ProgressMetric } from '@sorrel/domain';
import type { IconType } from 'react-icons';
import {
  IoBody,
  IoFlame,
  IoFootsteps,
  IoHeart,
  IoMoon,
  IoRestaurant,
  IoScale,
  IoWalk,
  IoWater,
} from 'react-icons/io5';

import type { Tone } from '../../theme/tones';

export interface MetricStyle {
  label: string;
  icon: IconType;
  tone: Tone;
}

export const METRIC_STYLES: Record<ProgressMetric, MetricStyle> = {
  kcalEaten: { label: 'Calories eaten', icon: IoRestaurant, tone: 'food' },
  kcalBurned: { label: 'Calories burned', icon: IoFlame, tone: 'activity' },
  activityMin: { label: 'Activity', icon: IoWalk, tone: 'activity' },
  stepCount: { label: 'Steps', icon: IoFootsteps, tone: 'activity' },
  waterMl: { label: 'Water', icon: IoWater, tone: 'water' },
  sleepMin: { label: 'Sleep', icon: IoMoon, tone: 'sleep' },
  weightKg: { label: 'Weight', icon: IoScale, tone: 'accent' },
  waistCm: { label: 'Waist', icon: IoBody, tone: 'accent' },
  bloodPressure: { label: 'Blood pressure', icon: IoHeart, tone: 'accent' },
};
