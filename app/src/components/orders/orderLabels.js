import Big from 'big.js';

export function formatUnitName({ unit, unitsPerPack }) {
  return unit === 'pack' ? `Pack of ${unitsPerPack}` : 'Unit';
}

/** "1 unit", "2.5 units" or "3 packs of 24". */
export function formatQuantity({ qty, unit, unitsPerPack }, { formatNumber }) {
  const quantity = `${formatNumber(qty)} ${unit}${Big(qty).eq(1) ? '' : 's'}`;
  return unit === 'pack' ? `${quantity} of ${unitsPerPack}` : quantity;
}

export function formatUnitPrice({ price, unit = 'unit' }, { formatPrice }) {
  return `${formatPrice(price)} / ${unit}`;
}

/** Returns the discount in the form in which it was entered, or null without one. */
export function formatDiscount({ discountType, discountValue }, formatter) {
  if (Big(discountValue).lte(0)) return null;
  if (discountType === 'pct') return `−${formatter.formatPercent(discountValue, 2)}`;
  if (discountType === 'units') return `${formatter.formatNumber(discountValue)} free`;
  return `−${formatter.formatMoney(discountValue)}`;
}

export function formatTaxRate(taxRate, { formatPercent }) {
  return formatPercent(Big(taxRate).times(100), 3);
}

/** The ERP's number, or until there is one the start of the order's id. */
export function getOrderNumber({ id, erpNumber }) {
  return erpNumber || id.slice(0, 8).toUpperCase();
}

export function formatCorrectionRequest(order, { formatDate }) {
  return `Please correct order ${getOrderNumber(order)} of ${formatDate(order.date, 'medium')}: `;
}

/** Returns the ERP's total when it is not the app's, else null. */
export function getDifferingErpTotal({ totalNet, totalTax, erpTotal }) {
  return erpTotal !== null && !Big(totalNet).plus(totalTax).eq(erpTotal) ? erpTotal : null;
}
