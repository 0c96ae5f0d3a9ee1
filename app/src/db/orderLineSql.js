import { Scale } from '../utils/decimal';
import { buildScaledSql, NO_FLATTENING_SQL } from './columns';

const buildDecimalFieldSql = (field, scale) => buildScaledSql(`item.value ->> '${field}'`, scale);

/** Integer division that rounds half away from zero. */
const buildRoundedSql = (integerSql, divisor) =>
  `((${integerSql}) + sign(${integerSql}) * ${divisor / 2}) / ${divisor}`;

// qty * price has 7 decimals and a percentage adds 6. The gross is split at the cent, because the
// whole product would overflow 64 bits at an amount of 922,337.
const PERCENTAGE_NET_SQL = `qty * price / 100000 * (1000000 - discountValue)
  + qty * price % 100000 * (1000000 - discountValue) / 100000`;

const NET_SQL = `CASE discountType
  WHEN 'pct' THEN ${buildRoundedSql(PERCENTAGE_NET_SQL, 1e6)}
  WHEN 'units' THEN ${buildRoundedSql('(qty * 10 - discountValue) * price', 1e6)}
  ELSE ${buildRoundedSql('qty * price - discountValue * 1000', 1e5)} END`;

export const LINE_TOTAL_COLUMNS =
  'productId, date, orderId, lineIndex, customerId, sellerCode, unitCount, net, tax';

/**
 * Returns a query of the lines of the orders that `ordersSql` selects, with LINE_TOTAL_COLUMNS and
 * `productName`. `net` and `tax` equal those of domain/orderTotals.js, in integer arithmetic.
 */
export function buildLineTotalsSql(ordersSql) {
  return `
    SELECT *, ${buildRoundedSql('net * taxRate', 1e5)} AS tax
    FROM (
      SELECT *, qty * unitsPerUnit AS unitCount, ${NET_SQL} AS net
      FROM (
        SELECT source.id AS orderId, customerId, sellerCode, date, item.key AS lineIndex,
          item.value ->> 'productId' AS productId, item.value ->> 'productName' AS productName,
          iif(item.value ->> 'unit' = 'pack', item.value ->> 'unitsPerPack', 1) AS unitsPerUnit,
          item.value ->> 'discountType' AS discountType,
          ${buildDecimalFieldSql('qty', Scale.quantity)} AS qty,
          ${buildDecimalFieldSql('price', Scale.price)} AS price,
          ${buildDecimalFieldSql('discountValue', Scale.discountValue)} AS discountValue,
          ${buildDecimalFieldSql('taxRate', Scale.taxRate)} AS taxRate
        FROM (${ordersSql}) AS source, jsonb_each(source.lines) AS item ${NO_FLATTENING_SQL}
      ) ${NO_FLATTENING_SQL}
    )`;
}
