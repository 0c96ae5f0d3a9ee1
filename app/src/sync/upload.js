import { RECORD_KINDS } from '../db/recordKinds';
import { listUploadKeys, startSending, updateSentEntries } from '../db/uploadQueue';
import { resolveUploadResult } from './uploadResults';

const MAX_BATCH_RECORD_COUNT = 200;
// Well under the server's limit, so that a batch fits into the timeout on a weak signal.
const MAX_BATCH_BYTE_COUNT = 1_000_000;
const MAX_REQUEST_BYTE_COUNT = 5_000_000;

// These statuses refuse the content of a request, so one record in the batch is at fault.
const REASON_BY_REFUSAL_STATUS = {
  400: 'The server could not read this. Open it, check it and save it again.',
  413: 'This is too large to send. Shorten its notes or split it in two.',
};

const createKey = ({ kind, id }) => `${kind} ${id}`;

function buildBatch(entries) {
  const batch = {};
  for (const { kind, syncVersion, payload } of entries) {
    (batch[RECORD_KINDS[kind].name] ??= []).push({ ...JSON.parse(payload), syncVersion });
  }
  return batch;
}

function createRefusal({ kind, id }, status) {
  const rejectionReason = REASON_BY_REFUSAL_STATUS[status];
  return { kind, id, status: 'Rejected', rejectionReason, isStored: false };
}

/** Returns the results for `entries`, or null if they must be sent in smaller batches. */
async function sendBatch({ apiClient, entries, signal }) {
  // A server may drop the connection instead of answering an oversized body.
  if (entries[0].totalByteCount > MAX_REQUEST_BYTE_COUNT) return [createRefusal(entries[0], 413)];
  try {
    return (await apiClient.upload(buildBatch(entries), { signal })).results;
  } catch (error) {
    const isRefusal = error.status in REASON_BY_REFUSAL_STATUS;
    if (entries.length > 1 && (isRefusal || error.kind === 'timeout')) return null;
    if (!isRefusal) throw error;
    return entries[0].isStored ? [] : [createRefusal(entries[0], error.status)];
  }
}

/**
 * Uploads the outbox as it was at the start, in batches. A failure leaves the entries of the
 * current batch Sending, because the server may have stored them, and the later ones untouched.
 * `onProgress` receives `{ done, total, sentCounts }`; `sentCounts` has the newly stored, by kind.
 */
export async function uploadOutbox({ database, apiClient, includesPending, signal, onProgress }) {
  const queue = await listUploadKeys(database, { includesPending });
  const total = queue.length;
  const renumberedKeys = new Set();
  const sentCounts = {};
  let batchSize = MAX_BATCH_RECORD_COUNT;
  const reportProgress = () =>
    onProgress?.({ done: total - queue.length, total, sentCounts: { ...sentCounts } });

  async function storeResults(entries, results) {
    const resultByKey = new Map(results.map((result) => [createKey(result), result]));
    const updates = [];
    for (const entry of entries) {
      const key = createKey(entry);
      const result = resultByKey.get(key);
      const update =
        result && resolveUploadResult({ entry, result, canRenumber: !renumberedKeys.has(key) });
      if (!update) continue;
      updates.push(update);
      if (update.status === 'Sending') {
        renumberedKeys.add(key);
        queue.push({ kind: entry.kind, id: entry.id });
      } else if (update.isStored && !entry.isStored) {
        sentCounts[entry.kind] = (sentCounts[entry.kind] ?? 0) + 1;
      }
    }
    await updateSentEntries(database, updates);
  }

  reportProgress();
  while (queue.length > 0) {
    // A request locks its records, so a dead connection must fail before that.
    await apiClient.checkHealth({ signal });
    const { entries, keyCount } = await startSending(database, {
      keys: queue.slice(0, batchSize),
      maxByteCount: MAX_BATCH_BYTE_COUNT,
      includesPending,
    });
    const results = entries.length > 0 ? await sendBatch({ apiClient, entries, signal }) : [];
    if (results) {
      queue.splice(0, keyCount);
      await storeResults(entries, results);
      reportProgress();
    } else {
      batchSize = Math.ceil(entries.length / 2);
    }
  }
}
