import { fromScaledInteger } from '../utils/decimal';
import { RECORD_KINDS } from './recordKinds';

const PENDING_STATUSES = ['Ready', 'Pending', 'Sending'];

const DETAIL_SQL_BY_KIND = {
  order: "totalNet + totalTax AS amount, '' AS text, resolution, 0 AS deleted",
  receipt: "total AS amount, '' AS text, resolution, 0 AS deleted",
  remark: 'NULL AS amount, text, NULL AS resolution, deleted',
  incident: 'NULL AS amount, note AS text, resolution, 0 AS deleted',
  visit: 'NULL AS amount, reason AS text, NULL AS resolution, deleted',
};

// Everything in the outbox, and the seller's records that are Rejected or dated $today.
const RECORDS_SQL = Object.entries(RECORD_KINDS)
  .map(
    ([kind, { name, table }]) => `
    SELECT '${kind}' AS kind, id, customerId, customerName, date, createdAt, status,
      rejectionReason, hasConflict, ${DETAIL_SQL_BY_KIND[kind]}
    FROM all_${name}
    WHERE id IN (
      SELECT id FROM outbox WHERE kind = '${kind}'
      UNION SELECT id FROM ${table} WHERE status = 'Rejected' AND sellerCode = $sellerCode
      UNION SELECT id FROM ${table} WHERE date = $today AND sellerCode = $sellerCode)`,
  )
  .join(' UNION ALL ');

async function listRecords(database, { sellerCode, today = null }) {
  const rows = await database.getAll(
    `SELECT records.*, outbox.isStored = 0 AS isUnstored,
       coalesce(outbox.queuedAt, records.createdAt) AS savedAt
     FROM (${RECORDS_SQL}) AS records LEFT JOIN outbox USING (kind, id)
     ORDER BY savedAt DESC, records.createdAt DESC, id`,
    // The ERP's own incidents and managers both have an empty sellerCode.
    { $sellerCode: sellerCode || null, $today: today },
  );
  return rows.map(({ amount, hasConflict, isUnstored, deleted, ...row }) => {
    const isRejected = row.status === 'Rejected';
    const isRefused = isRejected && isUnstored === 1;
    return {
      ...row,
      amount: fromScaledInteger(amount),
      deleted: deleted === 1,
      hasConflict: hasConflict === 1,
      isRefused,
      isPending: PENDING_STATUSES.includes(row.status),
      needsAttention:
        hasConflict === 1 || (isRejected && !row.resolution && (isRefused || deleted === 0)),
    };
  });
}

/** Returns `{ pendingCount, attentionCount, oldestPendingAt }`. */
export async function getUploadSummary(database, { sellerCode }) {
  const records = await listRecords(database, { sellerCode });
  const pendingRecords = records.filter(({ isPending }) => isPending);
  return {
    pendingCount: pendingRecords.length,
    attentionCount: records.filter(({ needsAttention }) => needsAttention).length,
    oldestPendingAt: pendingRecords[pendingRecords.length - 1]?.savedAt ?? null,
  };
}

/** Returns what the Sync screen lists, newest first, and the row counts on the phone. */
export async function getSyncOverview(database, { sellerCode, today }) {
  const records = await listRecords(database, { sellerCode, today });
  const counts = await database.getFirst(
    `SELECT (SELECT count(*) FROM customers) AS customerCount,
       (SELECT count(*) FROM products) AS productCount, (SELECT count(*) FROM debts) AS debtCount`,
  );
  return {
    ...counts,
    attentionRecords: records.filter(({ needsAttention }) => needsAttention),
    pendingRecords: records.filter(({ isPending }) => isPending),
    uploadedRecords: records.filter(
      (record) =>
        record.date === today && !record.isPending && !record.needsAttention && !record.deleted,
    ),
  };
}
