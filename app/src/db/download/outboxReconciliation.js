import { buildScaledSql, listColumns, toWireRow } from '../columns';
import { serializePayload } from '../outbox';
import { RECORD_KINDS } from '../recordKinds';
import { listSellerCodes } from './visibility';

/**
 * Queues the downloaded records that a staged full download lacks or holds at a lower syncVersion,
 * which happens after a restore of the server's database. Returns how many need sending again.
 */
export async function requeueLostRecords(transaction, { header: { user }, stagedCounts }) {
  if (user.role !== 'seller') return 0;
  const queuedAt = transaction.clock.now().toISOString();
  let requeuedCount = 0;
  for (const [kind, { name, table, locksWhenSent }] of Object.entries(RECORD_KINDS)) {
    const stagedVersionsSql = stagedCounts[name]
      ? `SELECT id, max(syncVersion) AS syncVersion FROM staged_${table} GROUP BY id`
      : 'SELECT NULL AS id, NULL AS syncVersion';
    const lostRows = await transaction.getAll(
      `SELECT downloaded.* FROM ${table} AS downloaded
       LEFT JOIN (${stagedVersionsSql}) AS staged ON staged.id = +downloaded.id
       WHERE iif(downloaded.sellerCode = $sellerCode,
           staged.id IS NULL OR staged.syncVersion < downloaded.syncVersion,
           $isShared AND staged.syncVersion < downloaded.syncVersion)
         AND downloaded.id NOT IN (SELECT id FROM outbox WHERE kind = $kind)`,
      // Only a kind that stays editable can hold this seller's edit of another seller's record.
      { $sellerCode: user.sellerCode, $isShared: !locksWhenSent, $kind: kind },
    );
    const columns = await listColumns(transaction, table);
    for (const row of lostRows) {
      const payload = serializePayload(toWireRow(row, columns), columns);
      // The ERP may have booked the record, so it starts locked.
      await transaction.run(
        `INSERT INTO outbox (kind, id, customerId, syncVersion, queuedAt, payload, status, wasSent)
         VALUES (?, ?, ?, ?, ?, ?, 'Sending', 1)`,
        [kind, row.id, row.customerId, row.syncVersion, queuedAt, payload],
      );
    }
    requeuedCount += lostRows.length;
  }
  return requeuedCount;
}

// The debt pages of a download can predate the upload that its receipt page already contains.
// Until every debt lists the receipt, only its outbox entry reduces the outstanding amount.
const HAS_UNLISTED_ALLOCATION_SQL = `
  outbox.status != 'Rejected' AND outbox.syncVersion = downloaded.syncVersion AND EXISTS (
    SELECT 1 FROM jsonb_each(outbox.payload, '$.allocations') AS allocation
    JOIN debts ON debts.customerId = outbox.customerId AND debts.id = allocation.value ->> 'debtId'
    WHERE outbox.id NOT IN (SELECT value FROM json_each(debts.postedReceiptIds))
      AND NOT EXISTS (
        SELECT 1 FROM jsonb_each(debts.unpostedAllocations) AS unposted
        WHERE unposted.value ->> 'receiptId' = outbox.id
          AND ${buildScaledSql("unposted.value ->> 'amount'")} =
            ${buildScaledSql("allocation.value ->> 'amount'")}))`;

async function removeConfirmedEntries(transaction, { kind, user }) {
  const { table } = RECORD_KINDS[kind];
  // Without an answer, only syncVersion 1 is certainly this phone's: another device can create the
  // same later version with other content. Those entries wait for the answer to their next upload.
  const confirmed = await transaction.run(
    `UPDATE outbox
     SET status = downloaded.status, rejectionReason = downloaded.rejectionReason, isStored = 1
     FROM ${table} AS downloaded
     WHERE outbox.kind = ? AND downloaded.id = outbox.id
       AND downloaded.syncVersion >= outbox.syncVersion
       AND (outbox.isStored OR (outbox.status = 'Sending' AND outbox.syncVersion = 1))`,
    [kind],
  );
  await transaction.run(
    `DELETE FROM outbox WHERE kind = ? AND isStored AND EXISTS (
       SELECT 1 FROM ${table} AS downloaded
       WHERE downloaded.id = outbox.id AND downloaded.syncVersion >= outbox.syncVersion
         ${kind === 'receipt' ? `AND NOT (${HAS_UNLISTED_ALLOCATION_SQL})` : ''})`,
    [kind],
  );
  // No download will ever contain a stored record that has left the user's scope.
  const outOfScope = await transaction.run(
    `DELETE FROM outbox WHERE kind = ? AND isStored
       AND payload ->> 'sellerCode' NOT IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM ${table} AS downloaded WHERE downloaded.id = outbox.id)`,
    [kind, JSON.stringify(listSellerCodes(user))],
  );
  return confirmed.changes + outOfScope.changes;
}

/** A deletion conflicts with the same deletion from another phone, but leaves nothing to decide. */
async function removeRepeatedDeletions(transaction, { kind }) {
  const { table, locksWhenSent } = RECORD_KINDS[kind];
  if (locksWhenSent) return 0;
  const { changes } = await transaction.run(
    `DELETE FROM outbox WHERE kind = ? AND status = 'Conflict' AND payload ->> 'deleted'
       AND EXISTS (SELECT 1 FROM ${table} WHERE id = outbox.id AND deleted)`,
    [kind],
  );
  return changes;
}

async function requeueEntries(transaction, { kind, isFull }) {
  const { table, locksWhenSent } = RECORD_KINDS[kind];
  const buildExistsSql = (condition) =>
    `EXISTS (SELECT 1 FROM ${table} AS downloaded WHERE downloaded.id = outbox.id AND ${condition})`;
  const isLostSql = `status IN ('Sent', 'Accepted')
    AND NOT ${buildExistsSql('downloaded.syncVersion >= outbox.syncVersion')}`;
  // A restored server refuses a correction until the ERP's rejection of the earlier version returns.
  const isAcceptableNowSql = `status = 'Conflict' AND ${buildExistsSql(
    `downloaded.syncVersion < outbox.syncVersion
     AND downloaded.status = 'Rejected' AND downloaded.resolution IS NULL`,
  )}`;
  const { changes } = await transaction.run(
    `UPDATE outbox SET status = 'Sending', rejectionReason = '', isStored = 0
     WHERE kind = ?
       AND ((${isFull ? isLostSql : 'FALSE'}) OR (${locksWhenSent ? isAcceptableNowSql : 'FALSE'}))`,
    [kind],
  );
  return changes;
}

/** Compares the outbox with the tables that a download has just written. */
export async function reconcileOutbox(transaction, { isFull, user }) {
  let confirmedCount = 0;
  let requeuedCount = 0;
  for (const { kind } of await transaction.getAll('SELECT DISTINCT kind FROM outbox')) {
    confirmedCount += await removeConfirmedEntries(transaction, { kind, user });
    confirmedCount += await removeRepeatedDeletions(transaction, { kind });
    requeuedCount += await requeueEntries(transaction, { kind, isFull });
  }
  return { confirmedCount, requeuedCount };
}
