import useFormatter from '../../hooks/useFormatter';
import useInstantPhrase from '../../hooks/useInstantPhrase';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import StatRow from '../StatRow';

/** What the phone holds, and how fresh the ERP's data was at the last sync. */
export default function LocalDataCard({ overview, status }) {
  const { formatNumber } = useFormatter();
  const formatTime = useInstantPhrase();
  const refreshText = status.erpImportedAt
    ? `Office data last refreshed ${formatTime(status.erpImportedAt)}`
    : 'The office has not loaded any data yet';
  return (
    <Card title="On this phone">
      <StatRow
        stats={[
          { name: 'Customers', value: formatNumber(overview.customerCount) },
          { name: 'Products', value: formatNumber(overview.productCount) },
          { name: 'Debts', value: formatNumber(overview.debtCount) },
        ]}
      />
      {status.isErpStale || !status.erpImportedAt ? (
        <Banner icon="time-outline" message={refreshText} />
      ) : (
        <AppText variant="detail" color="textSecondary">
          {refreshText}
        </AppText>
      )}
    </Card>
  );
}
