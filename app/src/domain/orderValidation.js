import Big from 'big.js';
import { fromScaledInteger, toScaledInteger } from '../utils/decimal';
import { parseLineField } from './orderLines';
import { calculateExactDiscount, calculateLineTotals } from './orderTotals';

// With this limit, a full order fits the server's amount column and a safe integer.
const MAX_LINE_GROSS = '499999999.99';

function findLineErrors(line) {
  const errors = {};
  if (Big(line.qty).lte(0)) errors.qty = 'The quantity must be more than zero.';
  if (Big(line.price).lt(0)) errors.price = 'The price cannot be negative.';
  if (Big(line.discountValue).lt(0)) errors.discountValue = 'The discount cannot be negative.';
  for (const [field, text] of Object.entries(line.typedText ?? {})) {
    const error = text !== undefined && parseLineField(line, field, text).error;
    if (error) errors[field] = error;
  }
  if (Object.keys(errors).length > 0) return errors;

  const gross = Big(line.qty).times(line.price);
  if (gross.gt(MAX_LINE_GROSS)) return { qty: 'The amount of this line is too large.' };
  if (calculateExactDiscount(line).gt(gross)) {
    return { discountValue: 'The discount cannot be more than the line.' };
  }
  return {};
}

// Lines are immutable, so an edit evaluates one line and reuses the rest.
const evaluationsByLine = new WeakMap();

/** Returns `{ errors, totals }`: a message for each invalid field, and null totals if there is any. */
export function evaluateLine(line) {
  if (!evaluationsByLine.has(line)) {
    const errors = findLineErrors(line);
    const totals = Object.keys(errors).length === 0 ? calculateLineTotals(line) : null;
    evaluationsByLine.set(line, {
      errors,
      totals,
      scaledNet: toScaledInteger(totals?.net ?? 0),
      scaledTax: toScaledInteger(totals?.tax ?? 0),
    });
  }
  return evaluationsByLine.get(line);
}

/** Returns `{ net, tax, total }` of the valid lines. */
export function calculateOrderTotals(lines) {
  let net = 0;
  let tax = 0;
  for (const line of lines) {
    const { scaledNet, scaledTax } = evaluateLine(line);
    net += scaledNet;
    tax += scaledTax;
  }
  return {
    net: fromScaledInteger(net),
    tax: fromScaledInteger(tax),
    total: fromScaledInteger(net + tax),
  };
}

/** Returns the index of the first line with an error, or -1. */
export function findInvalidLineIndex(lines) {
  return lines.findIndex((line) => evaluateLine(line).totals === null);
}

/** Returns the message for an invalid delivery date, or null. */
export function findDeliveryDateError({ date, deliveryDate }, today) {
  if (deliveryDate < today) return 'The delivery date is in the past.';
  return deliveryDate < date ? 'The delivery date is before the order date.' : null;
}
