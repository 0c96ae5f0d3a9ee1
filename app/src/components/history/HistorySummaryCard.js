import useFigureFormatter from '../../hooks/useFigureFormatter';
import useFormatter from '../../hooks/useFormatter';
import Card from '../Card';
import ReportChart from '../charts/ReportChart';
import Divider from '../Divider';
import { describeTax, formatSigned } from '../reports/reportText';
import SellerScopeNote from '../reports/SellerScopeNote';
import SummaryHeadline from '../reports/SummaryHeadline';
import { describeMeasure, MEASURES } from '../scoreboard/measures';
import StatRow from '../StatRow';
import { HISTORY_KINDS } from './historyKinds';

export default function HistorySummaryCard({ history: { totals, trend, request } }) {
  const { formatMoney, formatNumber } = useFormatter();
  const { showsAveragePrice, formatUnits, formatDiscount, formatAveragePrice } =
    useFigureFormatter();
  const { kind, measure, includesTax, range, scope } = request;
  const { totalName, outName, backName } = HISTORY_KINDS[kind];
  const isSale = kind === 'sale';
  const secondMeasure = measure === 'sale' ? 'promotion' : 'sale';
  const subject = MEASURES[measure].title.toLowerCase();

  const stats = isSale
    ? [
        { name: 'Units', value: formatNumber(totals.qty) },
        { name: MEASURES[secondMeasure].title, value: formatMoney(totals[secondMeasure]) },
        { name: 'Discounts', value: formatDiscount(totals) },
      ]
    : [
        { name: outName, value: formatNumber(totals.qtyOut) },
        { name: backName, value: formatNumber(totals.qtyBack) },
        { name: describeTax('Value', includesTax), value: formatMoney(totals.sale) },
      ];
  if (showsAveragePrice) stats.push({ name: 'Average price', value: formatAveragePrice(totals) });

  return (
    <Card>
      {isSale ? (
        <SummaryHeadline
          name={describeMeasure(measure, includesTax)}
          value={formatMoney(totals[measure])}
        />
      ) : (
        <SummaryHeadline name={totalName} value={formatSigned(totals.qty, formatUnits)} />
      )}
      <SellerScopeNote sellerCode={scope.sellerCode} />
      {trend && (
        <ReportChart isTimeSeries type="bar" subject={subject} trend={trend} range={range} />
      )}
      <Divider />
      <StatRow stats={stats} />
    </Card>
  );
}
