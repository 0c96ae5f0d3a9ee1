/**
 * Lists `{ kind, id }` of the entries to upload, oldest first. A stored entry is sent again until a
 * download confirms it. Without `includesPending`, no editable entry gets locked.
 */
export function listUploadKeys(database, { includesPending }) {
  return database.getAll(
    `SELECT kind, id FROM outbox
     WHERE status = 'Sending' OR isStored OR (status = 'Pending' AND ?) ORDER BY rowid`,
    [includesPending],
  );
}

export async function hasPendingEntries(database) {
  return (
    (await database.getFirst("SELECT 1 FROM outbox WHERE status = 'Pending' LIMIT 1")) !== null
  );
}

/**
 * Reads entries for the leading `keys`, up to `maxByteCount` but at least one, and marks them as
 * Sending in the same transaction, so that no edit falls between the read and the lock.
 * `keyCount` also counts the keys that were skipped.
 */
export function startSending(database, { keys, maxByteCount, includesPending }) {
  return database.transaction(async (transaction) => {
    const candidates = await transaction.getAll(
      `SELECT item.key AS keyIndex, outbox.rowid AS rowId, kind, outbox.id, syncVersion, isStored,
         payload, sum(octet_length(payload)) OVER (ORDER BY item.key) AS totalByteCount
       FROM json_each(?) AS item
       JOIN outbox ON kind = item.value ->> 'kind' AND outbox.id = item.value ->> 'id'
       WHERE status != 'Pending' OR ? ORDER BY item.key`,
      [JSON.stringify(keys), includesPending],
    );
    const entries = candidates.filter(
      ({ totalByteCount }, index) => index === 0 || totalByteCount <= maxByteCount,
    );
    await transaction.run(
      `UPDATE outbox SET status = 'Sending', wasSent = 1
       WHERE status = 'Pending' AND rowid IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(entries.map(({ rowId }) => rowId))],
    );
    return { entries, keyCount: candidates[entries.length]?.keyIndex ?? keys.length };
  });
}

/**
 * Applies `[{ kind, id, sentSyncVersion, syncVersion, status, rejectionReason, isStored }]`.
 * An entry that was saved again during the request has a later syncVersion and stays Pending.
 */
export async function updateSentEntries(database, updates) {
  await database.run(
    `UPDATE outbox
     SET syncVersion = item.value ->> 'syncVersion', status = item.value ->> 'status',
       rejectionReason = item.value ->> 'rejectionReason', isStored = item.value ->> 'isStored'
     FROM jsonb_each(?) AS item
     WHERE kind = item.value ->> 'kind' AND outbox.id = item.value ->> 'id'
       AND syncVersion = item.value ->> 'sentSyncVersion'`,
    [JSON.stringify(updates)],
  );
}
