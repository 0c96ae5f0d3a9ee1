import { getSetting, setSetting } from './settings';

const INITIAL_SYNC_STATE = {
  cursor: null,
  lastFullAt: null,
  lastDiffAt: null,
  lastSyncAt: null,
  erpImportedAt: null,
  historyFrom: null,
  company: null,
  catalogueVersion: null,
};

/** Returns the state of the last applied download; every field is null before the first. */
export function getSyncState(database) {
  return getSetting(database, 'syncState', INITIAL_SYNC_STATE);
}

export function setSyncState(database, syncState) {
  return setSetting(database, 'syncState', syncState);
}
