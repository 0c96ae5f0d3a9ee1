// The download, the record views and getRecord read their columns from these declarations.
// A declared type names the conversion from the wire value; see db/columns.js.

const RECORD_COLUMNS = `
  id TEXT NOT NULL,
  customerId TEXT NOT NULL,
  customerCode TEXT NOT NULL DEFAULT '',
  customerName TEXT NOT NULL DEFAULT '',
  sellerCode TEXT NOT NULL DEFAULT '',
  syncVersion INTEGER NOT NULL,
  date TEXT,
  createdAt TEXT,
  status TEXT NOT NULL,
  rejectionReason TEXT NOT NULL DEFAULT ''`;

export default `
CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE sellers (code TEXT PRIMARY KEY, name TEXT NOT NULL DEFAULT '') WITHOUT ROWID;
CREATE TABLE families (id TEXT PRIMARY KEY, name TEXT NOT NULL DEFAULT '') WITHOUT ROWID;
CREATE TABLE product_groups (id TEXT PRIMARY KEY, name TEXT NOT NULL DEFAULT '') WITHOUT ROWID;
CREATE TABLE price_lists (id TEXT PRIMARY KEY, name TEXT NOT NULL DEFAULT '') WITHOUT ROWID;

CREATE TABLE routes (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL DEFAULT '',
  sellerCode TEXT NOT NULL DEFAULT ''
) WITHOUT ROWID;

CREATE TABLE products (
  id TEXT NOT NULL PRIMARY KEY,
  code TEXT NOT NULL DEFAULT '',
  name TEXT NOT NULL DEFAULT '',
  familyId TEXT,
  groupId TEXT,
  price PRICE_INTEGER NOT NULL DEFAULT 0,
  taxRate TAX_RATE_INTEGER NOT NULL DEFAULT 0,
  unitsPerPack INTEGER NOT NULL DEFAULT 1,
  packaging TEXT NOT NULL DEFAULT '',
  stock QUANTITY_INTEGER,
  stockAt TEXT,
  promo TEXT,
  discountedStock BOOLEAN_INTEGER NOT NULL DEFAULT 0,
  barcode TEXT NOT NULL DEFAULT '',
  weightKg QUANTITY_INTEGER,
  storageCondition TEXT NOT NULL DEFAULT '',
  isActive BOOLEAN_INTEGER NOT NULL DEFAULT 1,
  photoUrl TEXT,
  searchText TEXT NOT NULL,
  nameSortKey TEXT NOT NULL,
  codeSortKey TEXT NOT NULL
);

CREATE TABLE rates (
  priceListId TEXT,
  productId TEXT,
  price PRICE_INTEGER NOT NULL,
  PRIMARY KEY (priceListId, productId)
) WITHOUT ROWID;

CREATE TABLE customers (
  id TEXT NOT NULL PRIMARY KEY,
  code TEXT NOT NULL DEFAULT '',
  name TEXT NOT NULL DEFAULT '',
  town TEXT NOT NULL DEFAULT '',
  postalAddress TEXT NOT NULL DEFAULT '',
  taxId TEXT NOT NULL DEFAULT '',
  phone TEXT NOT NULL DEFAULT '',
  email TEXT NOT NULL DEFAULT '',
  lat REAL,
  lng REAL,
  openHours TEXT NOT NULL DEFAULT '',
  routeId TEXT,
  sellerCode TEXT NOT NULL DEFAULT '',
  visitDay INTEGER,
  frequencyWeeks INTEGER,
  anchorDate TEXT,
  visitOrder INTEGER,
  creditLimit AMOUNT_INTEGER,
  lastSaleDate TEXT,
  legalName TEXT NOT NULL DEFAULT '',
  paymentTerms TEXT NOT NULL DEFAULT '',
  deliveryNotes TEXT NOT NULL DEFAULT '',
  priceListId TEXT,
  searchText TEXT NOT NULL,
  nameSortKey TEXT NOT NULL,
  codeSortKey TEXT NOT NULL,
  townSortKey TEXT NOT NULL
);

CREATE TABLE debts (
  customerId TEXT,
  id TEXT,
  invoiceNo TEXT NOT NULL DEFAULT '',
  issueDate TEXT,
  dueDate TEXT,
  amount AMOUNT_INTEGER NOT NULL,
  paid AMOUNT_INTEGER NOT NULL DEFAULT 0,
  postedReceiptIds JSON_TEXT NOT NULL DEFAULT '[]',
  unpostedAllocations JSON_TEXT NOT NULL DEFAULT '[]',
  PRIMARY KEY (customerId, id)
) WITHOUT ROWID;

CREATE TABLE invoice_lines (
  customerId TEXT,
  id TEXT,
  invoiceNo TEXT NOT NULL DEFAULT '',
  productId TEXT,
  description TEXT NOT NULL DEFAULT '',
  qty QUANTITY_INTEGER NOT NULL DEFAULT 0,
  price PRICE_INTEGER NOT NULL DEFAULT 0,
  net AMOUNT_INTEGER,
  tax AMOUNT_INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (customerId, id)
) WITHOUT ROWID;

CREATE TABLE warnings (
  customerId TEXT,
  id TEXT,
  sellerCode TEXT NOT NULL DEFAULT '',
  text TEXT NOT NULL DEFAULT '',
  createdAt TEXT,
  isOpen BOOLEAN_INTEGER NOT NULL DEFAULT 1,
  PRIMARY KEY (customerId, id)
) WITHOUT ROWID;

CREATE TABLE sale_history (
  customerId TEXT,
  id TEXT,
  productId TEXT,
  date TEXT NOT NULL,
  kind TEXT NOT NULL DEFAULT 'sale',
  qty QUANTITY_INTEGER NOT NULL DEFAULT 0,
  net AMOUNT_INTEGER NOT NULL DEFAULT 0,
  tax AMOUNT_INTEGER NOT NULL DEFAULT 0,
  discount AMOUNT_INTEGER NOT NULL DEFAULT 0,
  promoAmount AMOUNT_INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (customerId, id)
) WITHOUT ROWID;

CREATE TABLE downloaded_orders (${RECORD_COLUMNS},
  deliveryDate TEXT,
  comment TEXT NOT NULL DEFAULT '',
  deliveryNote TEXT NOT NULL DEFAULT '',
  totalNet AMOUNT_INTEGER NOT NULL DEFAULT 0,
  totalTax AMOUNT_INTEGER NOT NULL DEFAULT 0,
  resolution TEXT,
  erpNumber TEXT NOT NULL DEFAULT '',
  erpTotal AMOUNT_INTEGER,
  isInvoiced BOOLEAN_INTEGER NOT NULL DEFAULT 0,
  lines JSON_TEXT NOT NULL DEFAULT '[]',
  PRIMARY KEY (id)
);

CREATE TABLE downloaded_receipts (${RECORD_COLUMNS},
  total AMOUNT_INTEGER NOT NULL DEFAULT 0,
  resolution TEXT,
  resolutionNote TEXT NOT NULL DEFAULT '',
  erpNumber TEXT NOT NULL DEFAULT '',
  payments JSON_TEXT NOT NULL DEFAULT '[]',
  allocations JSON_TEXT NOT NULL DEFAULT '[]',
  PRIMARY KEY (id)
);

CREATE TABLE downloaded_remarks (${RECORD_COLUMNS},
  text TEXT NOT NULL DEFAULT '',
  updatedAt TEXT,
  deleted BOOLEAN_INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (id)
);

CREATE TABLE downloaded_incidents (${RECORD_COLUMNS},
  orderId TEXT,
  productId TEXT,
  soldQty QUANTITY_INTEGER NOT NULL DEFAULT 0,
  deliveredQty QUANTITY_INTEGER NOT NULL DEFAULT 0,
  amountDiff AMOUNT_INTEGER NOT NULL DEFAULT 0,
  promoDiff AMOUNT_INTEGER NOT NULL DEFAULT 0,
  discountDiff AMOUNT_INTEGER NOT NULL DEFAULT 0,
  note TEXT NOT NULL DEFAULT '',
  resolution TEXT,
  isOpen BOOLEAN_INTEGER NOT NULL DEFAULT 1,
  PRIMARY KEY (id, customerId)
);

CREATE TABLE downloaded_visits (${RECORD_COLUMNS},
  outcome TEXT NOT NULL,
  reason TEXT NOT NULL DEFAULT '',
  updatedAt TEXT,
  deleted BOOLEAN_INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (id)
);

${['orders', 'receipts', 'remarks', 'incidents', 'visits']
  .map(
    (name) => `
CREATE INDEX ${name}_by_customer ON downloaded_${name} (customerId, date);
CREATE INDEX ${name}_by_date ON downloaded_${name} (date);
CREATE INDEX rejected_${name} ON downloaded_${name} (sellerCode) WHERE status = 'Rejected';`,
  )
  .join('')}

-- The latest save of each record that no download has confirmed yet.
CREATE TABLE outbox (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  customerId TEXT NOT NULL,
  syncVersion INTEGER NOT NULL,
  status TEXT NOT NULL
    CHECK (status IN ('Pending', 'Sending', 'Sent', 'Accepted', 'Rejected', 'Conflict')),
  rejectionReason TEXT NOT NULL DEFAULT '',
  -- The server answered that it holds this syncVersion.
  isStored INTEGER NOT NULL DEFAULT 0,
  -- A request has started for this or an earlier syncVersion.
  wasSent INTEGER NOT NULL DEFAULT 0,
  -- The earliest save that the server has not answered.
  queuedAt TEXT NOT NULL,
  -- The wire-shaped record without syncVersion. Every retry sends exactly this content.
  payload TEXT NOT NULL,
  PRIMARY KEY (kind, id)
);
CREATE INDEX outbox_by_customer ON outbox (kind, customerId);
`;
