import { createPager } from './pager';

// Parents precede their children.
const FEED_TABLES = [
  'sellers',
  'routes',
  'families',
  'productGroups',
  'priceLists',
  'products',
  'rates',
  'customers',
  'debts',
  'invoiceLines',
  'warnings',
  'saleHistory',
  'incidents',
];

/**
 * Returns the handler of GET /changes. A cursor is `<epoch>:<version>`; one from another `epoch`,
 * which is an earlier run of the simulator, gets a snapshot.
 */
export function createChangeFeed({ erp, epoch, pageRows }) {
  const pager = createPager(pageRows);

  function readFirstPage(cursor) {
    const [cursorEpoch, cursorVersion] = cursor.split(':');
    const version = erp.store.getVersion();
    const isSnapshot = cursorEpoch !== epoch || !(Number(cursorVersion) <= version);
    const entries = [...FEED_TABLES, 'results']
      .flatMap((name) => erp.store.listEntries(name, isSnapshot ? 0 : Number(cursorVersion)))
      .filter(({ isDeleted }) => !(isSnapshot && isDeleted));
    return {
      ...pager.readFirstPage({ entries, finalCursor: `${epoch}:${version}` }),
      company: erp.company,
      catalogueVersion: erp.getCatalogueVersion() ?? '',
      snapshotTables: isSnapshot ? FEED_TABLES : [],
    };
  }

  return function readChanges(cursor) {
    const { progress, ...page } = pager.readNextPage({ cursor }) ?? readFirstPage(cursor);
    const { results = [], ...tables } = page.tables;
    return { snapshotTables: [], ...page, tables, results };
  };
}
