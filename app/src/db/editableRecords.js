import { removeUnsentRecord, saveRecord } from './outbox';
import { getRecord } from './records';

// Remarks and visits, the two kinds that stay editable after they are sent.

/** Deletes a remark or visit. One that the server may hold is queued as a tombstone. */
export function deleteEditableRecord(database, { kind, id, updatedAt }) {
  return database.transaction(async (transaction) => {
    const record = await getRecord(transaction, { kind, id });
    if (!record) return;
    await (record.wasSent
      ? saveRecord(transaction, { kind, record: { ...record, updatedAt, deleted: true } })
      : removeUnsentRecord(transaction, { kind, id }));
  });
}

/**
 * Applies `fields` to the record `id`, or saves `newRecord` when `id` is missing or a sync has
 * deleted it, so that the typed text survives.
 */
export function saveEditableRecord(database, { kind, id, fields, newRecord }) {
  return database.transaction(async (transaction) => {
    const current = id ? await getRecord(transaction, { kind, id }) : null;
    const record = {
      ...(current ?? newRecord),
      ...fields,
      updatedAt: newRecord.createdAt,
      deleted: false,
    };
    await saveRecord(transaction, { kind, record });
  });
}

/** Saves new `visits`. A customer has at most one visit of each outcome on a date. */
export function saveVisits(database, visits) {
  return database.transaction(async (transaction) => {
    for (const visit of visits) {
      const existing = await transaction.getFirst(
        'SELECT id FROM visits WHERE customerId = ? AND date = ? AND outcome = ? AND isEffective',
        [visit.customerId, visit.date, visit.outcome],
      );
      const fields = { reason: visit.reason };
      await saveEditableRecord(transaction, {
        kind: 'visit',
        id: existing?.id,
        fields,
        newRecord: visit,
      });
    }
  });
}
