import type { Targets, UnitSystem } from '@sorrel/contracts';
import { formatDuration, formatKcal, formatMeasurement, formatNumber } from '@sorrel/domain';
import type { IconType } from 'react-icons';
import {
  IoBody,
  IoEgg,
  IoFlame,
  IoFootsteps,
  IoLeaf,
  IoMoon,
  IoScale,
  IoWater,
} from 'react-icons/io5';

import type { Tone } from '../../../theme/tones';

interface TargetField {
  label: string;
  icon: IconType;
  tone: Tone;
  formatValue: (value: number, unitSystem: UnitSystem) => string;
}

const formatGrams = (value: number): string => `${formatNumber(value, 1)} g`;

export const TARGET_FIELDS: Record<keyof Targets, TargetField> = {
  kcal: { label: 'Calories', icon: IoFlame, tone: 'food', formatValue: formatKcal },
  proteinG: { label: 'Protein', icon: IoEgg, tone: 'accent', formatValue: formatGrams },
  fiberG: { label: 'Fiber', icon: IoLeaf, tone: 'food', formatValue: formatGrams },
  calciumMg: {
    label: 'Calcium',
    icon: IoBody,
    tone: 'accent',
    formatValue: (value) => `${formatNumber(value, 1)} mg`,
  },
  steps: {
    label: 'Steps',
    icon: IoFootsteps,
    tone: 'activity',
    formatValue: (value) => formatNumber(value),
  },
  waterMl: {
    label: 'Water',
    icon: IoWater,
    tone: 'water',
    formatValue: (value, unitSystem) => formatMeasurement(value, 'volume', unitSystem),
  },
  sleepMin: { label: 'Sleep', icon: IoMoon, tone: 'sleep', formatValue: formatDuration },
  weightGoalKg: {
    label: 'Weight goal',
    icon: IoScale,
    tone: 'neutral',
    formatValue: (value, unitSystem) => formatMeasurement(value, 'weight', unitSystem),
  },
};

export const TARGET_NAMES = Object.keys(TARGET_FIELDS) as (keyof Targets)[];

export function formatTarget(
  name: keyof Targets,
  value: number | null,
  unitSystem: UnitSystem,
): string {
  return value === null ? 'Not set' : TARGET_FIELDS[name].formatValue(value, unitSystem);
}
