import { DEFAULT_TARGETS } from '@sorrel/contracts';
import { expect, it } from 'vitest';

import { addDays } from '../dates';
import { calculateDayTotals } from './day-totals';
import { buildMetricSeries } from './metric-series';

function createDays(...dayOverrides) {
  return dayOverrides.map((overrides, index) => ({
    ...calculateDayTotals([], { isStepsShared: false }),
    date: addDays('2027-01-11', index),
    targets: DEFAULT_TARGETS,
    ...overrides,
  }));
}

it('leaves a gap for a day without entries', () => {
  const { points } = buildMetricSeries(createDays({ waterMl: 500 }, {}), 'waterMl', 'metric');

  expect(points.map((point) => point.value)).toEqual([500, null]);
});

it('averages the days with a value, including zero', () => {
  const days = createDays({ stepCount: 9000 }, {}, { stepCount: 0 });

  expect(buildMetricSeries(days, 'stepCount', 'metric')).toMatchObject({
    averageText: '4,500 steps',
    recordedDayCount: 2,
  });
});

it('has no average without values', () => {
  expect(buildMetricSeries(createDays({}, {}), 'kcalEaten', 'metric').averageText).toBeNull();
});

it("uses each date's own target", () => {
  const days = createDays({}, { targets: { ...DEFAULT_TARGETS, kcal: 1600 } });

  const { points } = buildMetricSeries(days, 'kcalEaten', 'metric');

  expect(points.map((point) => point.targetText)).toEqual(['1,800 kcal', '1,600 kcal']);
});

it('converts values and targets to imperial units', () => {
  const days = createDays({
    weightKg: 68.946,
    targets: { ...DEFAULT_TARGETS, weightGoalKg: 68.492 },
  });

  expect(buildMetricSeries(days, 'weightKg', 'imperial')).toMatchObject({
    unitSymbol: 'lb',
    points: [{ value: 152, target: 151, valueText: '152 lb' }],
  });
});

it('plots sleep in hours', () => {
  const { points } = buildMetricSeries(createDays({ sleepMin: 375 }), 'sleepMin', 'metric');

  expect(points).toMatchObject([{ value: 6.25, target: 7, valueText: '6 h 15 m' }]);
});

it('averages systolic and diastolic pressure separately', () => {
  const days = createDays({ bpSys: 120, bpDia: 80 }, { bpSys: 130, bpDia: 70 });

  expect(buildMetricSeries(days, 'bloodPressure', 'metric').averageText).toBe('125/75 mmHg');
});
