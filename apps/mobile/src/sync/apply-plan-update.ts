import type { PlanItem, PlanUpdate, Targets } from '@sorrel/contracts';
import {
  diffPlanItems,
  diffTargets,
  replacePlanItemsFrom,
  sortPlanItems,
  type TargetChange,
} from '@sorrel/domain';

import type { Cache, PlanSummary } from './cache';
import { replaceRecords } from './replace-records';

type PlanTargets = Pick<PlanSummary, 'targetPeriods' | 'previousTargets'>;

function getLatestTargets(plan: PlanTargets): Targets | null {
  return plan.targetPeriods.at(-1)?.targets ?? null;
}

export function getTargetChanges(plan: PlanTargets): TargetChange[] {
  const targets = getLatestTargets(plan);
  return plan.previousTargets && targets ? diffTargets(plan.previousTargets, targets) : [];
}

/** Returns the items as they were before `planChanges`. */
function revertPlanChanges({ planItems, planChanges }: Cache): readonly PlanItem[] {
  const changedIds = new Set(planChanges.map((change) => change.item.id));
  const unchangedItems = planItems.filter((item) => !changedIds.has(item.id));
  const previousItems = planChanges
    .filter((change) => change.type !== 'added')
    .map((change) => (change.type === 'changed' ? change.previousItem : change.item));
  return replaceRecords(unchangedItems, previousItems);
}

/** Replaces the plan and records how it differs from the version that she last saw. */
export function applyPlanUpdate(cache: Cache, update: PlanUpdate): Cache {
  const { items, fromDate, ...summary } = update;
  const planItems = sortPlanItems(replacePlanItemsFrom(cache.planItems, items, fromDate));

  if (!cache.plan) {
    // The device has nothing to compare with, so only the latest note is announced.
    const notes = summary.notes.slice(-1);
    const plan = { ...summary, notes, previousTargets: null, isSeen: notes.length === 0 };
    return { ...cache, planItems, plan };
  }
  const cachedVersion = cache.plan.version;
  if (cachedVersion === summary.version) return { ...cache, planItems };

  const seenItems = cache.plan.isSeen ? cache.planItems : revertPlanChanges(cache);
  const cachedTargets = getLatestTargets(cache.plan);
  const seenTargets = cache.plan.isSeen
    ? cachedTargets
    : (cache.plan.previousTargets ?? cachedTargets);
  const planChanges = diffPlanItems(seenItems, planItems);
  const notes = [
    ...(cache.plan.isSeen ? [] : cache.plan.notes),
    ...summary.notes.filter(({ version }) => version > cachedVersion),
  ];
  const plan = { ...summary, notes, previousTargets: seenTargets };
  const isSeen =
    planChanges.length === 0 && getTargetChanges(plan).length === 0 && notes.length === 0;
  return { ...cache, planItems, planChanges, plan: { ...plan, isSeen } };
}
