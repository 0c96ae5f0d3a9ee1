import { joinColumnNames, listColumns } from '../columns';
import { refreshCustomerSummaries } from '../customerSummaries';
import { refreshReportSummaries } from '../reportSummaries';
import { getSyncState, setSyncState } from '../syncState';
import { reconcileOutbox, requeueLostRecords } from './outboxReconciliation';
import { discardStagedDownload, getStagedDownload } from './staging';
import { TABLE_BY_WIRE_NAME } from './syncedTables';
import { removeHiddenRows } from './visibility';

/**
 * @typedef {object} DownloadChanges
 * @property {boolean} isFull Every table was replaced.
 * @property {Set<string>} changedTables SQLite table names; all of them when `isFull`.
 * The temporary table `changed_customers (customerId)` lists each customer whose own row or child
 * rows were written or deleted.
 */

async function markChangedCustomers(transaction, { table, columns, sourceSql }) {
  const columnName = table === 'customers' ? 'id' : 'customerId';
  if (!columns.some(({ name }) => name === columnName)) return;
  await transaction.run(
    `INSERT OR IGNORE INTO changed_customers SELECT ${columnName} FROM ${sourceSql}`,
  );
}

/** Building an index once is faster than updating it for every row. */
async function replaceRows(transaction, table, insertRows) {
  const indexes = await transaction.getAll(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = ? AND sql IS NOT NULL",
    [table],
  );
  for (const { name } of indexes) await transaction.execute(`DROP INDEX ${name}`);
  await transaction.run(`DELETE FROM ${table}`);
  await insertRows();
  for (const { sql } of indexes) await transaction.execute(sql);
}

async function writeStagedTable(transaction, table, { deletionCount, isFull }) {
  const columns = await listColumns(transaction, table);
  if (deletionCount > 0) {
    const keyNames = joinColumnNames(columns.filter(({ isKey }) => isKey));
    const sourceSql = `staged_deleted_${table}`;
    await transaction.run(`DELETE FROM ${table} WHERE (${keyNames}) IN ${sourceSql}`);
    await markChangedCustomers(transaction, { table, columns, sourceSql });
  }
  // In rowid order, so a later page wins. REPLACE also turns NULL into the column's default.
  await transaction.run(
    `INSERT OR REPLACE INTO ${table} SELECT * FROM staged_${table} ORDER BY rowid`,
  );
  if (isFull && table !== 'customers') return;
  await markChangedCustomers(transaction, { table, columns, sourceSql: `staged_${table}` });
}

/** Returns the names of the tables that changed. */
async function writeTables(transaction, { header, stagedCounts }, previousHistoryFrom) {
  const changedTables = new Set();
  const deleteRows = async (table, condition, parameters) => {
    const { changes } = await transaction.run(
      `DELETE FROM ${table} WHERE ${condition}`,
      parameters,
    );
    if (changes > 0) changedTables.add(table);
  };
  await transaction.execute(`
    CREATE TEMP TABLE IF NOT EXISTS changed_customers (customerId TEXT PRIMARY KEY) WITHOUT ROWID;
    DELETE FROM changed_customers;`);

  for (const [wireName, table] of Object.entries(TABLE_BY_WIRE_NAME)) {
    const counts = stagedCounts[wireName];
    if (!counts && !header.isFull) continue;
    const writeRows = () =>
      counts && writeStagedTable(transaction, table, { ...counts, isFull: header.isFull });
    await (header.isFull ? replaceRows(transaction, table, writeRows) : writeRows());
    changedTables.add(table);
  }
  if (header.visibleIds || changedTables.size > 0) {
    await removeHiddenRows(transaction, { header, changedTables, deleteRows });
  }
  if (!header.isFull && header.historyFrom !== previousHistoryFrom) {
    await transaction.run(
      'INSERT OR IGNORE INTO changed_customers SELECT customerId FROM sale_history WHERE date < ?',
      [header.historyFrom],
    );
    await deleteRows('sale_history', 'customerId IN changed_customers AND date < ?', [
      header.historyFrom,
    ]);
  }
  return changedTables;
}

const serializeScreenState = ({ company, historyFrom, catalogueVersion }) =>
  JSON.stringify([company, historyFrom, catalogueVersion]);

async function applyStagedDownload(transaction, now) {
  const staged = await getStagedDownload(transaction);
  const { isFull, user, company, historyFrom, erpImportedAt, catalogueVersion } = staged.header;
  const previousState = await getSyncState(transaction);

  const lostCount = isFull ? await requeueLostRecords(transaction, staged) : 0;
  const changedTables = await writeTables(transaction, staged, previousState.historyFrom);
  const { confirmedCount, requeuedCount } = await reconcileOutbox(transaction, staged.header);
  if (changedTables.size > 0) {
    await refreshCustomerSummaries(transaction, { isFull, changedTables });
    await refreshReportSummaries(transaction, { isFull, changedTables });
  }
  await discardStagedDownload(transaction);

  const syncState = {
    ...previousState,
    cursor: staged.cursor,
    [isFull ? 'lastFullAt' : 'lastDiffAt']: now.toISOString(),
    lastSyncAt: now.toISOString(),
    erpImportedAt: erpImportedAt ?? null,
    historyFrom,
    company,
    catalogueVersion: catalogueVersion ?? null,
  };
  await setSyncState(transaction, syncState);

  const hasChanges =
    changedTables.size + confirmedCount + requeuedCount > 0 ||
    serializeScreenState(syncState) !== serializeScreenState(previousState);
  return { user, hasChanges, requeuedCount: lostCount + requeuedCount };
}

/**
 * Applies the complete staged download and its cursor in one transaction. Returns the server's
 * `user` record and `requeuedCount`, the records that the server has lost.
 */
export async function applyDownload(database, { now }) {
  const result = await database.transaction(
    (transaction) => applyStagedDownload(transaction, now),
    { isSilent: true },
  );
  if (result.hasChanges) database.notifySubscribers();
  return result;
}
