import { countWholePacks, getStockLevel } from '../../src/domain/stockLevels';

test.each([
  [null, undefined, 'unknown'],
  ['0.000', undefined, 'out'],
  ['-3.000', '1', 'out'],
  ['5.000', undefined, 'low'],
  ['6.000', undefined, 'available'],
  ['23.000', '24', 'low'],
  ['24.000', '24', 'available'],
])('a stock of %s with %s units required is %s', (stock, requiredUnits, expected) => {
  expect(getStockLevel({ stock, requiredUnits })).toBe(expected);
});

test('a broken pack is not counted', () => {
  expect(countWholePacks({ stock: '47.000', unitsPerPack: 24 })).toBe('1');
});
