import { roundNumber, type MetricSeries } from '@sorrel/domain';

// Leaves room for half of a dot or a tick label at the first and the last tick.
const PLOT_INSET = 10;
const MAX_TICK_INTERVAL_COUNT = 5;
// Keeps the axis of a constant measurement from collapsing to one value.
const MIN_AXIS_SPAN = 2;

/** Maps a series to coordinates in the plot, whose origin is its top left corner. */
export interface ChartScale {
  width: number;
  height: number;
  dayWidth: number;
  ticks: number[];
  /** The center of the day's column. */
  getX: (dayIndex: number) => number;
  getY: (value: number) => number;
}

/** The smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function getTickStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
}

/** Bars start at zero. A line's axis spans only its values, so that small changes are visible. */
function getAxisRange({ chartType, points }: MetricSeries): { min: number; max: number } {
  const values = points
    .flatMap(({ value, secondaryValue, target }) => [value, secondaryValue, target])
    .filter((value) => value !== null);
  if (chartType === 'bar' || values.length === 0) {
    return { min: 0, max: Math.max(MIN_AXIS_SPAN, ...values) };
  }
  const padding = MIN_AXIS_SPAN / 2;
  return { min: Math.min(...values) - padding, max: Math.max(...values) + padding };
}

export function createChartScale(series: MetricSeries, width: number, height: number): ChartScale {
  const { min, max } = getAxisRange(series);
  const step = getTickStep((max - min) / MAX_TICK_INTERVAL_COUNT);
  const firstTickIndex = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstTickIndex + 1;
  const dayWidth = width / series.points.length;
  return {
    width,
    height,
    dayWidth,
    ticks: Array.from({ length: tickCount }, (_, index) => (firstTickIndex + index) * step),
    getX: (dayIndex) => roundNumber((dayIndex + 0.5) * dayWidth, 2),
    getY: (value) =>
      roundNumber(PLOT_INSET + ((max - value) / (max - min)) * (height - 2 * PLOT_INSET), 2),
  };
}

/** An SVG path that joins the values of consecutive days and breaks at a missing one. */
export function buildLinePath(values: readonly (number | null)[], scale: ChartScale): string {
  const commands = values.map((value, index) => {
    if (value === null) return '';
    return `${values[index - 1] == null ? 'M' : 'L'}${scale.getX(index)} ${scale.getY(value)}`;
  });
  return commands.join('');
}

/** An SVG path that spans each day's column at that day's target, and steps where it changes. */
export function buildTargetPath(targets: readonly (number | null)[], scale: ChartScale): string {
  const commands = targets.map((target, index) => {
    if (target === null) return '';
    const start = `${scale.getX(index - 0.5)} ${scale.getY(target)}`;
    return `${targets[index - 1] == null ? 'M' : 'L'}${start}H${scale.getX(index + 0.5)}`;
  });
  return commands.join('');
}
