import { isPayable } from '../../domain/paymentAllocation';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Column from '../Column';
import DetailRow from '../DetailRow';
import DividedList from '../DividedList';
import Divider from '../Divider';
import ListRow from '../ListRow';
import ScrollContent from '../ScrollContent';
import DueDateText from './DueDateText';

export default function InvoiceDetails({ invoice }) {
  const { formatDate, formatMoney, formatNumber, formatPrice } = useFormatter();
  const isCreditNote = invoice.amount.startsWith('-');

  return (
    <ScrollContent>
      <Card>
        <Column align="flex-start">
          <AppText variant="detail" color="textSecondary">
            {isCreditNote ? 'Credit left' : 'Left to pay'}
          </AppText>
          <AppText variant="title">{formatMoney(invoice.outstanding)}</AppText>
          {isPayable(invoice) && <DueDateText dueDate={invoice.dueDate} variant="value" />}
          {invoice.outstanding === '0.00' && (
            <Badge text="Settled" icon="checkmark" tone="success" />
          )}
        </Column>
        <Divider />
        <DetailRow name="Issued" value={formatDate(invoice.issueDate, 'medium')} />
        <DetailRow name="Due" value={formatDate(invoice.dueDate, 'medium')} />
        <DetailRow name="Amount" value={formatMoney(invoice.amount)} />
        <DetailRow name={isCreditNote ? 'Used' : 'Paid'} value={formatMoney(invoice.collected)} />
      </Card>
      <Card title="Lines">
        {invoice.lines.length === 0 ? (
          <AppText variant="detail" color="textSecondary">
            The ERP sent no lines for this invoice. Ask the office for a copy.
          </AppText>
        ) : (
          <>
            <DividedList>
              {invoice.lines.map(({ id, name, qty, price, net, tax }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={`${formatNumber(qty)} × ${formatPrice(price)} · Tax ${formatMoney(tax)}`}
                  trailing={<AppText variant="bodyStrong">{formatMoney(net)}</AppText>}
                />
              ))}
            </DividedList>
            <Divider />
            <DetailRow name="Net" value={formatMoney(invoice.net)} />
            <DetailRow name="Tax" value={formatMoney(invoice.tax)} />
            <DetailRow name="Total" value={formatMoney(invoice.total)} isTotal />
          </>
        )}
      </Card>
    </ScrollContent>
  );
}
