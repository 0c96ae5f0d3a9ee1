export const RECORD_KINDS = ['order', 'receipt', 'remark', 'incident', 'visit'];

export const getWireTable = (kind) => `${kind}s`;

/** Uploaded records have tables of their own, apart from the ERP's `incidents`. */
export const getRecordTable = (kind) => `uploaded:${kind}`;

export function listUnpostedAllocations(store, debt) {
  return store
    .listRows(getRecordTable('receipt'))
    .filter(({ customerId }) => customerId === debt.customerId)
    .filter(({ id, status }) => status !== 'Rejected' && !debt.postedReceiptIds.includes(id))
    .flatMap(({ id, allocations }) =>
      allocations
        .filter(({ debtId }) => debtId === debt.id)
        .map(({ amount }) => ({ receiptId: id, amount })),
    );
}

/** Stores a record. A receipt also gives its debts a new version, as their balance changes. */
export function storeRecord(store, kind, record) {
  store.upsertRow(getRecordTable(kind), record);
  for (const { debtId } of record.allocations ?? []) {
    const debt = store.getRow('debts', { customerId: record.customerId, id: debtId });
    if (debt) store.upsertRow('debts', debt);
  }
}

/** Copies the ERP's results after `sinceVersion` onto the records that they answer. */
export function applyResults(store, sinceVersion) {
  for (const { row } of store.listEntries('results', sinceVersion)) {
    const { kind, reason = '', ...fields } = row;
    const record = store.getRow(getRecordTable(kind), row);
    if (record?.syncVersion !== row.syncVersion) continue;
    storeRecord(store, kind, { ...record, ...fields, rejectionReason: reason });
  }
}
