import { listBarCategories, listPieSlices } from '../../domain/chartSeries';
import { countDaysBetween } from '../../utils/dates';
import useFormatter from '../../hooks/useFormatter';
import useRangeFormatter from '../../hooks/useRangeFormatter';
import AppText from '../AppText';
import Column from '../Column';
import AreaChart from './AreaChart';
import BarChart from './BarChart';
import { findPeakIndex } from './chartLayout';
import PieChart from './PieChart';
import SeriesLegend from './SeriesLegend';

const DAYS_PER_YEAR = 365;

export const CHART_TYPE_OPTIONS = [
  { value: 'bar', title: 'Bar chart', icon: 'bar-chart-outline' },
  { value: 'area', title: 'Area chart', icon: 'analytics-outline' },
  { value: 'pie', title: 'Pie chart', icon: 'pie-chart-outline' },
];

function toCategoryPoint(row) {
  const name = row.isOther ? 'Other' : row.name;
  return { ...row, name, axisLabel: name };
}

/**
 * Charts a report. The area chart shows its `trend`, the pie its `rankedRows` as shares of
 * `totals`, and the bar chart those rows or, when `isTimeSeries`, the trend.
 */
export default function ReportChart({
  type,
  subject,
  trend,
  rankedRows,
  totals,
  range,
  previousRange,
  isTimeSeries,
}) {
  const { formatDate, formatMoney } = useFormatter();
  const formatRange = useRangeFormatter();
  const describePoint = ({ name, amount }) => `${name}, ${formatMoney(amount)}`;
  const chartName = `${CHART_TYPE_OPTIONS.find(({ value }) => value === type).title} of ${subject}`;
  const describeCategories = (points) => `${chartName}. ${points.map(describePoint).join('; ')}`;

  if (type === 'pie') {
    const { slices, negativeAmount } = listPieSlices(rankedRows, totals);
    const points = slices.map(toCategoryPoint);
    return (
      <Column>
        <PieChart points={points} summary={describeCategories(points)} />
        {negativeAmount && (
          <AppText variant="caption" color="textSecondary">
            Negative amounts of {formatMoney(negativeAmount)} are not drawn.
          </AppText>
        )}
      </Column>
    );
  }

  const showsTrend = type === 'area' || isTimeSeries;
  const axisDateStyle =
    countDaysBetween(range.from, range.to) > DAYS_PER_YEAR ? 'monthYear' : 'short';
  const toTrendPoint = (bucket) => ({
    name: formatRange(bucket),
    axisLabel: formatDate(bucket.from, axisDateStyle),
    amount: bucket.amount,
    previousAmount: bucket.previous?.amount,
  });
  const points = showsTrend
    ? trend.map(toTrendPoint)
    : listBarCategories(rankedRows, totals).map(toCategoryPoint);
  const summary = showsTrend
    ? `${chartName} over time. First: ${describePoint(points[0])}; last: ${describePoint(points.at(-1))}; highest: ${describePoint(points[findPeakIndex(points)])}`
    : describeCategories(points);
  const Chart = type === 'area' ? AreaChart : BarChart;

  return (
    <Column gap="xs">
      {/* The key clears the touched point when it would refer to other data. */}
      <Chart
        key={`${subject} ${range.from} ${range.to}`}
        points={points}
        isTimeSeries={isTimeSeries}
        summary={summary}
      />
      <SeriesLegend
        isLine={type === 'area'}
        currentName={formatRange(range)}
        previousName={previousRange && formatRange(previousRange)}
      />
    </Column>
  );
}
