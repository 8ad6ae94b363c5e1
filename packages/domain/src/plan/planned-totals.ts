import type { ItemContent, Targets } from '@sorrel/contracts';

const TARGET_NUTRIENTS = ['kcal', 'proteinG', 'fiberG', 'calciumMg'] as const;
type TargetNutrient = (typeof TARGET_NUTRIENTS)[number];

/** A total is far from its target when it differs by more than this fraction. */
const TARGET_TOLERANCE = 0.2;

export interface PlannedTotal {
  nutrient: TargetNutrient;
  /** The sum of the known values, which is a lower bound unless `isComplete`. */
  amount: number;
  isComplete: boolean;
  target: number | null;
  deviation: 'under' | 'over' | null;
}

function getDeviation(total: Omit<PlannedTotal, 'deviation'>): PlannedTotal['deviation'] {
  const { nutrient, amount, isComplete, target } = total;
  if (target === null) return null;
  if (isComplete && amount < target * (1 - TARGET_TOLERANCE)) return 'under';
  // The protein, fiber and calcium targets are minimums.
  return nutrient === 'kcal' && amount > target * (1 + TARGET_TOLERANCE) ? 'over' : null;
}

/** Totals the meals of one day: kcal and protein, then fiber and calcium if they have a target. */
export function calculatePlannedTotals(
  dayItems: readonly ItemContent[],
  targets: Targets | null,
): PlannedTotal[] {
  const meals = dayItems.filter((item) => item.kind === 'meal');
  return TARGET_NUTRIENTS.map((nutrient) => ({
    nutrient,
    amount: meals.reduce((sum, meal) => sum + (meal[nutrient] ?? 0), 0),
    isComplete: meals.every((meal) => meal[nutrient] !== null),
    target: targets?.[nutrient] ?? null,
  }))
    .filter(({ nutrient, target }) => nutrient === 'kcal' || nutrient === 'proteinG' || target)
    .map((total) => ({ ...total, deviation: meals.length > 0 ? getDeviation(total) : null }));
}
