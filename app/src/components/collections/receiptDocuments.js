import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { describePaymentAmounts, getReceiptNumber } from '../../domain/receipts';
import {
  renderDocument,
  renderDocumentTable,
  renderDocumentTotals,
} from '../../utils/documentLayout';
import { html } from '../../utils/html';
import { joinDetails } from '../../utils/text';
import { RESOLUTION_NAMES } from '../StatusBadge';

const AMOUNT_COLUMN = { title: 'Amount', isNumeric: true };

/** Returns `{ title, html }` of the customer's copy of a receipt. */
export function buildReceiptDocument({ receipt, companyName, formatter }) {
  const { formatDate, formatMoney, formatTime } = formatter;
  const title = `Receipt ${getReceiptNumber(receipt)}`;
  const details = [
    { name: 'Received from', value: joinDetails(receipt.customerName, receipt.customerCode) },
    {
      name: 'Date',
      value: `${formatDate(receipt.date, 'medium')}, ${formatTime(receipt.createdAt)}`,
    },
    { name: 'Received by', value: receipt.sellerName ?? receipt.sellerCode },
    { name: 'Our reference', value: receipt.erpNumber },
  ];
  const allocationTable = renderDocumentTable({
    columns: [{ title: 'Invoice' }, AMOUNT_COLUMN],
    rows: receipt.allocations.map(({ invoiceNo, amount }) => [invoiceNo, formatMoney(amount)]),
  });
  const paymentTable = renderDocumentTable({
    columns: [{ title: 'Method' }, { title: 'Reference' }, AMOUNT_COLUMN],
    rows: receipt.payments.map(({ method, reference, amount }) => [
      PAYMENT_METHODS[method].name,
      reference,
      formatMoney(amount),
    ]),
  });
  const totals = renderDocumentTotals([
    { name: 'Total received', value: formatMoney(receipt.total) },
  ]);
  const body = html`<h2>Applied to</h2>
    ${allocationTable}
    <h2>Paid by</h2>
    ${paymentTable}${totals}`;
  return { title, html: renderDocument({ companyName, title, details, body }) };
}

/** Returns `{ title, html }` of the sheet that goes to the office with the day's money. */
export function buildDaySummaryDocument({ date, sellerSummaries, companyName, formatter }) {
  const { formatDate, formatMoney } = formatter;
  const renderReceipts = (receipts) =>
    renderDocumentTable({
      columns: [{ title: 'Receipt' }, { title: 'Customer' }, { title: 'Paid by' }, AMOUNT_COLUMN],
      rows: receipts.map((receipt) => [
        joinDetails(
          getReceiptNumber(receipt),
          !receipt.isEffective && (RESOLUTION_NAMES[receipt.resolution] ?? receipt.status),
        ),
        receipt.customerName,
        joinDetails(
          describePaymentAmounts(receipt, formatter),
          ...receipt.payments.map(({ reference }) => reference),
        ),
        formatMoney(receipt.total),
      ]),
    });

  const sections = sellerSummaries.map((summary) => {
    const totals = renderDocumentTotals([
      ...summary.methods.map(({ method, amount }) => ({
        name: PAYMENT_METHODS[method].name,
        value: formatMoney(amount),
      })),
      { name: 'Collected', value: formatMoney(summary.total) },
    ]);
    const ineffectiveSection =
      summary.ineffectiveReceipts.length > 0 &&
      html`<h2>Rejected or voided, not in the total</h2>
        ${renderReceipts(summary.ineffectiveReceipts)}`;
    return html`<h2>${summary.sellerName}</h2>
      ${renderReceipts(summary.effectiveReceipts)}${totals}${ineffectiveSection}`;
  });
  const title = `Day summary ${formatDate(date, 'medium')}`;
  return { title, html: renderDocument({ companyName, title, details: [], body: sections }) };
}
