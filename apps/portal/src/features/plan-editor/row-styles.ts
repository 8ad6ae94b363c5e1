import { slotSchema } from '@sorrel/contracts';
import type { PlanRow } from '@sorrel/domain';
import type { IconType } from 'react-icons';
import {
  IoBarbell,
  IoBulb,
  IoCafe,
  IoHeart,
  IoNutrition,
  IoRestaurant,
  IoSunny,
  IoTime,
} from 'react-icons/io5';

import type { Tone } from '../../theme/tones';

interface RowStyle {
  label: string;
  /** One item of the row, as in "Add snack". */
  noun: string;
  icon: IconType;
  tone: Tone;
}

export const ROW_STYLES: Record<PlanRow, RowStyle> = {
  breakfast: { label: 'Breakfast', noun: 'breakfast', icon: IoCafe, tone: 'food' },
  lunch: { label: 'Lunch', noun: 'lunch', icon: IoSunny, tone: 'food' },
  dinner: { label: 'Dinner', noun: 'dinner', icon: IoRestaurant, tone: 'food' },
  snack: { label: 'Snack', noun: 'snack', icon: IoNutrition, tone: 'food' },
  any: { label: 'Any time', noun: 'meal', icon: IoTime, tone: 'food' },
  exercise: { label: 'Exercise', noun: 'exercise', icon: IoBarbell, tone: 'activity' },
  tip: { label: 'Tip', noun: 'tip', icon: IoBulb, tone: 'sleep' },
  motivation: { label: 'Motivation', noun: 'motivation', icon: IoHeart, tone: 'accent' },
};

export const SLOT_OPTIONS = slotSchema.options.map((slot) => ({
  value: slot,
  label: ROW_STYLES[slot].label,
}));
