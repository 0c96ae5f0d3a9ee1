import { formatAddress } from '../../domain/contactLinks';
import { calculateLineTotals } from '../../domain/orderTotals';
import { sumDecimals } from '../../utils/decimal';
import {
  renderDocument,
  renderDocumentTable,
  renderDocumentTotals,
} from '../../utils/documentLayout';
import { html } from '../../utils/html';
import { joinDetails } from '../../utils/text';
import {
  formatDiscount,
  formatQuantity,
  formatTaxRate,
  getDifferingErpTotal,
  getOrderNumber,
} from './orderLabels';

const COLUMNS = [
  { title: 'Product' },
  ...['Quantity', 'Price', 'Discount', 'Tax', 'Net'].map((title) => ({ title, isNumeric: true })),
];

function describeStatus({ status, resolution }) {
  if (resolution) return 'Cancelled';
  return { Accepted: 'Accepted', Rejected: 'Not accepted' }[status] ?? 'Awaiting confirmation';
}

/**
 * Returns `{ title, html }` of the confirmation for the customer. The order's comment is for the
 * office and is left out. `customer` is null when it is no longer on the phone.
 */
export function renderOrderDocument({ order, customer, companyName, formatter }) {
  const { formatDate, formatMoney, formatPrice } = formatter;
  const title = `Order confirmation ${getOrderNumber(order)}`;
  const erpTotal = getDifferingErpTotal(order);
  const rows = order.lines.map((line) => [
    html`${line.productName}<br /><small
        >${joinDetails(line.productCode, line.promo, line.note)}</small
      >`,
    formatQuantity(line, formatter),
    formatPrice(line.price),
    formatDiscount(line, formatter),
    formatTaxRate(line.taxRate, formatter),
    formatMoney(calculateLineTotals(line).net),
  ]);
  const totals = [
    { name: 'Net', value: formatMoney(order.totalNet) },
    { name: 'Tax', value: formatMoney(order.totalTax) },
    { name: 'Total', value: formatMoney(sumDecimals([order.totalNet, order.totalTax])) },
    ...(erpTotal ? [{ name: 'Confirmed total', value: formatMoney(erpTotal) }] : []),
  ];
  const details = [
    { name: 'Customer', value: joinDetails(order.customerName, order.customerCode) },
    { name: 'Tax ID', value: customer?.taxId },
    { name: 'Address', value: customer && formatAddress(customer) },
    { name: 'Order date', value: formatDate(order.date, 'medium') },
    { name: 'Delivery date', value: formatDate(order.deliveryDate, 'medium') },
    { name: 'Delivery note', value: order.deliveryNote },
    { name: 'Status', value: describeStatus(order) },
  ];
  const body = html`${renderDocumentTable({ columns: COLUMNS, rows })}${renderDocumentTotals(totals)}
    <p><small>This confirmation is not an invoice.</small></p>`;
  return { title, html: renderDocument({ companyName, title, details, body }) };
}
