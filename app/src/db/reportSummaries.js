/**
 * Runs inside the transaction that applies a download, after the tables are written.
 * @param {import('./connection').Database} transaction
 * @param {import('./download/applyDownload').DownloadChanges} changes
 */
export async function refreshReportSummaries(transaction, changes) {}
