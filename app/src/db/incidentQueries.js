import { Scale } from '../utils/decimal';
import { removeUnsentRecord, saveRecord } from './outbox';
import { getRecord } from './records';
import { getPageWithTotals, toDecimalFields } from './reportSql';

const SCALES = {
  soldQty: Scale.quantity,
  deliveredQty: Scale.quantity,
  amountDiff: Scale.amount,
  promoDiff: Scale.amount,
  discountDiff: Scale.amount,
};

// An incident belongs to the customer's current seller, or to its author once the customer has left.
const INCIDENTS_SQL = `
  SELECT incidents.id, customerId, date, createdAt, status, rejectionReason, resolution, orderId,
    productId, ${Object.keys(SCALES).join(', ')}, note, isOpen, isEditable, isEffective, wasSent,
    nullif(incidents.sellerCode, '') AS authorCode,
    coalesce(nullif(sellers.name, ''), nullif(incidents.sellerCode, '')) AS authorName,
    coalesce(customers.sellerCode, incidents.sellerCode) AS sellerCode,
    coalesce(customers.name, customerName) AS customerName,
    coalesce(products.name, 'Unknown item') AS productName
  FROM incidents
  LEFT JOIN customers ON customers.id = customerId
  LEFT JOIN sellers ON sellers.code = incidents.sellerCode
  LEFT JOIN products ON products.id = productId`;

const defineEffectiveSum = (column) => ({ sql: `${column} * isEffective`, scale: Scale.amount });

function toIncident({ isOpen, isEditable, wasSent, ...row }) {
  return { ...row, isOpen: isOpen === 1, isEditable: isEditable === 1, wasSent: wasSent === 1 };
}

/**
 * Lists incidents, open and newest first: those dated in `range`, those that are open with
 * `isOpenOnly`, else all. `totals` leaves out Rejected incidents.
 */
export async function listIncidents(
  database,
  { range, isOpenOnly, customerId, sellerCode, rowLimit },
) {
  const conditions = [
    'resolution IS NULL',
    range && 'date BETWEEN $from AND $to',
    isOpenOnly && 'isOpen',
    customerId && 'customerId = $customerId',
    sellerCode && 'sellerCode = $sellerCode',
  ];
  const page = await getPageWithTotals(database, {
    rowsSql: `SELECT * FROM (${INCIDENTS_SQL}) WHERE ${conditions.filter(Boolean).join(' AND ')}`,
    orderSql: 'isOpen DESC, date DESC, createdAt DESC, id',
    parameters: {
      $from: range?.from ?? null,
      $to: range?.to ?? null,
      $customerId: customerId ?? null,
      $sellerCode: sellerCode ?? null,
      $rowLimit: rowLimit,
    },
    scales: SCALES,
    extraSums: {
      amountDiff: defineEffectiveSum('amountDiff'),
      promoDiff: defineEffectiveSum('promoDiff'),
      discountDiff: defineEffectiveSum('discountDiff'),
    },
  });
  return { ...page, rows: page.rows.map(toIncident) };
}

/**
 * Returns the incident, or null. Its `order` or `invoiceNo` is set when this phone has what
 * `orderId` names. ERP ids repeat across customers.
 */
export async function getIncident(database, { incidentId, customerId }) {
  const row = await database.getFirst(
    `${INCIDENTS_SQL} WHERE incidents.id = $id AND ($customerId IS NULL OR customerId = $customerId)`,
    { $id: incidentId, $customerId: customerId ?? null },
  );
  if (!row) return null;
  const parameters = { $customerId: row.customerId, $orderId: row.orderId || null };
  const order = await database.getFirst(
    'SELECT id, date, erpNumber FROM orders WHERE customerId = $customerId AND $orderId IN (id, erpNumber)',
    parameters,
  );
  const invoice = await database.getFirst(
    'SELECT invoiceNo FROM invoice_lines WHERE customerId = $customerId AND invoiceNo = $orderId LIMIT 1',
    parameters,
  );
  return { ...toIncident(toDecimalFields(row, SCALES)), order, invoiceNo: invoice?.invoiceNo };
}

/** Removes an unsent incident. One that the server rejected is closed there as discarded. */
export function discardIncident(database, { incidentId }) {
  return database.transaction(async (transaction) => {
    const key = { kind: 'incident', id: incidentId };
    const record = await getRecord(transaction, key);
    await (record?.wasSent
      ? saveRecord(transaction, {
          kind: 'incident',
          record: { ...record, resolution: 'discarded' },
        })
      : removeUnsentRecord(transaction, key));
  });
}

/** Returns `{ incidentCount, warningCount }` of those that are open. */
export function countOpenNotices(database) {
  return database.getFirst(
    `SELECT (SELECT count(*) FROM incidents WHERE isOpen AND resolution IS NULL) AS incidentCount,
       (SELECT count(*) FROM warnings WHERE isOpen) AS warningCount`,
  );
}
