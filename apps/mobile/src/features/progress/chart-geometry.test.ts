import { buildLinePath, buildTargetPath, createChartScale } from './chart-geometry';

const IDENTITY_SCALE = { getX: (dayIndex) => dayIndex, getY: (value) => value };

function createScale(chartType, values, target = null) {
  const points = values.map((value) => ({ value, secondaryValue: null, target }));
  return createChartScale({ chartType, points }, 300, 164);
}

test('a bar axis runs from zero to a target above every value', () => {
  expect(createScale('bar', [250, null], 2000).ticks).toEqual([0, 500, 1000, 1500, 2000]);
});

test('a line axis spans only its values', () => {
  expect(createScale('line', [70, 73]).ticks).toEqual([69, 70, 71, 72, 73, 74]);
});

test.each([
  ['bar', [0]],
  ['bar', [null]],
  ['line', [70]],
  ['line', [null]],
])('a %s chart of %j has an axis with a height', (chartType, values) => {
  const { ticks, getY } = createScale(chartType, values);

  expect(getY(ticks[0])).toBeGreaterThan(getY(ticks.at(-1)));
});

test('a line breaks at a day without a value', () => {
  expect(buildLinePath([70, 71, null, 72], IDENTITY_SCALE)).toBe('M0 70L1 71M3 72');
});

test('the target line steps between two days with different targets', () => {
  expect(buildTargetPath([null, 1800, 1600], IDENTITY_SCALE)).toBe('M0.5 1800H1.5L1.5 1600H2.5');
});
