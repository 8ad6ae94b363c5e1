import type { PlanItem, TargetPeriod } from '@sorrel/contracts';
import type { PlanItemChange, TargetChange } from '@sorrel/domain';
import { useMemo } from 'react';

import { getTargetChanges } from '../sync/apply-plan-update';
import type { PlanSummary } from '../sync/cache';
import { usePatientState } from './use-patient-data';

const NO_TARGET_PERIODS: readonly TargetPeriod[] = [];

/** The lists remain after `markPlanSeen`, until the next version arrives. */
interface PlanChanges {
  isSeen: boolean;
  itemChanges: readonly PlanItemChange[];
  targetChanges: readonly TargetChange[];
}

/** Null while no plan has been published. */
export function usePlan(): PlanSummary | null {
  return usePatientState((state) => state.cache.plan);
}

/** Every cached item, in display order. */
export function usePlanItems(): readonly PlanItem[] {
  return usePatientState((state) => state.cache.planItems);
}

export function useTargetPeriods(): readonly TargetPeriod[] {
  return usePatientState((state) => state.cache.plan?.targetPeriods ?? NO_TARGET_PERIODS);
}

/** What changed since the version that she last saw. */
export function usePlanChanges(): PlanChanges {
  const plan = usePlan();
  const itemChanges = usePatientState((state) => state.cache.planChanges);
  return useMemo(
    () => ({
      isSeen: plan?.isSeen ?? true,
      itemChanges,
      targetChanges: plan ? getTargetChanges(plan) : [],
    }),
    [plan, itemChanges],
  );
}
