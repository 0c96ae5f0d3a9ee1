import { RecordLockedError } from '../db/outbox';
import { findDeliveryDateError, findInvalidLineIndex } from '../domain/orderValidation';
import { getRecordCustomer } from '../domain/recordCustomer';
import useDialogs from './useDialogs';
import useFormatter from './useFormatter';
import useGuardedAction from './useGuardedAction';
import useRecordFactory from './useRecordFactory';
import useServices from './useServices';

/**
 * Returns `[saveOrder, isSaving]`. It checks the draft, asks above the credit limit, and queues the
 * order. `onInvalidLine(index)` points at a line that prevents saving.
 */
export default function useSaveOrder({ draftStore, risk, onInvalidLine }) {
  const { requestConfirmation, showToast } = useDialogs();
  const { haptics } = useServices();
  const { formatMoney } = useFormatter();
  const createRecord = useRecordFactory();
  const showError = (message) => showToast({ message, tone: 'danger' });

  function confirmOverLimit() {
    return requestConfirmation({
      title: 'Over the credit limit',
      message: `This customer is ${formatMoney(risk.margin)} over the limit. The office may hold the order.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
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
    // A new order is dated by this tap: its draft may be days old, and the confirmation below may
    // be answered after midnight, past the delivery date.
    const { date, createdAt } = createRecord(getRecordCustomer(draft.header));
    const creationFields = draft.isCopy ? {} : { date, createdAt };
    if (findDeliveryDateError(draft.header, date)) {
      showError('Choose another delivery date before saving.');
      return;
    }
    if (risk.isOverLimit && !(await confirmOverLimit())) return;

    try {
      await draft.saveOrder(creationFields);
    } catch (error) {
      if (!(error instanceof RecordLockedError)) throw error;
      showError('This order has already been sent, so it was not changed.');
      return;
    }
    haptics.notifySuccess();
    showToast({ message: 'Order saved, ready to send' });
  });
}
