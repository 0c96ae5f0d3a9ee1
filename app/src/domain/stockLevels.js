import Big from 'big.js';

const LOW_STOCK_UNIT_COUNT = 5;

/**
 * Returns unknown, out, low or available. With `requiredUnits`, stock is low when it does not
 * cover them; without, when only a few units are left.
 */
export function getStockLevel({ stock, requiredUnits }) {
  if (stock === null) return 'unknown';
  const units = Big(stock);
  if (units.lte(0)) return 'out';
  const isLow = requiredUnits ? units.lt(requiredUnits) : units.lte(LOW_STOCK_UNIT_COUNT);
  return isLow ? 'low' : 'available';
}

export function countWholePacks({ stock, unitsPerPack }) {
  return Big(stock).div(unitsPerPack).round(0, Big.roundDown).toFixed();
}
