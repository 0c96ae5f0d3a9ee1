const DOWNLOAD_STEP_TABLES = {
  customers: [
    ...['sellers', 'routes', 'customers', 'debts', 'warnings'],
    ...['orders', 'receipts', 'remarks', 'incidents', 'visits'],
  ],
  products: ['families', 'productGroups', 'priceLists', 'products', 'rates'],
  history: ['invoiceLines', 'saleHistory'],
};

const UPLOAD_SHARE = 0.2;
// The bar is not full while the pages are still being applied.
const MAX_RUNNING_FRACTION = 0.99;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Returns the completed part, from 0 to 1, of the sync store's `progress`. */
export function calculateSyncFraction({ upload, download }) {
  const uploadShare = upload?.total ? UPLOAD_SHARE : 0;
  const uploadFraction = upload?.total ? upload.done / upload.total : 0;
  const downloadFraction = download?.total ? download.done / download.total : 0;
  const fraction = uploadShare * uploadFraction + (1 - uploadShare) * downloadFraction;
  return Math.min(fraction, MAX_RUNNING_FRACTION);
}

function countStepRows(download, tables) {
  const countStaged = ({ rowCount = 0, deletionCount = 0 } = {}) => rowCount + deletionCount;
  const total = sumValues(tables.map((table) => download.rowCounts[table] ?? 0));
  const done = sumValues(tables.map((table) => countStaged(download.stagedCounts[table])));
  return { done: Math.min(done, total), total };
}

/**
 * Returns the steps `[{ name, state, done?, total? }]` of a sync. `state` is done, active for the
 * first unfinished step, or waiting.
 */
export function listSyncSteps({ upload, download }) {
  const downloadSteps = Object.entries(DOWNLOAD_STEP_TABLES).map(([name, tables]) => {
    if (!download) return { name, isDone: false };
    const counts = countStepRows(download, tables);
    return { name, ...counts, isDone: counts.done === counts.total || !download.hasMore };
  });
  const uploadSteps = upload
    ? [{ name: 'upload', ...upload, isDone: upload.done === upload.total }]
    : [];
  const steps = [...uploadSteps, ...downloadSteps];
  const activeIndex = steps.findIndex(({ isDone }) => !isDone);
  return steps.map(({ isDone, ...step }, index) => {
    if (activeIndex === -1 || index < activeIndex) return { ...step, state: 'done' };
    return { ...step, state: index === activeIndex ? 'active' : 'waiting' };
  });
}
