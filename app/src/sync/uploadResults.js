import { RECORD_KINDS } from '../db/recordKinds';

const CONFLICT_REASON = 'The office already has a different version of this.';

/**
 * Returns the outbox update for the server's `result` on `entry`, or null to leave the entry as it
 * is. An update with status Sending must be uploaded again.
 */
export function resolveUploadResult({ entry, result, canRenumber }) {
  const { kind, id, syncVersion } = entry;
  const { status, rejectionReason, isStored, serverSyncVersion } = result;
  const update = { kind, id, sentSyncVersion: syncVersion, syncVersion, status, isStored };
  if (status !== 'Conflict') return { ...update, rejectionReason };

  // The server stored this save and has a later one since; the next download brings that.
  if (entry.isStored && serverSyncVersion > syncVersion) return null;

  // For remarks and visits the last upload wins.
  if (canRenumber && !RECORD_KINDS[kind].locksWhenSent && serverSyncVersion >= syncVersion) {
    return {
      ...update,
      status: 'Sending',
      rejectionReason: '',
      syncVersion: serverSyncVersion + 1,
    };
  }
  return { ...update, rejectionReason: rejectionReason || CONFLICT_REASON };
}
