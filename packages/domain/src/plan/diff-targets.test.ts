import { DEFAULT_TARGETS } from '@sorrel/contracts';
import { describe, expect, it } from 'vitest';

import { diffTargets } from './diff-targets';

describe('diffTargets', () => {
  it('lists changed, removed and added targets', () => {
    const previousTargets = { ...DEFAULT_TARGETS, proteinG: 90 };
    const nextTargets = { ...DEFAULT_TARGETS, kcal: 1_600, fiberG: 25 };

    expect(diffTargets(previousTargets, nextTargets)).toEqual([
      { field: 'kcal', previousValue: 1_800, value: 1_600 },
      { field: 'proteinG', previousValue: 90, value: null },
      { field: 'fiberG', previousValue: null, value: 25 },
    ]);
  });
});
