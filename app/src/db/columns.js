import { fromScaledInteger, Scale } from '../utils/decimal';

// SQLite gives a type that contains INT integer affinity, and one that contains TEXT text affinity.
export const SCALE_BY_TYPE = {
  AMOUNT_INTEGER: Scale.amount,
  PRICE_INTEGER: Scale.price,
  QUANTITY_INTEGER: Scale.quantity,
  TAX_RATE_INTEGER: Scale.taxRate,
};

/** Returns `[{ name, type, defaultSql, isKey }]` as the migrations declared them. */
export function listColumns(database, table) {
  return database.getAll(
    'SELECT name, type, dflt_value AS defaultSql, pk > 0 AS isKey FROM pragma_table_info(?)',
    [table],
  );
}

export function joinColumnNames(columns) {
  return columns.map(({ name }) => name).join(', ');
}

/**
 * Returns SQL that converts a decimal string of at most `scale` places to its scaled integer.
 * The result is exact up to 15 significant digits.
 */
export function buildScaledSql(decimalSql, scale = Scale.amount) {
  return `CAST(round((${decimalSql}) * ${10 ** scale}) AS INTEGER)`;
}

/** Returns SQL that reads a column's stored value from the wire-shaped JSON object `objectSql`. */
export function buildFieldSql({ name, type }, objectSql) {
  const valueSql = `${objectSql} ->> '$.${name}'`;
  return type in SCALE_BY_TYPE ? buildScaledSql(valueSql, SCALE_BY_TYPE[type]) : valueSql;
}

function toWireValue(value, type) {
  if (type in SCALE_BY_TYPE) return fromScaledInteger(value, SCALE_BY_TYPE[type]);
  if (type === 'BOOLEAN_INTEGER') return value === 1;
  return type === 'JSON_TEXT' ? JSON.parse(value) : value;
}

export function toWireRow(row, columns) {
  return Object.fromEntries(columns.map(({ name, type }) => [name, toWireValue(row[name], type)]));
}

/** An OFFSET stops SQLite from flattening a subquery, which would repeat its expressions. */
export const NO_FLATTENING_SQL = 'LIMIT -1 OFFSET 0';
