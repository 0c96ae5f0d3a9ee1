import { useState } from 'react';

import BackHeader from '../components/BackHeader';
import CollectionForm from '../components/collections/CollectionForm';
import NoOpenDebts from '../components/collections/NoOpenDebts';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import { getCollectionContext } from '../db/receiptQueries';
import { isPayable } from '../domain/paymentAllocation';
import useLocalQuery from '../hooks/useLocalQuery';
import useServices from '../hooks/useServices';

export default function CollectionScreen({ navigation, route }) {
  const { customerId, receiptId: editedReceiptId } = route.params;
  const { createId } = useServices();
  // One id per visit to this screen, so that no sequence of taps makes two receipts.
  const [receiptId] = useState(() => editedReceiptId ?? createId());
  const query = useLocalQuery(getCollectionContext, { customerId, receiptId });
  const { customer, debts, receipt } = query.data ?? {};
  const header = (
    <BackHeader title={editedReceiptId ? 'Edit receipt' : 'Collect'} subtitle={customer?.name} />
  );

  function showReceipt() {
    if (editedReceiptId) navigation.goBack();
    else navigation.replace('Receipt', { receiptId });
  }

  if (customer && debts.some(isPayable)) {
    return (
      <CollectionForm
        header={header}
        customer={customer}
        debts={debts}
        receipt={receipt}
        receiptId={receiptId}
        onSaved={showReceipt}
      />
    );
  }
  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {() => <NoOpenDebts actionLabel="Go back" onAction={navigation.goBack} />}
      </QueryContent>
    </Screen>
  );
}
