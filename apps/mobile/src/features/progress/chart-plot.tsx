import type { MetricSeries } from '@sorrel/domain';
import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { useTheme, type Tone } from '../../theme';
import { buildLinePath, buildTargetPath, type ChartScale } from './chart-geometry';

const MAX_BAR_WIDTH = 28;
// A logged zero stays visible, unlike a day without entries.
const MIN_BAR_HEIGHT = 2;
// Narrower bars are filled, because an outline would leave no interior.
const MIN_OUTLINED_BAR_WIDTH = 5;
const MIN_DOT_RADIUS = 1.75;
const MAX_DOT_RADIUS = 4.5;

interface MarksProps {
  values: (number | null)[];
  scale: ChartScale;
  tone: Tone;
  selectedIndex: number;
}

function BarMarks({ values, scale, tone, selectedIndex }: MarksProps): (ReactElement | null)[] {
  const { colors } = useTheme();
  const width = Math.min(MAX_BAR_WIDTH, scale.dayWidth * 0.62);
  const isOutlined = width >= MIN_OUTLINED_BAR_WIDTH;
  return values.map((value, index) => {
    if (value === null) return null;
    const height = Math.max(MIN_BAR_HEIGHT, scale.getY(0) - scale.getY(value));
    return (
      <Rect
        key={index}
        transform={`translate(${scale.getX(index) - width / 2} ${scale.getY(0) - height})`}
        width={width}
        height={height}
        rx={width / 3}
        fill={colors[isOutlined && index !== selectedIndex ? (`${tone}Muted` as const) : tone]}
        fillOpacity={isOutlined || index === selectedIndex ? 1 : 0.55}
        stroke={colors[tone]}
        strokeWidth={isOutlined ? 1.25 : 0}
      />
    );
  });
}

function LineMarks({ values, scale, tone, selectedIndex }: MarksProps): ReactElement {
  const { colors } = useTheme();
  const radius = Math.min(MAX_DOT_RADIUS, MIN_DOT_RADIUS + scale.dayWidth / 6);
  return (
    <>
      <Path d={buildLinePath(values, scale)} fill="none" stroke={colors[tone]} strokeWidth={2} />
      {values.map(
        (value, index) =>
          value !== null && (
            <Circle
              key={index}
              cx={scale.getX(index)}
              cy={scale.getY(value)}
              r={index === selectedIndex ? radius + 2 : radius}
              fill={colors[tone]}
            />
          ),
      )}
    </>
  );
}

interface ChartPlotProps extends Omit<MarksProps, 'values'> {
  series: MetricSeries;
  /** Marks the selected day with a vertical line, where columns are too narrow for a label. */
  hasCursor: boolean;
}

export function ChartPlot({ series, hasCursor, ...marksProps }: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const { scale, selectedIndex } = marksProps;
  const { chartType, points } = series;
  const Marks = chartType === 'bar' ? BarMarks : LineMarks;
  const cursorX = scale.getX(selectedIndex);
  const targets = points.map((point) => point.target);
  return (
    <Svg width={scale.width} height={scale.height}>
      {scale.ticks.map((tick) => (
        <Line
          key={tick}
          x1={0}
          x2={scale.width}
          y1={scale.getY(tick)}
          y2={scale.getY(tick)}
          stroke={colors.divider}
        />
      ))}
      {hasCursor && (
        <Line
          x1={cursorX}
          x2={cursorX}
          y1={0}
          y2={scale.height}
          stroke={colors.border}
          strokeWidth={1.5}
        />
      )}
      <Marks {...marksProps} values={points.map((point) => point.value)} />
      <Marks {...marksProps} values={points.map((point) => point.secondaryValue)} tone="water" />
      <Path
        d={buildTargetPath(targets, scale)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}
