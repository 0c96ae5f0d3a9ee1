import { buildLineTotalsSql, LINE_TOTAL_COLUMNS } from './orderLineSql';

/**
 * Keeps `order_line_totals` equal to the lines of the downloaded orders that are not Rejected.
 * Runs inside the transaction that applies a download, after the tables are written.
 * @param {import('./connection').Database} transaction
 * @param {import('./download/applyDownload').DownloadChanges} changes
 */
export async function refreshReportSummaries(transaction, { isFull, changedTables }) {
  if (!changedTables.has('downloaded_orders')) return;
  const scopeSql = isFull ? 'TRUE' : 'customerId IN changed_customers';
  const ordersSql = `SELECT * FROM downloaded_orders WHERE status != 'Rejected' AND ${scopeSql}`;
  await transaction.run(`DELETE FROM order_line_totals WHERE ${scopeSql}`);
  await transaction.run(
    `INSERT OR REPLACE INTO order_line_totals (${LINE_TOTAL_COLUMNS})
     SELECT ${LINE_TOTAL_COLUMNS} FROM (${buildLineTotalsSql(ordersSql)}) ORDER BY 1, 2, 3`,
  );
}
