import { scaleBand } from 'd3-scale';
import { useState } from 'react';
import Svg, { G, Line, Rect } from 'react-native-svg';

import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import CategoryAxis from './CategoryAxis';
import ChartCanvas from './ChartCanvas';
import {
  AXIS_WIDTH,
  clampIndex,
  createValueScale,
  formatCompactNumber,
  hasPreviousAmount,
  listPointValues,
  PLOT_BOTTOM,
  PLOT_TOP,
  PREVIOUS_BAR_OPACITY,
} from './chartLayout';
import ChartText from './ChartText';
import ChartTooltip from './ChartTooltip';
import DateAxis, { DATE_AXIS_HEIGHT } from './DateAxis';
import ValueAxis from './ValueAxis';

const MAX_BAR_WIDTH = 32;
const MAX_OTHER_RATIO = 3;
const OTHER_HEADROOM_RATIO = 1.25;

/** An "Other" bar that would flatten the named bars is cut off at the top of the axis. */
function listScaleValues(points) {
  const allValues = listPointValues(points);
  const namedValues = listPointValues(points.filter((point) => !point.isOther));
  const namedMaximum = Math.max(...namedValues);
  if (namedMaximum <= 0 || Math.max(...allValues) <= namedMaximum * MAX_OTHER_RATIO)
    return allValues;
  return [Math.min(...allValues), namedMaximum * OTHER_HEADROOM_RATIO];
}

function Bar({ value, x, width, scale, ...fillProps }) {
  const colors = useColors();
  const top = scale(Math.max(value, 0));
  const height = scale(Math.min(value, 0)) - top;
  const breakY = PLOT_TOP + 14;
  return (
    <>
      <Rect
        x={x}
        y={top}
        width={width}
        height={height}
        rx={Math.min(4, width / 3)}
        {...fillProps}
      />
      {value > scale.domain()[1] && (
        <Line
          x1={x - 1}
          x2={x + width + 1}
          y1={breakY + 3}
          y2={breakY - 3}
          stroke={colors.surface}
          strokeWidth={4}
        />
      )}
    </>
  );
}

/**
 * Draws `points`, each `{ name, axisLabel, amount, previousAmount?, isOther? }`. The horizontal
 * axis names every category, or a few dates when `isTimeSeries`.
 */
export default function BarChart({ points, isTimeSeries, summary }) {
  const colors = useColors();
  const { formatNumber } = useFormatter();
  const [touchedIndex, setTouchedIndex] = useState(null);
  const { scale, ticks } = createValueScale(listScaleValues(points));
  const touchedPoint = points[touchedIndex];
  const seriesCount = points.some(hasPreviousAmount) ? 2 : 1;
  // Paired bars leave no room for a label, but a bar that is cut off needs one.
  const hasValueLabel = (value) =>
    !isTimeSeries && (seriesCount === 1 || value > scale.domain()[1]);
  const createXScale = (width) => scaleBand(points.keys(), [AXIS_WIDTH, width]);

  function selectPoint({ x, width }) {
    const index = Math.floor((x - AXIS_WIDTH) / createXScale(width).step());
    setTouchedIndex(clampIndex(index, points.length));
  }

  function renderPlot(width) {
    const xScale = createXScale(width);
    const getX = (index) => xScale(index) + xScale.step() / 2;
    const barWidth = Math.min((xScale.step() * 0.72) / seriesCount, MAX_BAR_WIDTH);
    const barProps = { scale, width: barWidth * 0.92 };

    const renderPoint = (point, index) => {
      const left = getX(index) - (barWidth * seriesCount) / 2;
      const value = Number(point.amount);
      return (
        <G key={index} opacity={touchedPoint && point !== touchedPoint ? 0.45 : 1}>
          <Bar value={value} x={left} fill={colors.series1} {...barProps} />
          {hasPreviousAmount(point) && (
            <Bar
              value={Number(point.previousAmount)}
              x={left + barWidth}
              fill={colors.seriesMuted}
              fillOpacity={PREVIOUS_BAR_OPACITY}
              {...barProps}
            />
          )}
          {hasValueLabel(value) && (
            <ChartText
              isStrong
              x={left + barWidth / 2}
              y={scale(Math.max(value, 0)) - 5}
              textAnchor="middle"
            >
              {formatCompactNumber(value, formatNumber)}
            </ChartText>
          )}
        </G>
      );
    };

    return (
      <>
        <Svg width={width} height={PLOT_BOTTOM + (isTimeSeries ? DATE_AXIS_HEIGHT : 6)}>
          <ValueAxis scale={scale} ticks={ticks} width={width} />
          {isTimeSeries && <DateAxis points={points} getX={getX} width={width} />}
          {points.map(renderPoint)}
        </Svg>
        {!isTimeSeries && <CategoryAxis points={points} getX={getX} step={xScale.step()} />}
        {touchedPoint && <ChartTooltip point={touchedPoint} x={getX(touchedIndex)} width={width} />}
      </>
    );
  }

  return (
    <ChartCanvas summary={summary} onTouch={selectPoint}>
      {renderPlot}
    </ChartCanvas>
  );
}
