import { convertInvoiceFigures } from '../domain/incidentDifferences';
import { Scale } from '../utils/decimal';
import { getRecord } from './records';
import { toDecimalFields } from './reportSql';

const MAX_CHOICE_COUNT = 50;
const INVOICE_LINE_SCALES = { qty: Scale.quantity, price: Scale.price, net: Scale.amount };

/** Returns the customer's latest orders that reached the office, and always `$orderId`. */
async function listSentOrders(database, parameters) {
  const rows = await database.getAll(
    `SELECT id, date, erpNumber, customerId, customerCode, customerName, lines,
       totalNet + totalTax AS total
     FROM orders
     WHERE customerId = $customerId AND status IN ('Sent', 'Accepted') AND resolution IS NULL
     ORDER BY id IS $orderId DESC, date DESC, createdAt DESC LIMIT ${MAX_CHOICE_COUNT}`,
    parameters,
  );
  return rows.map((row) => ({
    ...toDecimalFields(row, { total: Scale.amount }),
    lines: JSON.parse(row.lines),
  }));
}

function toOrderLine(invoiceLine) {
  const { id, productId, productName, ...figures } = invoiceLine;
  const terms = convertInvoiceFigures(toDecimalFields(figures, INVOICE_LINE_SCALES));
  return { id, productId, productName, ...terms };
}

/** Returns the customer's latest invoices as orders, each with its number as `id`. */
async function listInvoices(database, parameters) {
  const rows = await database.getAll(
    `SELECT invoiceNo AS id, customerId, customers.code AS customerCode,
       customers.name AS customerName,
       (SELECT min(issueDate) FROM debts
        WHERE customerId = line.customerId AND invoiceNo = line.invoiceNo) AS date,
       json_group_array(
         json_object('id', line.id, 'productId', productId, 'qty', qty, 'price', line.price,
           'net', net, 'productName', coalesce(nullif(description, ''), products.name, productId))
         ORDER BY length(line.id), line.id) AS lines
     FROM invoice_lines AS line
     JOIN customers ON customers.id = customerId
     LEFT JOIN products ON products.id = productId
     WHERE customerId = $customerId AND productId IS NOT NULL AND qty > 0
     GROUP BY invoiceNo
     ORDER BY invoiceNo IS $orderId DESC, date DESC, invoiceNo DESC LIMIT ${MAX_CHOICE_COUNT}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    isInvoice: true,
    lines: JSON.parse(row.lines).map(toOrderLine),
  }));
}

/**
 * Returns what the incident form starts from. `incident` is the stored record of `incidentId`.
 * `orders` are the sent orders, then the invoices, which cover orders taken outside the app. The
 * one that `orderId` or the incident names comes first.
 */
export async function getIncidentFormData(database, { customerId, orderId, incidentId }) {
  const incident = incidentId
    ? await getRecord(database, { kind: 'incident', id: incidentId })
    : null;
  const parameters = {
    $customerId: incident?.customerId ?? customerId,
    $orderId: incident?.orderId ?? orderId ?? null,
  };
  const orders = await listSentOrders(database, parameters);
  const invoices = await listInvoices(database, parameters);
  const isInvoiceNamed = invoices[0]?.id === parameters.$orderId;
  return { incident, orders: isInvoiceNamed ? [...invoices, ...orders] : [...orders, ...invoices] };
}
