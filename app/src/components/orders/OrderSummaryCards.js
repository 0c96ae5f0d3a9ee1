import Big from 'big.js';
import { useMemo } from 'react';
import { calculateLineTotals, sumLineTotals } from '../../domain/orderTotals';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import Divider from '../Divider';
import { getDifferingErpTotal } from './orderLabels';

function NoteCard({ title, text }) {
  if (!text) return null;
  return (
    <Card title={title} gap="xs">
      <AppText selectable variant="detail">
        {text}
      </AppText>
    </Card>
  );
}

/** The totals and notes of a saved order. */
export default function OrderSummaryCards({ order }) {
  const { formatMoney } = useFormatter();
  const totals = useMemo(() => sumLineTotals(order.lines.map(calculateLineTotals)), [order.lines]);
  const erpTotal = getDifferingErpTotal(order);

  return (
    <>
      <Card gap="xs">
        {Big(totals.discount).gt(0) && (
          <DetailRow
            name="Discounts given"
            value={formatMoney(totals.discount)}
            color="promotion"
          />
        )}
        <DetailRow name="Net" value={formatMoney(totals.net)} />
        <DetailRow name="Tax" value={formatMoney(totals.tax)} />
        <Divider />
        <DetailRow name="Total" value={formatMoney(totals.total)} isTotal />
        {erpTotal && (
          <DetailRow name="ERP total" value={formatMoney(erpTotal)} color="warning" isTotal />
        )}
      </Card>
      <NoteCard title="Comment" text={order.comment} />
      <NoteCard title="Delivery note" text={order.deliveryNote} />
    </>
  );
}
