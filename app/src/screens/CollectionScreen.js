import { useState } from 'react';

import BackHeader from '../components/BackHeader';
import CollectionForm from '../components/collections/CollectionForm';
import NoOpenDebts from '../components/collections/NoOpenDebts';
import EmptyState from '../components/EmptyState';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import { getCollectionContext } from '../db/receiptQueries';
import { isPayable } from '../domain/paymentAllocation';
import useEditorData from '../hooks/useEditorData';
import useLocalQuery from '../hooks/useLocalQuery';
import useServices from '../hooks/useServices';

// A reassignment removes the debts too, so an open form keeps the ones that it last had.
const isFormData = ({ customer, debts }, isOpen) =>
  customer !== null && (isOpen || debts.some(isPayable));

export default function CollectionScreen({ navigation, route }) {
  const { customerId, receiptId: editedReceiptId } = route.params;
  const { createId } = useServices();
  // One id per visit to this screen, so that no sequence of taps makes two receipts.
  const [receiptId] = useState(() => editedReceiptId ?? createId());
  const query = useLocalQuery(getCollectionContext, { customerId, receiptId });
  const formData = useEditorData(query.data, isFormData);
  const customer = (formData ?? query.data)?.customer;
  const header = (
    <BackHeader title={editedReceiptId ? 'Edit receipt' : 'Collect'} subtitle={customer?.name} />
  );

  function showReceipt() {
    if (editedReceiptId) navigation.goBack();
    else navigation.replace('Receipt', { receiptId });
  }

  if (formData) {
    return (
      <CollectionForm
        header={header}
        customer={customer}
        debts={formData.debts}
        receipt={(query.data ?? formData).receipt}
        receiptId={receiptId}
        onSaved={showReceipt}
      />
    );
  }
  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {() =>
          customer ? (
            <NoOpenDebts
              message={
                editedReceiptId &&
                'Nothing is left for this receipt to pay. Hand its money to the office.'
              }
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          ) : (
            <EmptyState
              icon="person-remove-outline"
              tone="neutral"
              title="This customer is no longer on your list"
              message="Receipts that you confirmed are kept."
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
