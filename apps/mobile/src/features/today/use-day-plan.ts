import type { CalendarDate, LogEntry, PlanItem } from '@sorrel/contracts';
import { listDayMeals, type DayMeal } from '@sorrel/domain';

import { useLogEntries, usePlanItems } from '../../store';

export interface DayPlan {
  meals: DayMeal[];
  exercises: { id: string; item: PlanItem; entry: LogEntry | undefined }[];
  tips: PlanItem[];
  motivations: PlanItem[];
  isEmpty: boolean;
}

export function useDayPlan(date: CalendarDate): DayPlan {
  const items = usePlanItems().filter((item) => item.date === date);
  const entries = useLogEntries(date);
  const meals = listDayMeals(items, entries);
  return {
    meals,
    exercises: items
      .filter(({ kind }) => kind === 'exercise')
      .map((item) => ({ id: item.id, item, entry: entries.find(({ id }) => id === item.id) })),
    tips: items.filter(({ kind }) => kind === 'tip'),
    motivations: items.filter(({ kind }) => kind === 'motivation'),
    isEmpty: items.length === 0 && meals.length === 0,
  };
}
