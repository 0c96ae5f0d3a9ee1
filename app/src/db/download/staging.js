import { buildFieldSql, joinColumnNames, listColumns } from '../columns';
import { getSetting, setSetting } from '../settings';
import { addSearchFields, TABLE_BY_WIRE_NAME } from './syncedTables';

// JavaScript, the native bridge and SQLite each hold a copy of a statement's JSON.
const ROWS_PER_STATEMENT = 2000;

/**
 * Returns the download that is not applied yet, or null: its `header`, the `cursor` of its next
 * page, `hasMore`, and `stagedCounts`, the staged rows and deletions by wire table name.
 */
export function getStagedDownload(database) {
  return getSetting(database, 'stagedDownload');
}

export async function discardStagedDownload(transaction) {
  const tables = await transaction.getAll(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB 'staged_*'",
  );
  for (const { name } of tables) await transaction.execute(`DROP TABLE ${name}`);
  await setSetting(transaction, 'stagedDownload', null);
}

function buildSelectSql(columns) {
  const fields = columns.map((column) => buildFieldSql(column, 'value'));
  return `SELECT ${fields.join(', ')} FROM jsonb_each(?)`;
}

async function appendRows(transaction, { stagingTable, columns, rows }) {
  await transaction.execute(
    `CREATE TABLE IF NOT EXISTS ${stagingTable} (${joinColumnNames(columns)})`,
  );
  const insertSql = `INSERT INTO ${stagingTable} ${buildSelectSql(columns)}`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await transaction.run(insertSql, [
      JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT)),
    ]);
  }
}

async function stageTable(transaction, { wireName, rows, deletedKeys }) {
  const table = TABLE_BY_WIRE_NAME[wireName];
  const columns = await listColumns(transaction, table);
  await appendRows(transaction, {
    stagingTable: `staged_${table}`,
    columns,
    rows: addSearchFields(wireName, rows),
  });
  if (deletedKeys.length === 0) return;

  // Deletions are applied before rows, so a deletion must also cancel the row of an earlier page.
  const keyColumns = columns.filter(({ isKey }) => isKey);
  await transaction.run(
    `DELETE FROM staged_${table}
     WHERE (${joinColumnNames(keyColumns)}) IN (${buildSelectSql(keyColumns)})`,
    [JSON.stringify(deletedKeys)],
  );
  await appendRows(transaction, {
    stagingTable: `staged_deleted_${table}`,
    columns: keyColumns,
    rows: deletedKeys,
  });
}

/**
 * Stores one page with its cursor and returns the staged download. A page with a header starts a
 * new download. Tables that this app version does not know are ignored.
 */
export function stagePage(database, { header, cursor, hasMore, tables, deletions }) {
  const stage = async (transaction) => {
    if (header) await discardStagedDownload(transaction);
    const previous = header ? { header, stagedCounts: {} } : await getStagedDownload(transaction);
    if (!previous) throw new Error('The first page of a download has no header');

    const stagedCounts = { ...previous.stagedCounts };
    for (const wireName of Object.keys(TABLE_BY_WIRE_NAME)) {
      const rows = tables[wireName] ?? [];
      const deletedKeys = deletions?.[wireName] ?? [];
      if (rows.length + deletedKeys.length === 0) continue;
      await stageTable(transaction, { wireName, rows, deletedKeys });
      const { rowCount = 0, deletionCount = 0 } = stagedCounts[wireName] ?? {};
      stagedCounts[wireName] = {
        rowCount: rowCount + rows.length,
        deletionCount: deletionCount + deletedKeys.length,
      };
    }
    const staged = { header: previous.header, cursor, hasMore, stagedCounts };
    await setSetting(transaction, 'stagedDownload', staged);
    return staged;
  };
  return database.transaction(stage, { isSilent: true });
}
