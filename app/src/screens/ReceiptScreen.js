import { useState } from 'react';

import BackHeader from '../components/BackHeader';
import Button from '../components/Button';
import ReceiptDetails from '../components/collections/ReceiptDetails';
import ReceiptResolutionSheet from '../components/collections/ReceiptResolutionSheet';
import ReceiptShareButtons from '../components/collections/ReceiptShareButtons';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { Messages } from '../constants/messages';
import { RecordLockedError } from '../db/outbox';
import { deleteUnsentReceipt } from '../db/receiptActions';
import { getReceipt } from '../db/receiptQueries';
import { getReceiptNumber } from '../domain/receipts';
import useDialogs from '../hooks/useDialogs';
import useGuardedAction from '../hooks/useGuardedAction';
import useLocalQuery from '../hooks/useLocalQuery';
import useSession from '../hooks/useSession';

const DELETE_CONFIRMATION = {
  title: 'Delete this receipt?',
  message: 'It has not been sent or shared. Its debts will be open again.',
  confirmLabel: 'Delete receipt',
  isDestructive: true,
};

export default function ReceiptScreen({ navigation, route }) {
  const { receiptId } = route.params;
  const { database, isManager } = useSession();
  const { requestConfirmation, showToast } = useDialogs();
  const query = useLocalQuery(getReceipt, { receiptId });
  const [pendingResolution, setPendingResolution] = useState(null);
  const receipt = query.data;
  const canEdit = Boolean(receipt?.isEditable) && !isManager;
  const openEditor = () =>
    navigation.navigate('Collection', { customerId: receipt.customerId, receiptId });

  const [deleteReceipt] = useGuardedAction(async () => {
    if (receipt.needsAuditTrail) return setPendingResolution('voided');
    if (!(await requestConfirmation(DELETE_CONFIRMATION))) return;
    try {
      await deleteUnsentReceipt(database, { receiptId });
    } catch (error) {
      if (!(error instanceof RecordLockedError)) throw error;
      showToast({ message: Messages.receiptLocked, tone: 'danger' });
      return;
    }
    navigation.goBack();
  });

  const header = (
    <BackHeader
      title={receipt ? `Receipt ${getReceiptNumber(receipt)}` : 'Receipt'}
      subtitle={receipt?.customerName}
    >
      {canEdit && receipt.isEffective && (
        <>
          <IconButton icon="create-outline" label="Edit receipt" onPress={openEditor} />
          <IconButton
            icon="trash-outline"
            label="Delete receipt"
            color="danger"
            size={22}
            onPress={deleteReceipt}
          />
        </>
      )}
    </BackHeader>
  );

  function renderFooter() {
    if (receipt?.isEffective) return <ReceiptShareButtons receipt={receipt} />;
    if (!canEdit) return null;
    return (
      <>
        <Button title="Edit and send again" icon="create-outline" onPress={openEditor} />
        <Button
          title="Handed to office"
          variant="secondary"
          onPress={() => setPendingResolution('handedToOffice')}
        />
      </>
    );
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      <QueryContent query={query}>
        {() =>
          receipt ? (
            <ScrollContent isRefreshable>
              <ReceiptDetails receipt={receipt} />
            </ScrollContent>
          ) : (
            <EmptyState
              icon="wallet-outline"
              title="This receipt is no longer here"
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          )
        }
      </QueryContent>
      {pendingResolution && receipt && (
        <ReceiptResolutionSheet
          receipt={receipt}
          resolution={pendingResolution}
          onClose={() => setPendingResolution(null)}
        />
      )}
    </Screen>
  );
}
