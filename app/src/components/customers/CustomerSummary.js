import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import Column from '../Column';
import Divider from '../Divider';
import StatRow from '../StatRow';
import ContactButtons from './ContactButtons';

/** The contact buttons and key figures of the customer sheet. */
export default function CustomerSummary({ customer }) {
  const { formatMoney, formatRelativeDate } = useFormatter();
  const today = useToday();
  const { openDebt, overdue, lastSaleDate } = customer;
  const stats = [
    { name: 'Open debt', value: formatMoney(openDebt) },
    { name: 'Overdue', value: formatMoney(overdue), color: overdue === '0.00' ? 'text' : 'danger' },
    { name: 'Last sale', value: lastSaleDate ? formatRelativeDate(lastSaleDate, today) : 'Never' },
  ];
  return (
    <Column gap="md">
      <ContactButtons customer={customer} />
      <Divider />
      <StatRow stats={stats} />
    </Column>
  );
}
