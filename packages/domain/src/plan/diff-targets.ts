import { targetsSchema, type Targets } from '@sorrel/contracts';

export interface TargetChange {
  field: keyof Targets;
  previousValue: number | null;
  value: number | null;
}

export function diffTargets(previousTargets: Targets, nextTargets: Targets): TargetChange[] {
  return targetsSchema
    .keyof()
    .options.filter((field) => previousTargets[field] !== nextTargets[field])
    .map((field) => ({ field, previousValue: previousTargets[field], value: nextTargets[field] }));
}
