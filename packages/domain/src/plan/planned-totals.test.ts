import { DEFAULT_TARGETS } from '@sorrel/contracts';
import { describe, expect, it } from 'vitest';

import { createItem } from './plan-fixtures';
import { calculatePlannedTotals } from './planned-totals';

const targets = { ...DEFAULT_TARGETS, kcal: 2_000, proteinG: 100 };

describe('calculatePlannedTotals', () => {
  it('sums meals and no other kind', () => {
    const items = [
      createItem({ kcal: 350 }),
      createItem({ kcal: 520 }),
      createItem({ kind: 'exercise' }),
    ];

    const [kcal] = calculatePlannedTotals(items, targets);

    expect(kcal).toMatchObject({ amount: 870, isComplete: true, target: 2_000 });
  });

  it('reports a missing nutrient as incomplete, not as under target', () => {
    const items = [createItem({ proteinG: 30 }), createItem({ proteinG: null })];

    const [, protein] = calculatePlannedTotals(items, targets);

    expect(protein).toMatchObject({ amount: 30, isComplete: false, deviation: null });
  });

  it('includes fiber and calcium only when they have a target', () => {
    const totals = calculatePlannedTotals([], { ...DEFAULT_TARGETS, calciumMg: 1_200 });

    expect(totals.map((total) => total.nutrient)).toEqual(['kcal', 'proteinG', 'calciumMg']);
  });

  it.each([
    [1_599, 'under'],
    [1_600, null],
    [2_400, null],
    [2_401, 'over'],
  ])('gives %i of 2,000 kcal the deviation %s', (kcal, expected) => {
    expect(calculatePlannedTotals([createItem({ kcal })], targets)[0].deviation).toBe(expected);
  });

  it('treats the protein target as a minimum', () => {
    const [, protein] = calculatePlannedTotals([createItem({ proteinG: 140 })], targets);

    expect(protein.deviation).toBeNull();
  });
});
