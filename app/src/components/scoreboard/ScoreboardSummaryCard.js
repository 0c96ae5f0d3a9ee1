import useFigureFormatter from '../../hooks/useFigureFormatter';
import useFormatter from '../../hooks/useFormatter';
import Card from '../Card';
import ReportChart, { CHART_TYPE_OPTIONS } from '../charts/ReportChart';
import Divider from '../Divider';
import SellerScopeNote from '../reports/SellerScopeNote';
import SummaryHeadline from '../reports/SummaryHeadline';
import SegmentedControl from '../SegmentedControl';
import StatRow from '../StatRow';
import ChangeSummary from './ChangeSummary';
import { describeMeasure, MEASURES } from './measures';

export const REPORT_ONLY_VIEW = 'report';

const VIEW_OPTIONS = [
  ...CHART_TYPE_OPTIONS,
  { value: REPORT_ONLY_VIEW, title: 'Report only', icon: 'list-outline' },
];

/** The totals and the chart. `view` is a chart type or REPORT_ONLY_VIEW, which shows exact amounts. */
export default function ScoreboardSummaryCard({ scoreboard, preset, view, onChangeView }) {
  const { formatMoney, formatWholeMoney } = useFormatter();
  const { showsAveragePrice, discountFormat, formatDiscount, formatAveragePrice } =
    useFigureFormatter();
  const { rows, totals, trend, request } = scoreboard;
  const { measure, dimension, includesTax, range, previousRange, sellerCode } = request;
  const { title } = MEASURES[measure];
  const hasChart = view !== REPORT_ONLY_VIEW;
  const formatAmount = hasChart ? formatWholeMoney : formatMoney;

  const formatMeasure = (key) =>
    key === 'discount' && discountFormat !== 'amount'
      ? formatDiscount(totals)
      : formatAmount(totals[key]);
  const stats = Object.keys(MEASURES)
    .filter((key) => key !== measure || (key === 'discount' && discountFormat !== 'amount'))
    .map((key) => ({ name: MEASURES[key].title, value: formatMeasure(key) }));
  if (showsAveragePrice) stats.push({ name: 'Average price', value: formatAveragePrice(totals) });

  return (
    <Card>
      <SummaryHeadline
        name={describeMeasure(measure, includesTax)}
        value={formatWholeMoney(totals.amount)}
      >
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={onChangeView}
        />
      </SummaryHeadline>
      <ChangeSummary
        scoreboard={scoreboard}
        preset={preset}
        showsDates={!hasChart || view === 'pie'}
      />
      <SellerScopeNote sellerCode={sellerCode} />
      {hasChart && (
        <ReportChart
          type={view}
          subject={view === 'area' ? title.toLowerCase() : `${title.toLowerCase()} by ${dimension}`}
          trend={trend}
          rankedRows={rows}
          totals={totals}
          range={range}
          previousRange={previousRange}
        />
      )}
      <Divider />
      <StatRow stats={stats} />
    </Card>
  );
}
