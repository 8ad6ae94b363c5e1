import { DEFAULT_TARGETS, type CalendarDate } from '@sorrel/contracts';
import {
  diffPlanItems,
  diffTargets,
  findReorderedDates,
  type PlanContent,
  type PlanItemChange,
  type TargetChange,
} from '@sorrel/domain';

export interface PlanChanges {
  previous: PlanContent;
  next: PlanContent;
  itemChanges: PlanItemChange[];
  targetChanges: TargetChange[];
  reorderedDates: CalendarDate[];
  isStartDateChanged: boolean;
  changeCount: number;
}

/** A first version, whose `previousContent` is null, is compared with an empty plan. */
export function getPlanChanges(
  previousContent: PlanContent | null,
  next: PlanContent,
): PlanChanges {
  const previous = previousContent ?? {
    startDate: next.startDate,
    targets: DEFAULT_TARGETS,
    items: [],
  };
  const itemChanges = diffPlanItems(previous.items, next.items);
  const targetChanges = diffTargets(previous.targets, next.targets);
  const reorderedDates = findReorderedDates(previous.items, next.items);
  const isStartDateChanged = previous.startDate !== next.startDate;
  const changeCount =
    itemChanges.length + targetChanges.length + reorderedDates.length + Number(isStartDateChanged);
  return {
    previous,
    next,
    itemChanges,
    targetChanges,
    reorderedDates,
    isStartDateChanged,
    changeCount,
  };
}
