import useFormatter from '../../hooks/useFormatter';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import ReportChart, { CHART_TYPE_OPTIONS } from '../charts/ReportChart';
import Divider from '../Divider';
import { describeTax } from '../reports/reportText';
import SummaryHeadline from '../reports/SummaryHeadline';
import SegmentedControl from '../SegmentedControl';
import StatRow from '../StatRow';

export default function ActivitySummaryCard({ activity, chartType, onChangeChartType }) {
  const { formatMoney, formatDate } = useFormatter();
  const { summary, trend, rankedRows, totals, request } = activity;
  const { grouping, includesTax, range } = request;
  const isByDate = grouping === 'date';
  const otherCounts = joinDetails(
    summary.remarkCount > 0 && formatCount(summary.remarkCount, 'remark'),
    summary.visitCount > 0 && `${formatCount(summary.visitCount, 'visit')} without a sale`,
  );

  return (
    <Card>
      <SummaryHeadline
        name={describeTax('Ordered', includesTax)}
        value={formatMoney(summary.amount)}
      >
        {summary.orderCount > 0 && (
          <SegmentedControl
            label="Chart type"
            options={CHART_TYPE_OPTIONS}
            value={chartType}
            onChange={onChangeChartType}
          />
        )}
      </SummaryHeadline>
      {summary.orderCount > 0 && (
        <ReportChart
          type={chartType}
          subject={chartType === 'area' ? 'orders' : `orders by ${grouping}`}
          isTimeSeries={isByDate}
          trend={trend}
          rankedRows={
            isByDate ? rankedRows.map((row) => ({ ...row, name: formatDate(row.id) })) : rankedRows
          }
          totals={totals}
          range={range}
        />
      )}
      <Divider />
      <StatRow
        stats={[
          { name: 'Orders', value: String(summary.orderCount) },
          { name: 'Receipts', value: String(summary.receiptCount) },
          { name: 'Collected', value: formatMoney(summary.collected), color: 'success' },
        ]}
      />
      {Boolean(otherCounts) && (
        <AppText variant="caption" color="textSecondary">
          {otherCounts}
        </AppText>
      )}
    </Card>
  );
}
