import { listColumns } from './columns';
import { RECORD_KINDS } from './recordKinds';

const FIELDS_OUTSIDE_PAYLOAD = [
  'syncVersion',
  'status',
  'rejectionReason',
  'erpNumber',
  'erpTotal',
  'isInvoiced',
  'isOpen',
];

export class RecordLockedError extends Error {
  constructor({ kind, id, status }) {
    super(`${kind} ${id} with status ${status} cannot be changed`);
    this.name = 'RecordLockedError';
    this.status = status;
  }
}

/** Returns the JSON of the fields of `record` that the seller owns. */
export function serializePayload(record, columns) {
  const fields = columns
    .filter(({ name }) => !FIELDS_OUTSIDE_PAYLOAD.includes(name))
    .map(({ name }) => [name, record[name]]);
  return JSON.stringify(Object.fromEntries(fields));
}

function getRecordState(transaction, { kind, id }) {
  return transaction.getFirst(
    `SELECT syncVersion, status, isEditable, wasSent FROM all_${RECORD_KINDS[kind].name} WHERE id = ?`,
    [id],
  );
}

/**
 * Queues a wire-shaped `record` for upload and returns its new `{ syncVersion }`.
 * @throws {RecordLockedError} The stored record is no longer editable.
 */
export function saveRecord(database, { kind, record }) {
  return database.transaction(async (transaction) => {
    const { id, customerId } = record;
    const current = await getRecordState(transaction, { kind, id });
    if (current && !current.isEditable) {
      throw new RecordLockedError({ kind, id, status: current.status });
    }
    const syncVersion = (current?.syncVersion ?? 0) + 1;
    const columns = await listColumns(transaction, RECORD_KINDS[kind].table);
    const payload = serializePayload(record, columns);
    const queuedAt = transaction.clock.now().toISOString();
    await transaction.run(
      `INSERT INTO outbox (kind, id, customerId, syncVersion, wasSent, queuedAt, payload, status)
       VALUES (?, ?, ?, ?, ?, ?, ?, 'Pending')
       ON CONFLICT DO UPDATE SET syncVersion = excluded.syncVersion, payload = excluded.payload,
         queuedAt = iif(status IN ('Pending', 'Sending'), queuedAt, excluded.queuedAt),
         status = 'Pending', rejectionReason = '', isStored = 0`,
      [kind, id, customerId, syncVersion, current?.wasSent ?? 0, queuedAt, payload],
    );
    return { syncVersion };
  });
}

/**
 * Removes a record that never left the phone. An unknown `id` changes nothing.
 * @throws {RecordLockedError} The server may hold it; save it with a `resolution` or as `deleted`.
 */
export function removeUnsentRecord(database, { kind, id }) {
  return database.transaction(async (transaction) => {
    const current = await getRecordState(transaction, { kind, id });
    if (current?.wasSent) throw new RecordLockedError({ kind, id, status: current.status });
    await transaction.run('DELETE FROM outbox WHERE kind = ? AND id = ?', [kind, id]);
  });
}

/** Drops a save that the server refused to store, which reveals the server's copy if it has one. */
export async function dismissRefusedSave(database, { kind, id }) {
  await database.run(
    `DELETE FROM outbox
     WHERE kind = ? AND id = ? AND status IN ('Rejected', 'Conflict') AND NOT isStored`,
    [kind, id],
  );
}
