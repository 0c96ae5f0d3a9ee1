import { buildFieldSql, buildScaledSql, joinColumnNames, listColumns } from './columns';
import { RECORD_KINDS } from './recordKinds';

function buildOutboxColumnSql(column, { pendingStatus }) {
  if (column.name === 'status') {
    return `CAST(CASE status WHEN 'Pending' THEN '${pendingStatus}' WHEN 'Conflict' THEN 'Rejected'
      ELSE status END AS TEXT)`;
  }
  if (['id', 'customerId', 'syncVersion', 'rejectionReason'].includes(column.name)) {
    return column.name;
  }
  // SQLite uses the table's indexes through UNION ALL only if both arms have the same affinities.
  const valueSql = `coalesce(${buildFieldSql(column, 'payload')}, ${column.defaultSql ?? 'NULL'})`;
  return `CAST(${valueSql} AS ${column.type})`;
}

/** `all_<name>` shows the outbox over the downloaded rows; `<name>` hides deleted records too. */
function buildRecordViews(kind, columns) {
  const { name, table, locksWhenSent } = RECORD_KINDS[kind];
  const outboxColumns = columns.map((column) => buildOutboxColumnSql(column, RECORD_KINDS[kind]));
  const isOpenSql = locksWhenSent ? 'resolution IS NULL' : 'NOT deleted';
  const isUnlockedSql = locksWhenSent ? "status IN ('Ready', 'Pending', 'Rejected')" : 'TRUE';
  return `
    CREATE TEMP VIEW all_${name} AS
    SELECT *,
      ${isOpenSql} AND status != 'Rejected' AS isEffective,
      ${isOpenSql} AND ${isUnlockedSql} AND NOT hasConflict AS isEditable
    FROM (
      SELECT ${joinColumnNames(columns)}, CAST(1 AS INTEGER) AS wasSent, 0 AS hasConflict
      FROM ${table} AS downloaded
      WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE kind = '${kind}' AND id = downloaded.id)
      UNION ALL
      SELECT ${outboxColumns.join(', ')}, wasSent, status = 'Conflict'
      FROM outbox WHERE kind = '${kind}'
    );
    CREATE TEMP VIEW ${name} AS SELECT * FROM all_${name} ${locksWhenSent ? '' : 'WHERE NOT deleted'};`;
}

const ITEM_AMOUNT_SQL = buildScaledSql("item.value ->> 'amount'");

const RECEIPT_ITEM_VIEWS = `
  CREATE TEMP VIEW receipt_payments AS
  SELECT receipts.id AS receiptId, item.value ->> 'method' AS method, ${ITEM_AMOUNT_SQL} AS amount,
    item.value ->> 'reference' AS reference
  FROM receipts, jsonb_each(receipts.payments) AS item;

  CREATE TEMP VIEW receipt_allocations AS
  SELECT receipts.id AS receiptId, customerId, status, isEffective,
    item.value ->> 'debtId' AS debtId, ${ITEM_AMOUNT_SQL} AS amount
  FROM receipts, jsonb_each(receipts.allocations) AS item;`;

// A receipt counts in exactly one of three places: in `paid` once the ERP lists it as posted, else
// in the outbox while it is there, else in the server's unpostedAllocations. Receipts download
// after debts, so a downloaded rejection overrides the debt's list.
const SERVER_UNPOSTED_SQL = `
  SELECT coalesce(sum(${ITEM_AMOUNT_SQL}), 0)
  FROM jsonb_each(debts.unpostedAllocations) AS item
  WHERE NOT EXISTS (
      SELECT 1 FROM outbox
      WHERE kind = 'receipt' AND id = item.value ->> 'receiptId' AND status != 'Conflict')
    AND NOT EXISTS (
      SELECT 1 FROM downloaded_receipts
      WHERE id = item.value ->> 'receiptId' AND status = 'Rejected')`;

const OUTBOX_UNPOSTED_SQL = `
  SELECT coalesce(sum(${ITEM_AMOUNT_SQL}), 0)
  FROM outbox, jsonb_each(outbox.payload, '$.allocations') AS item
  WHERE outbox.kind = 'receipt' AND outbox.customerId = debts.customerId
    AND outbox.status NOT IN ('Rejected', 'Conflict') AND outbox.payload ->> 'resolution' IS NULL
    AND item.value ->> 'debtId' = debts.id
    AND outbox.id NOT IN (SELECT value FROM json_each(debts.postedReceiptIds))`;

const DEBT_BALANCES_VIEW = `
  CREATE TEMP VIEW debt_balances AS
  SELECT *, iif(amount < 0, amount - paid, max(0, amount - paid - unposted)) AS outstanding
  FROM (
    SELECT *,
      iif(unpostedAllocations = '[]', 0, (${SERVER_UNPOSTED_SQL})) +
      iif(customerId IN (SELECT customerId FROM outbox WHERE kind = 'receipt'),
        (${OUTBOX_UNPOSTED_SQL}), 0) AS unposted
    FROM debts
  );`;

/** Creates the views for this connection. They follow the tables, so no migration repeats them. */
export async function createViews(database) {
  for (const [kind, { table }] of Object.entries(RECORD_KINDS)) {
    await database.execute(buildRecordViews(kind, await listColumns(database, table)));
  }
  await database.execute(RECEIPT_ITEM_VIEWS + DEBT_BALANCES_VIEW);
}
