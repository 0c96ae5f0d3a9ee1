import Big from 'big.js';

const LOW_STOCK_UNIT_COUNT = 5;

/**
 * Returns unknown, out, low or available. Stock is low when only a few units are left, or
 * fewer than `requiredUnits`.
 */
export function getStockLevel({ stock, requiredUnits = 0 }) {
  if (stock === null) return 'unknown';
  const units = Big(stock);
  if (units.lte(0)) return 'out';
  const isLow = units.lte(LOW_STOCK_UNIT_COUNT) || units.lt(requiredUnits);
  return isLow ? 'low' : 'available';
}

export function countWholePacks({ stock, unitsPerPack }) {
  return Big(stock).div(unitsPerPack).round(0, Big.roundDown).toFixed();
}
