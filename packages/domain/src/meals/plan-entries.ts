import type {
  CalendarDate,
  EntryTime,
  LogEntry,
  LogEntryOfType,
  PlanItem,
  Slot,
} from '@sorrel/contracts';

import { getEntryTime, getInstantInTimeZone, type ClockTime } from '../dates';
import { findRecipe, scaleNutrition } from './meal-portions';

/** The time at which an item is logged when she marks it on a later day. */
const SLOT_TIMES: Record<Slot, ClockTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  snack: '15:30',
  dinner: '18:30',
  any: '12:00',
};

interface PlanEntryOptions {
  now: Date;
  timeZone: string;
  /** The item's current entry, whose time and note are kept. */
  existingEntry?: LogEntry;
}

interface MealEntryOptions extends PlanEntryOptions {
  /** 0 means skipped. The default is 1. */
  portionFactor?: number;
  alternativeId?: string | null;
}

export function isPlanItemMarkable(item: PlanItem, currentDate: CalendarDate): boolean {
  return item.date <= currentDate;
}

function getPlanEntryTime(item: PlanItem, { now, timeZone }: PlanEntryOptions): EntryTime {
  const currentTime = getEntryTime(now, timeZone);
  if (!isPlanItemMarkable(item, currentTime.localDate)) {
    throw new RangeError(`item.date ${item.date} is after ${currentTime.localDate}`);
  }
  if (item.date === currentTime.localDate) return currentTime;
  return getEntryTime(getInstantInTimeZone(item.date, SLOT_TIMES[item.slot], timeZone), timeZone);
}

// The entry has the item's id, so a double tap, a retry and a second device address one record.
function createEntryFields(
  item: PlanItem,
  options: PlanEntryOptions,
): Omit<LogEntry, 'type' | 'values'> {
  const { at, localDate, utcOffsetMinutes } =
    options.existingEntry ?? getPlanEntryTime(item, options);
  return {
    id: item.id,
    planItemId: item.id,
    source: 'plan',
    externalId: null,
    at,
    localDate,
    utcOffsetMinutes,
    note: options.existingEntry?.note ?? null,
    updatedAt: options.now.toISOString(),
    deletedAt: null,
  };
}

/** The "Mark eaten" entry. It is a snapshot, so later plan versions do not change it. */
export function createMealEntry(meal: PlanItem, options: MealEntryOptions): LogEntryOfType<'food'> {
  const { portionFactor = 1, alternativeId = null } = options;
  const recipe = findRecipe(meal, alternativeId);
  if (!recipe) {
    throw new RangeError(`Meal ${meal.id} has no kcal for alternativeId ${String(alternativeId)}`);
  }
  return {
    ...createEntryFields(meal, options),
    type: 'food',
    values: {
      name: recipe.title,
      slot: meal.slot,
      ...scaleNutrition(recipe, portionFactor),
      portionFactor,
      alternativeId,
    },
  };
}

/** The "Mark done" entry. It has minutes and no kcal. */
export function createExerciseEntry(
  exercise: PlanItem,
  options: PlanEntryOptions,
): LogEntryOfType<'activity'> {
  if (exercise.durationMin === null) {
    throw new RangeError(`Exercise ${exercise.id} has no durationMin`);
  }
  return {
    ...createEntryFields(exercise, options),
    type: 'activity',
    values: { name: exercise.title, minutes: exercise.durationMin },
  };
}
