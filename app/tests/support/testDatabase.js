import { applyDownload } from '../../src/db/download/applyDownload';
import { stagePage } from '../../src/db/download/staging';
import { openUserDatabase } from '../../src/db/openUserDatabase';
import { getSetting } from '../../src/db/settings';
import { buildDownloadPage, listVisibleIds, TEST_NOW } from './downloadPages';
import { openNodeDatabase } from './openNodeDatabase';

/** Returns an empty, migrated in-memory database. */
export function createTestDatabase() {
  return openUserDatabase({
    openDatabase: () => openNodeDatabase(),
    apiBaseUrl: 'https://routebook.test',
    userId: 'user-1',
    clock: { now: () => TEST_NOW },
  });
}

/**
 * Writes wire-shaped `tables` as a download would. The first call is a full download; later calls
 * add to it. `header` overrides fields such as `user`, `historyFrom` and `isFull`.
 */
export async function seedDatabase(database, tables, { deletions, header, now = TEST_NOW } = {}) {
  const storedIds = await getSetting(database, 'visibleIds');
  const page = buildDownloadPage({
    tables,
    deletions,
    header: { isFull: !storedIds, visibleIds: listVisibleIds(tables, storedIds), ...header },
  });
  await stagePage(database, page);
  await applyDownload(database, { now });
  return database;
}
