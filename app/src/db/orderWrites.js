import { toWireLine } from '../domain/orderLines';
import { calculateOrderTotals } from '../domain/orderValidation';
import { deleteOrderDraft } from './orderDrafts';
import { removeUnsentRecord, saveRecord } from './outbox';

const kind = 'order';

/** Queues a draft as a Ready order and deletes the draft, both or neither. */
export function saveOrderDraft(database, { header, lines }) {
  const { net, tax } = calculateOrderTotals(lines);
  const record = {
    ...header,
    comment: header.comment.trim(),
    deliveryNote: header.deliveryNote.trim(),
    totalNet: net,
    totalTax: tax,
    resolution: null,
    lines: lines.map(toWireLine),
  };
  return database.transaction(async (transaction) => {
    await saveRecord(transaction, { kind, record });
    await deleteOrderDraft(transaction, { orderId: header.id });
  });
}

/** Makes a Rejected order Ready again, unchanged. */
export function requeueOrder(database, order) {
  return saveRecord(database, { kind, record: order });
}

/** Deletes an order that never left the phone; one that the server may hold is marked discarded. */
export function discardOrder(database, order) {
  return database.transaction(async (transaction) => {
    if (order.wasSent) {
      await saveRecord(transaction, { kind, record: { ...order, resolution: 'discarded' } });
    } else {
      await removeUnsentRecord(transaction, { kind, id: order.id });
    }
    await deleteOrderDraft(transaction, { orderId: order.id });
  });
}
