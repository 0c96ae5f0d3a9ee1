import BackHeader from '../components/BackHeader';
import InvoiceDetails from '../components/collections/InvoiceDetails';
import EmptyState from '../components/EmptyState';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import { getInvoice } from '../db/debtQueries';
import useLocalQuery from '../hooks/useLocalQuery';

export default function InvoiceScreen({ navigation, route }) {
  const { customerId, debtId } = route.params;
  const query = useLocalQuery(getInvoice, { customerId, debtId });

  return (
    <Screen
      header={
        <BackHeader
          title={query.data?.invoiceNo ?? 'Invoice'}
          subtitle={query.data?.customerName}
        />
      }
    >
      <QueryContent query={query}>
        {(invoice) =>
          invoice ? (
            <InvoiceDetails invoice={invoice} />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title="This invoice is no longer open"
              message="The ERP has settled or withdrawn it."
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
