import Big from 'big.js';

import { listOpenDebts } from './debtQueries';
import { removeUnsentRecord, saveRecord } from './outbox';

export class AllocationOutdatedError extends Error {
  constructor({ debtId, amount }) {
    super(`allocation of ${amount} exceeds the outstanding amount of debt ${debtId}`);
    this.name = 'AllocationOutdatedError';
  }
}

async function verifyAllocations(transaction, { id, customerId, allocations }) {
  // A reassigned customer's debts have left the phone; only the server can check them.
  if (!(await transaction.getFirst('SELECT 1 FROM customers WHERE id = ?', [customerId]))) return;
  const debts = await listOpenDebts(transaction, { customerId, excludedReceiptId: id });
  for (const allocation of allocations) {
    const outstanding = debts.find((debt) => debt.id === allocation.debtId)?.outstanding ?? 0;
    if (Big(allocation.amount).gt(outstanding)) throw new AllocationOutdatedError(allocation);
  }
}

/**
 * Saves `receipt`, and with it the optional `remark` that explains a change to the office.
 * @throws {AllocationOutdatedError} A download lowered a debt after the form was evaluated.
 */
export function saveReceipt(database, { receipt, remark }) {
  return database.transaction(async (transaction) => {
    if (!receipt.resolution) await verifyAllocations(transaction, receipt);
    await saveRecord(transaction, { kind: 'receipt', record: receipt });
    if (remark) await saveRecord(transaction, { kind: 'remark', record: remark });
  });
}

export function deleteUnsentReceipt(database, { receiptId }) {
  return removeUnsentRecord(database, { kind: 'receipt', id: receiptId });
}

export function markReceiptShared(database, { receiptId }) {
  return database.run('INSERT OR IGNORE INTO shared_receipts (receiptId) VALUES (?)', [receiptId]);
}
