import { createSortKey, normalizeSearchText } from '../../utils/searchText';
import { RECORD_KINDS } from '../recordKinds';

/** The SQLite table of each table name in a download. */
export const TABLE_BY_WIRE_NAME = {
  sellers: 'sellers',
  routes: 'routes',
  customers: 'customers',
  debts: 'debts',
  warnings: 'warnings',
  ...Object.fromEntries(Object.values(RECORD_KINDS).map(({ name, table }) => [name, table])),
  families: 'families',
  productGroups: 'product_groups',
  priceLists: 'price_lists',
  products: 'products',
  rates: 'rates',
  invoiceLines: 'invoice_lines',
  saleHistory: 'sale_history',
};

const SEARCH_FIELD_BUILDERS = {
  customers: ({ code, name, town }) => ({
    searchText: normalizeSearchText([code, name, town].join(' ')),
    nameSortKey: createSortKey(name),
    codeSortKey: createSortKey(code),
    townSortKey: createSortKey(town),
  }),
  products: ({ code, name, barcode }) => ({
    searchText: normalizeSearchText([name, code, barcode].join(' ')),
    nameSortKey: createSortKey(name),
    codeSortKey: createSortKey(code),
  }),
};

/** Adds the columns that only the phone has. */
export function addSearchFields(wireName, rows) {
  const buildFields = SEARCH_FIELD_BUILDERS[wireName];
  return buildFields ? rows.map((row) => ({ ...row, ...buildFields(row) })) : rows;
}
