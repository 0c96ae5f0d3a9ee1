import BackHeader from '../components/BackHeader';
import Card from '../components/Card';
import NoOpenDebts from '../components/collections/NoOpenDebts';
import OutstandingCard from '../components/collections/OutstandingCard';
import List from '../components/List';
import QueryContent from '../components/QueryContent';
import SellerFilter from '../components/reports/SellerFilter';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import StatRow from '../components/StatRow';
import { getOutstandingReport } from '../db/debtQueries';
import useFormatter from '../hooks/useFormatter';
import useLocalQuery from '../hooks/useLocalQuery';
import useSellerFilter from '../hooks/useSellerFilter';
import useSetting from '../hooks/useSetting';
import useToday from '../hooks/useToday';

const SORT_OPTIONS = [
  { value: 'largest', title: 'Largest first' },
  { value: 'oldest', title: 'Oldest first' },
];

const renderCustomer = ({ item }) => <OutstandingCard customer={item} />;

export default function OutstandingScreen() {
  const { formatMoney, formatNumber } = useFormatter();
  const [sort, setSort] = useSetting('outstandingSort', 'largest');
  const query = useLocalQuery(getOutstandingReport, {
    today: useToday(),
    sellerCode: useSellerFilter(),
    sort,
  });

  const header = (
    <>
      <BackHeader title="Outstanding">
        <SellerFilter />
      </BackHeader>
      <SegmentedControl label="Sort" options={SORT_OPTIONS} value={sort} onChange={setSort} />
    </>
  );

  function renderTotals({ openDebt, overdue, customers }) {
    const stats = [
      { name: 'Open debt', value: formatMoney(openDebt) },
      {
        name: 'Overdue',
        value: formatMoney(overdue),
        color: overdue === '0.00' ? 'text' : 'danger',
      },
      { name: 'Customers', value: formatNumber(customers.length) },
    ];
    return (
      <Card>
        <StatRow stats={stats} />
      </Card>
    );
  }

  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {(report) => (
          <List
            key={sort}
            data={report.customers}
            renderItem={renderCustomer}
            header={report.customers.length > 0 && renderTotals(report)}
            empty={
              <NoOpenDebts message="Every customer is paid up. Pull down to check for new invoices." />
            }
            isRefreshable
          />
        )}
      </QueryContent>
    </Screen>
  );
}
