import { buildUser } from './builders';

/** A Monday, at 10:00 local time. */
export const TEST_NOW = new Date(2027, 0, 11, 10);

/** Returns every id that `tables` define or refer to, added to `storedIds`. */
export function listVisibleIds(tables, storedIds) {
  const rows = Object.values(tables).flat();
  const listIds = (table, referenceField) => {
    const ids = [
      ...(storedIds?.[table] ?? []),
      ...(tables[table] ?? []).map((row) => row.id),
      ...rows.map((row) => row[referenceField]),
    ];
    return [...new Set(ids.filter(Boolean))];
  };
  return {
    customers: listIds('customers', 'customerId'),
    routes: listIds('routes', 'routeId'),
    priceLists: listIds('priceLists', 'priceListId'),
  };
}

/** Builds the only page of a full download. `header: null` builds a continuation page. */
export function buildDownloadPage({ tables = {}, header = {}, ...fields } = {}) {
  const rowCounts = Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [name, rows.length]),
  );
  const rowCount = Object.values(tables).flat().length;
  return {
    cursor: 'cursor-1',
    hasMore: false,
    reset: false,
    progress: { done: rowCount, total: rowCount },
    tables,
    ...(header && {
      header: {
        isFull: true,
        user: buildUser(),
        company: { name: 'Atlantic Provisions', currency: 'EUR' },
        erpImportedAt: TEST_NOW.toISOString(),
        historyFrom: '2025-01-11',
        catalogueVersion: null,
        visibleIds: listVisibleIds(tables),
        rowCounts,
        ...header,
      },
    }),
    ...fields,
  };
}
