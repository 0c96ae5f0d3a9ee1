import { randomUUID } from 'node:crypto';

import { addCalendarMonths, toCalendarDate } from '../../app/src/utils/dates';
import { createPager } from '../erp-simulator/pager';
import { getRecordTable, getWireTable, listUnpostedAllocations, RECORD_KINDS } from './records';
import { getCustomerSeller, getSellerScope } from './scope';

const HISTORY_MONTHS = 24;
const DOWNLOAD_TABLES = [
  ...['sellers', 'routes', 'customers', 'debts', 'warnings'],
  ...RECORD_KINDS.map(getWireTable),
  ...['families', 'productGroups', 'priceLists', 'products', 'rates'],
  ...['invoiceLines', 'saleHistory'],
];

/** The fields in which a downloaded row differs from the ERP's. */
const ROW_CONVERTERS = {
  customers: (row, store) => ({ ...row, sellerCode: getCustomerSeller(store, row) }),
  debts: (row, store) => ({ ...row, unpostedAllocations: listUnpostedAllocations(store, row) }),
  products: ({ photoVersion, ...row }) => ({
    ...row,
    photoUrl: photoVersion ? `/photos/${encodeURIComponent(row.id)}?v=${photoVersion}` : null,
  }),
  incidents(row, store) {
    const customer = store.getRow('customers', { id: row.customerId });
    return {
      ...row,
      customerCode: customer.code,
      customerName: customer.name,
      sellerCode: '',
      syncVersion: 0,
      createdAt: `${row.date}T00:00:00Z`,
      resolution: null,
      status: 'Accepted',
      rejectionReason: '',
    };
  },
};

function getVisibleIds(store, sellerCodes) {
  const isInScope = (sellerCode) => sellerCodes.includes(sellerCode);
  const customers = store
    .listRows('customers')
    .filter((customer) => isInScope(getCustomerSeller(store, customer)));
  const routes = store.listRows('routes').filter(({ sellerCode }) => isInScope(sellerCode));
  return {
    sellers: new Set(sellerCodes),
    customers: new Set(customers.map(({ id }) => id)),
    routes: new Set(routes.map(({ id }) => id)),
    priceLists: new Set(customers.map(({ priceListId }) => priceListId).filter(Boolean)),
  };
}

function isVisible(visibleIds, tableName, row) {
  if (tableName === 'sellers') return visibleIds.sellers.has(row.code);
  if (tableName === 'rates') return visibleIds.priceLists.has(row.priceListId);
  if (visibleIds[tableName]) return visibleIds[tableName].has(row.id);
  if (row.syncVersion && visibleIds.sellers.has(row.sellerCode)) return true;
  if (['orders', 'receipts', 'visits'].includes(tableName)) return false;
  return row.customerId === undefined || visibleIds.customers.has(row.customerId);
}

/** The entries that are visible now and have changed or become visible since `previous`. */
function listDownloadEntries({ store, visibleIds, previous, historyFrom }) {
  const isNeeded = (tableName, { row, version, isDeleted }) => {
    if (!isVisible(visibleIds, tableName, row)) return false;
    if (tableName === 'saleHistory' && row.date < historyFrom) return false;
    const wasVisible = previous && isVisible(previous.visibleIds, tableName, row);
    return wasVisible ? version > previous.version : !isDeleted;
  };
  return DOWNLOAD_TABLES.flatMap((tableName) => {
    const listNeeded = (storeTable) =>
      store.listEntries(storeTable).filter((entry) => isNeeded(tableName, entry));
    const convertRow = ROW_CONVERTERS[tableName] ?? ((row) => row);
    const kind = RECORD_KINDS.find((recordKind) => getWireTable(recordKind) === tableName);
    return [
      ...listNeeded(tableName).map((entry) => ({ ...entry, row: convertRow(entry.row, store) })),
      ...(kind ? listNeeded(getRecordTable(kind)) : []).map((entry) => ({ ...entry, tableName })),
    ];
  });
}

function countRows(entries) {
  const rowCounts = {};
  for (const { tableName } of entries) rowCounts[tableName] = (rowCounts[tableName] ?? 0) + 1;
  return rowCounts;
}

/** Returns the handler of GET /sync/download. A cursor is the id of a checkpoint held in memory. */
export function createDownloader({ erp, getNow, pageRows }) {
  const { store } = erp;
  const pager = createPager(pageRows);
  const checkpoints = new Map();

  function readFirstPage(user, { mode, cursor }) {
    const checkpoint = checkpoints.get(cursor);
    const previous = mode === 'diff' && checkpoint?.userId === user.id ? checkpoint : null;
    const visibleIds = getVisibleIds(store, getSellerScope(user));
    const historyFrom = addCalendarMonths(toCalendarDate(getNow()), -HISTORY_MONTHS);
    const entries = listDownloadEntries({ store, visibleIds, previous, historyFrom });
    const finalCursor = randomUUID();
    checkpoints.set(finalCursor, { userId: user.id, version: store.getVersion(), visibleIds });
    return {
      ...pager.readFirstPage({ entries, finalCursor, owner: user.id }),
      reset: mode === 'diff' && !previous,
      header: {
        isFull: !previous,
        user,
        company: erp.company,
        erpImportedAt: getNow().toISOString(),
        historyFrom,
        catalogueVersion: erp.getCatalogueVersion(),
        visibleIds: {
          customers: [...visibleIds.customers],
          routes: [...visibleIds.routes],
          priceLists: [...visibleIds.priceLists],
        },
        rowCounts: countRows(entries),
      },
    };
  }

  return function readDownloadPage(user, query) {
    const nextPage = pager.readNextPage({ cursor: query.cursor, owner: user.id });
    return nextPage ? { ...nextPage, reset: false } : readFirstPage(user, query);
  };
}
