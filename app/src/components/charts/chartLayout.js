import { scaleLinear } from 'd3-scale';

export const PLOT_TOP = 16;
export const PLOT_BOTTOM = 140;
export const AXIS_WIDTH = 38;
export const AXIS_FONT_SIZE = 11;
export const PREVIOUS_BAR_OPACITY = 0.6;

const TICK_COUNT = 3;
const MAX_DATE_LABELS = 4;
const DATE_LABEL_SPACING = 68;
const COMPACT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
  { size: 1, suffix: '' },
];

/** Returns the vertical `scale` and its `ticks`. The domain includes zero and is never empty. */
export function createValueScale(values) {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(minimum === 0 ? 1 : 0, ...values);
  const scale = scaleLinear([minimum, maximum], [PLOT_BOTTOM, PLOT_TOP])
    .nice(TICK_COUNT)
    .clamp(true);
  return { scale, ticks: scale.ticks(TICK_COUNT) };
}

/** 12,500 becomes "12.5k". Hermes on iOS has no compact notation. */
export function formatCompactNumber(value, formatNumber) {
  const rounded = Number(value.toPrecision(3));
  const { size, suffix } =
    COMPACT_UNITS.find((unit) => Math.abs(rounded) >= unit.size) ?? COMPACT_UNITS.at(-1);
  return formatNumber(rounded / size) + suffix;
}

/** Returns evenly spaced indexes of the points that get a date label, the first and last included. */
export function listLabelIndexes(pointCount, plotWidth) {
  const fittingCount = Math.floor(plotWidth / DATE_LABEL_SPACING);
  const labelCount = Math.min(pointCount, fittingCount, MAX_DATE_LABELS);
  const step = (pointCount - 1) / Math.max(labelCount - 1, 1);
  return Array.from({ length: labelCount }, (_, index) => Math.round(index * step));
}

export const hasPreviousAmount = (point) => point.previousAmount !== undefined;

/** Returns the amounts of `points` and of their previous period, as numbers for drawing. */
export function listPointValues(points) {
  const previousAmounts = points.filter(hasPreviousAmount).map((point) => point.previousAmount);
  return [...points.map((point) => point.amount), ...previousAmounts].map(Number);
}

export function findPeakIndex(points) {
  const values = points.map((point) => Number(point.amount));
  return values.indexOf(Math.max(...values));
}

export const clampIndex = (index, count) => Math.min(Math.max(index, 0), count - 1);
