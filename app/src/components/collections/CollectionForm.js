import { useNavigation } from '@react-navigation/native';

import { Messages } from '../../constants/messages';
import { RecordLockedError } from '../../db/outbox';
import { AllocationOutdatedError } from '../../db/receiptActions';
import { buildReceiptFields } from '../../domain/collection';
import useCollectionForm from '../../hooks/useCollectionForm';
import useDialogs from '../../hooks/useDialogs';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useGuardedAction from '../../hooks/useGuardedAction';
import useReceiptWriter from '../../hooks/useReceiptWriter';
import useServices from '../../hooks/useServices';
import RejectionBanner from '../RejectionBanner';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import CollectionFooter from './CollectionFooter';
import DebtSelectionCard from './DebtSelectionCard';
import PaymentCards from './PaymentCards';

function describeRefusal(error) {
  if (error instanceof RecordLockedError) return Messages.receiptLocked;
  if (error instanceof AllocationOutdatedError)
    return 'The debts have just changed. Check the amounts again.';
  throw error;
}

/** Creates the receipt `receiptId`, or updates it when `receipt` is its stored version. */
export default function CollectionForm({ header, customer, debts, receipt, receiptId, onSaved }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showToast } = useDialogs();
  const { createReceipt, updateReceipt } = useReceiptWriter();
  const form = useCollectionForm({ debts, receipt });
  const markSaved = useDiscardGuard(form.hasTypedInput);

  const [confirmReceipt, isSaving] = useGuardedAction(async () => {
    if (!navigation.isFocused()) return;
    const fields = buildReceiptFields(form);
    try {
      if (receipt) await updateReceipt(receipt, fields);
      else await createReceipt(customer, { ...fields, id: receiptId });
    } catch (error) {
      showToast({ message: describeRefusal(error), tone: 'danger' });
      return;
    }
    haptics.notifySuccess();
    markSaved();
    onSaved();
  });

  return (
    <Screen
      header={header}
      footer={<CollectionFooter form={form} isSaving={isSaving} onConfirm={confirmReceipt} />}
    >
      <ScrollContent>
        {receipt?.status === 'Rejected' && <RejectionBanner record={receipt} />}
        <DebtSelectionCard customerId={customer.id} debts={debts} form={form} />
        <PaymentCards form={form} />
      </ScrollContent>
    </Screen>
  );
}
