import {
  findIncidentLine,
  getSoldFigures,
  listOverriddenFigures,
  readIncidentForm,
} from '../../src/domain/incidentDifferences';
import { buildOrderLine } from '../support/builders';

const SOLD = { qty: '12.000', net: '108.00', discount: '12.00' };

test('a line in packs is sold in units', () => {
  const line = buildOrderLine({ qty: '2', unit: 'pack', price: '60', discountValue: '10' });
  expect(getSoldFigures(line)).toEqual(SOLD);
});

test('the amount and the discount follow a short delivery', () => {
  expect(readIncidentForm(SOLD, { qty: '9' }).differences).toEqual({
    soldQty: '12.000',
    deliveredQty: '9.000',
    amountDiff: '-27.00',
    promoDiff: '0.00',
    discountDiff: '-3.00',
  });
});

test('typed amounts replace the prorated ones', () => {
  const texts = { net: '120,00', discount: '0', missingPromotion: '7.5' };
  expect(readIncidentForm(SOLD, texts).differences).toMatchObject({
    deliveredQty: '12.000',
    amountDiff: '12.00',
    promoDiff: '-7.50',
    discountDiff: '-12.00',
  });
});

test.each([
  [{ qty: '-1' }, { qty: 'Enter zero or more.' }],
  [{ qty: '' }, { qty: 'Enter a number, such as 12 or 9.99.' }],
  [{ net: '1,234' }, { net: 'Enter a number with at most 2 decimals.' }],
  [
    { note: '  ' },
    { note: 'Nothing differs from the order. Change a figure or say what went wrong.' },
  ],
  [{ note: 'Arrived warm' }, {}],
  [{ qty: '0' }, {}],
])('%j has the errors %j', (texts, expected) => {
  expect(readIncidentForm(SOLD, texts).errors).toEqual(expected);
});

test('editing retypes only the figures that do not follow the quantity', () => {
  const incident = {
    deliveredQty: '9.000',
    amountDiff: '0.00',
    discountDiff: '-3.00',
    promoDiff: '0.00',
  };
  expect(listOverriddenFigures(SOLD, incident)).toEqual([
    ['qty', '9.000'],
    ['net', '108.00'],
  ]);
});

test('two lines of one product are told apart by the quantity sold', () => {
  const lines = [buildOrderLine(), buildOrderLine({ id: 'line-2', qty: '5.000' })];
  expect(findIncidentLine(lines, { productId: 'product-1', soldQty: '5.000' }).id).toBe('line-2');
});
