import { getCustomerAccount } from '../../db/receiptQueries';
import useFormatter from '../../hooks/useFormatter';
import useLocalQuery from '../../hooks/useLocalQuery';
import useToday from '../../hooks/useToday';
import List from '../List';
import QueryContent from '../QueryContent';
import SectionHeading from '../SectionHeading';
import AgeingCard from './AgeingCard';
import DebtCard from './DebtCard';
import NoOpenDebts from './NoOpenDebts';
import ReceiptCard from './ReceiptCard';

function buildItems({ debts, receipts }) {
  return [
    ...debts.map((debt) => ({ id: `debt ${debt.id}`, type: 'debt', debt })),
    ...(receipts.length > 0 ? [{ id: 'receipts', type: 'heading' }] : []),
    ...receipts.map((receipt) => ({ id: receipt.id, type: 'receipt', receipt })),
  ];
}

export default function CustomerDebtsTab({ customer }) {
  const today = useToday();
  const { formatMoney, formatRelativeDate } = useFormatter();
  const query = useLocalQuery(getCustomerAccount, { customerId: customer.id, today });

  function renderItem({ item: { type, debt, receipt } }) {
    if (type === 'heading') return <SectionHeading title="Receipts" />;
    if (type === 'debt') return <DebtCard customerId={customer.id} debt={debt} />;
    return <ReceiptCard receipt={receipt} title={formatRelativeDate(receipt.date, today)} />;
  }

  function renderHeader({ debts, balance }) {
    if (debts.length === 0) return <NoOpenDebts />;
    return (
      <>
        <AgeingCard debts={debts} overdue={balance.overdue} />
        <SectionHeading title="Open debts" detail={formatMoney(balance.openDebt)} />
      </>
    );
  }

  return (
    <QueryContent query={query}>
      {(account) => (
        <List
          data={buildItems(account)}
          getItemType={(item) => item.type}
          renderItem={renderItem}
          header={renderHeader(account)}
        />
      )}
    </QueryContent>
  );
}
