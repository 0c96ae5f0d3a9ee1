import { RecordLockedError } from '../db/outbox';
import { findDeliveryDateError, findInvalidLineIndex } from '../domain/orderValidation';
import useDialogs from './useDialogs';
import useFormatter from './useFormatter';
import useGuardedAction from './useGuardedAction';
import useRecordFactory from './useRecordFactory';
import useServices from './useServices';
import useToday from './useToday';

/**
 * Returns `[saveOrder, isSaving]`. It checks the draft, asks above the credit limit, and queues the
 * order. `onInvalidLine(index)` points at a line that prevents saving.
 */
export default function useSaveOrder({ draftStore, risk, onInvalidLine }) {
  const { requestConfirmation, showToast } = useDialogs();
  const { haptics } = useServices();
  const { formatMoney } = useFormatter();
  const createRecord = useRecordFactory();
  const today = useToday();
  const showError = (message) => showToast({ message, tone: 'danger' });

  function confirmOverLimit() {
    return requestConfirmation({
      title: 'Over the credit limit',
      message: `This customer is ${formatMoney(risk.margin)} over the limit. The office may hold the order.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  // A new order is taken when it is saved, which may be days after its draft was started.
  function getCreationFields({ header, isCopy }) {
    if (isCopy) return {};
    const { date, createdAt } = createRecord({ id: header.customerId });
    return { date, createdAt };
  }

  return useGuardedAction(async () => {
    const draft = draftStore.getState();
    if (draft.isClosed) return;
    const invalidLineIndex = findInvalidLineIndex(draft.lines);
    if (invalidLineIndex !== -1) {
      onInvalidLine(invalidLineIndex);
      showError(`Correct ${draft.lines[invalidLineIndex].productName} before saving.`);
      return;
    }
    if (findDeliveryDateError(draft.header, today)) {
      showError('Choose another delivery date before saving.');
      return;
    }
    if (risk.isOverLimit && !(await confirmOverLimit())) return;

    try {
      await draft.saveOrder(getCreationFields(draft));
    } catch (error) {
      if (!(error instanceof RecordLockedError)) throw error;
      showError('This order has already been sent, so it was not changed.');
      return;
    }
    haptics.notifySuccess();
    showToast({ message: 'Order saved, ready to send' });
  });
}
