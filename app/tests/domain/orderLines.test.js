import {
  buildRepeatItem,
  changeLineUnit,
  createOrderLine,
  stepLineQuantity,
  toWireLine,
  typeLineField,
} from '../../src/domain/orderLines';
import { buildOrderLine, buildProduct } from '../support/builders';

const product = buildProduct({ price: '0.4000', unitsPerPack: 6 });
const line = createOrderLine({ id: 'line-1', product });

test('a pack costs the unit price times the pack size', () => {
  expect(createOrderLine({ id: 'line-1', product, unit: 'pack' }).price).toBe('2.4');
});

test('changing the unit converts the price and keeps the quantity', () => {
  expect(changeLineUnit(line, 'pack')).toMatchObject({ unit: 'pack', qty: '1', price: '2.4000' });
});

test('changing the unit back restores a pack price that does not divide evenly', () => {
  const packLine = typeLineField(changeLineUnit(line, 'pack'), 'price', '10');

  const unitLine = changeLineUnit(packLine, 'unit');

  expect([unitLine.price, changeLineUnit(unitLine, 'pack').price]).toEqual(['1.6667', '10']);
});

test('a typed number takes a decimal comma', () => {
  expect(typeLineField(line, 'price', '9,99').price).toBe('9.99');
});

test('a mistyped number is kept as text and leaves the value unchanged', () => {
  expect(typeLineField(line, 'qty', '1o')).toMatchObject({ qty: '1', typedText: { qty: '1o' } });
});

test('an emptied discount is zero', () => {
  expect(typeLineField({ ...line, discountValue: '5' }, 'discountValue', '').discountValue).toBe(
    '0',
  );
});

test('stepping replaces mistyped text', () => {
  const steppedLine = stepLineQuantity(typeLineField(line, 'qty', 'x'), 1);

  expect([steppedLine.qty, steppedLine.typedText.qty]).toEqual(['2', undefined]);
});

test('stepping a negative quantity restarts at 1', () => {
  expect(stepLineQuantity(typeLineField(line, 'qty', '-5'), 1).qty).toBe('1');
});

test('the wire line has fixed decimals and no draft fields', () => {
  const draftLine = { ...typeLineField(line, 'qty', '3'), position: 4 };

  expect(toWireLine(draftLine)).toEqual(buildOrderLine({ price: '0.4000' }));
});

test('a repeated line in packs becomes units when the pack size has changed', () => {
  const packLine = buildOrderLine({ qty: '2.000', unit: 'pack', unitsPerPack: 12 });

  expect(buildRepeatItem(packLine, product)).toEqual({ product, qty: '24', unit: 'unit' });
});
