import { scalePoint } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useId, useState } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import useColors from '../../hooks/useColors';
import ChartCanvas from './ChartCanvas';
import {
  AXIS_WIDTH,
  clampIndex,
  createValueScale,
  findPeakIndex,
  hasPreviousAmount,
  listPointValues,
  PLOT_BOTTOM,
  PLOT_TOP,
} from './chartLayout';
import ChartTooltip from './ChartTooltip';
import DateAxis, { DATE_AXIS_HEIGHT } from './DateAxis';
import ValueAxis from './ValueAxis';

const MARKER_RADIUS = 4.5;

/** Draws `points` over time, each `{ name, axisLabel, amount, previousAmount? }`. */
export default function AreaChart({ points, summary }) {
  const colors = useColors();
  const gradientId = `area${useId().replace(/\W/g, '')}`;
  const [touchedIndex, setTouchedIndex] = useState(null);
  const { scale, ticks } = createValueScale(listPointValues(points));
  const touchedPoint = points[touchedIndex];
  const markedIndex = touchedPoint ? touchedIndex : findPeakIndex(points);
  const createXScale = (width) =>
    scalePoint(points.keys(), [AXIS_WIDTH, width - MARKER_RADIUS - 2]);

  function selectPoint({ x, width }) {
    const index = Math.round((x - AXIS_WIDTH) / createXScale(width).step());
    setTouchedIndex(clampIndex(index, points.length));
  }

  function renderPlot(width) {
    const getX = createXScale(width);
    const getPointX = (_, index) => getX(index);
    const getCurrentY = (point) => scale(Number(point.amount));
    const getPreviousY = (point) => scale(Number(point.previousAmount));
    const previousPath = line(getPointX, getPreviousY).defined(hasPreviousAmount)(points);
    const markerX = getX(markedIndex);

    return (
      <>
        <Svg width={width} height={PLOT_BOTTOM + DATE_AXIS_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.series1} stopOpacity={0.26} />
              <Stop offset="1" stopColor={colors.series1} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <ValueAxis scale={scale} ticks={ticks} width={width} />
          <DateAxis points={points} getX={getX} width={width} />
          <Path d={area(getPointX, scale(0), getCurrentY)(points)} fill={`url(#${gradientId})`} />
          {previousPath && (
            <Path
              d={previousPath}
              fill="none"
              stroke={colors.seriesMuted}
              strokeWidth={1.5}
              strokeDasharray={[4, 4]}
            />
          )}
          <Path
            d={line(getPointX, getCurrentY)(points)}
            fill="none"
            stroke={colors.series1}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {touchedPoint && (
            <Line
              x1={markerX}
              x2={markerX}
              y1={PLOT_TOP}
              y2={PLOT_BOTTOM}
              stroke={colors.borderStrong}
            />
          )}
          <Circle
            cx={markerX}
            cy={getCurrentY(points[markedIndex])}
            r={MARKER_RADIUS}
            fill={colors.surface}
            stroke={colors.series1}
            strokeWidth={2.5}
          />
        </Svg>
        {touchedPoint && <ChartTooltip point={touchedPoint} x={markerX} width={width} />}
      </>
    );
  }

  return (
    <ChartCanvas summary={summary} onTouch={selectPoint}>
      {renderPlot}
    </ChartCanvas>
  );
}
