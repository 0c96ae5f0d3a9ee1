import Big from 'big.js';

import { roundDecimal, Scale } from '../utils/decimal';
import { parseDecimalInput } from '../utils/decimalInput';
import { calculateLineTotals } from './orderTotals';

const FIELD_SCALES = {
  qty: Scale.quantity,
  net: Scale.amount,
  discount: Scale.amount,
  missingPromotion: Scale.amount,
};

const addDecimals = (first, second) => roundDecimal(Big(first).plus(second));
const subtractDecimals = (first, second) => roundDecimal(Big(first).minus(second));

/** Returns the `{ qty, net, discount }` of an order line, with `qty` in units. */
export function getSoldFigures(line) {
  const { net, discount } = calculateLineTotals(line);
  const unitCount = Big(line.qty).times(line.unit === 'pack' ? line.unitsPerPack : 1);
  return { qty: roundDecimal(unitCount, Scale.quantity), net, discount };
}

/** Returns the order line fields that give an invoice line's `net`, which may be null. */
export function convertInvoiceFigures({ qty, price, net }) {
  const gross = roundDecimal(Big(qty).times(price));
  const discountValue = subtractDecimals(gross, net ?? gross);
  return { qty, price, unit: 'unit', discountType: 'amount', discountValue, taxRate: '0' };
}

/** Returns the figures of a delivery of `qty` units on the terms of `sold`. */
function prorateDelivery(sold, qty) {
  const prorate = (amount) => roundDecimal(Big(amount).times(qty).div(sold.qty));
  return {
    qty,
    net: prorate(sold.net),
    discount: prorate(sold.discount),
    missingPromotion: '0.00',
  };
}

/** Returns the line of `productId`, by `soldQty` if it has several, or an order's only line. */
export function findIncidentLine(lines, { productId, soldQty }) {
  const productLines = lines.filter((line) => line.productId === productId);
  const soldLine = productLines.find((line) => getSoldFigures(line).qty === soldQty);
  return soldLine ?? productLines[0] ?? (lines.length === 1 ? lines[0] : undefined);
}

/** Returns the `[field, value]` pairs that must be typed in the form to give a saved incident. */
export function listOverriddenFigures(sold, { deliveredQty, amountDiff, discountDiff, promoDiff }) {
  const prorated = prorateDelivery(sold, deliveredQty);
  const amounts = {
    net: addDecimals(sold.net, amountDiff),
    discount: addDecimals(sold.discount, discountDiff),
    missingPromotion: subtractDecimals(0, promoDiff),
  };
  const overrides = Object.entries(amounts).filter(([field, value]) => value !== prorated[field]);
  return [['qty', deliveredQty], ...overrides];
}

/** Returns an incident's figures. Each difference is delivered minus sold. */
function calculateDifferences(sold, delivered) {
  return {
    soldQty: sold.qty,
    deliveredQty: roundDecimal(delivered.qty, Scale.quantity),
    amountDiff: subtractDecimals(delivered.net, sold.net),
    promoDiff: subtractDecimals(0, delivered.missingPromotion),
    discountDiff: subtractDecimals(delivered.discount, sold.discount),
  };
}

export function calculateQuantityDifference({ soldQty, deliveredQty }) {
  return roundDecimal(Big(deliveredQty).minus(soldQty), Scale.quantity);
}

function parseField(text, scale) {
  const result = parseDecimalInput(text, scale);
  return result.value && Big(result.value).lt(0) ? { error: 'Enter zero or more.' } : result;
}

/**
 * Reads the incident form. `texts` holds the typed fields of FIELD_SCALES and `note`; a field that
 * is absent from it follows the delivered quantity. Returns the `delivered` figures, the field
 * `errors`, and `differences`, which is null while a figure has an error.
 */
export function readIncidentForm(sold, texts) {
  const values = {};
  const errors = {};
  for (const [field, scale] of Object.entries(FIELD_SCALES)) {
    if (texts[field] === undefined) continue;
    const { value, error } = parseField(texts[field], scale);
    if (error) errors[field] = error;
    else values[field] = value;
  }
  const delivered = { ...prorateDelivery(sold, values.qty ?? sold.qty), ...values };
  if (Object.keys(errors).length > 0) return { delivered, errors, differences: null };

  const differences = calculateDifferences(sold, delivered);
  const { amountDiff, promoDiff, discountDiff } = differences;
  const amounts = [calculateQuantityDifference(differences), amountDiff, promoDiff, discountDiff];
  if (amounts.every((amount) => Big(amount).eq(0)) && !texts.note?.trim()) {
    errors.note = 'Nothing differs from the order. Change a figure or say what went wrong.';
  }
  return { delivered, errors, differences };
}
