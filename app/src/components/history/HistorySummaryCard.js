import useFigureFormatter from '../../hooks/useFigureFormatter';
import useFormatter from '../../hooks/useFormatter';
import Card from '../Card';
import ReportChart from '../charts/ReportChart';
import Divider from '../Divider';
import { describeTax, formatSigned } from '../reports/reportText';
import SellerScopeNote from '../reports/SellerScopeNote';
import SummaryHeadline from '../reports/SummaryHeadline';
import StatRow from '../StatRow';
import { HISTORY_KINDS } from './historyKinds';

export default function HistorySummaryCard({ history: { totals, trend, request } }) {
  const { formatMoney, formatNumber } = useFormatter();
  const { showsAveragePrice, formatUnits, formatDiscount, formatAveragePrice } =
    useFigureFormatter();
  const { kind, includesTax, range, scope } = request;
  const { totalName, outName, backName } = HISTORY_KINDS[kind];
  const isSale = kind === 'sale';

  const stats = isSale
    ? [
        { name: 'Units', value: formatNumber(totals.qty) },
        { name: 'Promotions', value: formatMoney(totals.promotion) },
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
          name={describeTax('Sales', includesTax)}
          value={formatMoney(totals.sale)}
        />
      ) : (
        <SummaryHeadline name={totalName} value={formatSigned(totals.qty, formatUnits)} />
      )}
      <SellerScopeNote sellerCode={scope.sellerCode} />
      {trend && <ReportChart isTimeSeries type="bar" subject="sales" trend={trend} range={range} />}
      <Divider />
      <StatRow stats={stats} />
    </Card>
  );
}
