const CUSTOMER_CHILD_KEY = ['customerId', 'id'];
const KEY_FIELDS = {
  sellers: ['code'],
  rates: ['priceListId', 'productId'],
  debts: CUSTOMER_CHILD_KEY,
  invoiceLines: CUSTOMER_CHILD_KEY,
  warnings: CUSTOMER_CHILD_KEY,
  saleHistory: CUSTOMER_CHILD_KEY,
  incidents: CUSTOMER_CHILD_KEY,
  results: ['kind', 'id'],
};

const getKeyFields = (tableName) => KEY_FIELDS[tableName] ?? ['id'];

export function getRowKey(tableName, row) {
  return Object.fromEntries(getKeyFields(tableName).map((field) => [field, row[field]]));
}

function serializeKey(tableName, key) {
  return getKeyFields(tableName)
    .map((field) => key[field])
    .join('\u0000');
}

/** In-memory tables in which every write gets the next version. Rows are never mutated. */
export function createVersionedStore(initialTables, onChange = () => {}) {
  const tables = new Map();
  const tableVersions = new Map();
  let version = 1;

  function getTable(tableName) {
    if (!tables.has(tableName)) tables.set(tableName, new Map());
    return tables.get(tableName);
  }

  function putEntry(tableName, row, isDeleted) {
    const entry = { tableName, row, version, isDeleted };
    // The entry itself is the key of a row without an id, which the feed allows for history.
    const hasKey = getKeyFields(tableName).every((field) => row[field] !== undefined);
    getTable(tableName).set(hasKey ? serializeKey(tableName, row) : entry, entry);
    tableVersions.set(tableName, version);
  }

  function writeEntry(tableName, row, isDeleted) {
    version += 1;
    putEntry(tableName, row, isDeleted);
    onChange();
  }

  function getRow(tableName, key) {
    const entry = getTable(tableName).get(serializeKey(tableName, key));
    return entry && !entry.isDeleted ? entry.row : null;
  }

  function requireRow(tableName, key) {
    const row = getRow(tableName, key);
    if (!row) throw new Error(`Table ${tableName} has no row with key ${JSON.stringify(key)}.`);
    return row;
  }

  /** Entries `{ tableName, row, version, isDeleted }` written after `sinceVersion`. */
  function listEntries(tableName, sinceVersion = 0) {
    if ((tableVersions.get(tableName) ?? 0) <= sinceVersion) return [];
    return [...getTable(tableName).values()].filter((entry) => entry.version > sinceVersion);
  }

  for (const [tableName, rows] of Object.entries(initialTables)) {
    for (const row of rows) putEntry(tableName, row, false);
  }

  return {
    getVersion: () => version,
    getRow,
    listEntries,
    listRows: (tableName) =>
      listEntries(tableName)
        .filter(({ isDeleted }) => !isDeleted)
        .map(({ row }) => row),
    upsertRow: (tableName, row) => writeEntry(tableName, row, false),
    updateRow: (tableName, key, changes) =>
      writeEntry(tableName, { ...requireRow(tableName, key), ...changes }, false),
    deleteRow: (tableName, key) => writeEntry(tableName, requireRow(tableName, key), true),
  };
}
