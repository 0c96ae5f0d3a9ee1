import Big from 'big.js';
import { roundDecimal, Scale } from '../utils/decimal';
import { parseDecimalInput } from '../utils/decimalInput';

// A draft line is a wire-shaped line plus `typedText`, the text of each number field as it was
// typed. While that text is not a number, the field itself keeps its last value.
const SCALE_BY_FIELD = {
  qty: Scale.quantity,
  price: Scale.price,
  discountValue: Scale.discountValue,
};
const EMPTY_FIELD_RESULTS = {
  qty: { error: 'Enter a quantity.' },
  price: { error: 'Enter a price.' },
  discountValue: { value: '0' },
};
const DRAFT_ONLY_FIELDS = ['typedText', 'otherUnitPrice', 'position'];

/** Returns the number of units in one `unit`, which is "unit" or "pack". */
export function getUnitSize({ unit, unitsPerPack }) {
  return unit === 'pack' ? unitsPerPack : 1;
}

export function countLineUnits(line) {
  return Big(line.qty).times(getUnitSize(line)).toFixed();
}

/** Copies what the line needs from `product`, whose `price` is the customer's price of one unit. */
export function createOrderLine({ id, product, qty = '1', unit = 'unit' }) {
  const { unitsPerPack, taxRate, promo } = product;
  return {
    id,
    productId: product.id,
    productCode: product.code,
    productName: product.name,
    qty,
    unit,
    unitsPerPack,
    price: Big(product.price).times(getUnitSize({ unit, unitsPerPack })).toFixed(),
    discountType: 'pct',
    discountValue: '0',
    taxRate,
    promo,
    note: '',
  };
}

/** Returns `{ value }` or `{ error }` for the text of the number field `field`. */
export function parseLineField({ discountType }, field, text) {
  if (text.trim() === '') return EMPTY_FIELD_RESULTS[field];
  const isAmount = field === 'discountValue' && discountType === 'amount';
  return parseDecimalInput(text, isAmount ? Scale.amount : SCALE_BY_FIELD[field]);
}

function setLineField(line, { field, value, text }) {
  return { ...line, [field]: value, typedText: { ...line.typedText, [field]: text } };
}

/** Records `text` as typed into `field`, which is qty, price or discountValue. */
export function typeLineField(line, field, text) {
  const { value = line[field] } = parseLineField(line, field, text);
  const editedLine = setLineField(line, { field, value, text });
  return field === 'price' ? { ...editedLine, otherUnitPrice: undefined } : editedLine;
}

/** Keeps the number; its typed text is parsed again, because an amount has fewer decimals. */
export function changeDiscountType(line, discountType) {
  const changedLine = { ...line, discountType };
  const text = line.typedText?.discountValue;
  return text === undefined ? changedLine : typeLineField(changedLine, 'discountValue', text);
}

/** Adds `step` to the quantity; a quantity that was not positive restarts at 1. */
export function stepLineQuantity(line, step) {
  const qty = Big(line.qty).plus(step);
  return setLineField(line, { field: 'qty', value: qty.gt(0) ? qty.toFixed() : '1' });
}

/** Keeps the quantity and converts the price. Changing back restores the earlier price exactly. */
export function changeLineUnit(line, unit) {
  if (unit === line.unit) return line;
  const price = Big(line.price);
  const convertedPrice =
    unit === 'pack' ? price.times(line.unitsPerPack) : price.div(line.unitsPerPack);
  const value = line.otherUnitPrice ?? roundDecimal(convertedPrice, Scale.price);
  return { ...setLineField(line, { field: 'price', value }), unit, otherUnitPrice: line.price };
}

export function toWireLine(line) {
  const wireLine = { ...line };
  for (const field of DRAFT_ONLY_FIELDS) delete wireLine[field];
  for (const [field, scale] of Object.entries(SCALE_BY_FIELD)) {
    wireLine[field] = roundDecimal(line[field], scale);
  }
  return wireLine;
}

/** Returns `{ product, qty, unit }` to order `line` again. A changed pack size falls back to units. */
export function buildRepeatItem(line, product) {
  return line.unitsPerPack === product.unitsPerPack
    ? { product, qty: line.qty, unit: line.unit }
    : { product, qty: countLineUnits(line), unit: 'unit' };
}
