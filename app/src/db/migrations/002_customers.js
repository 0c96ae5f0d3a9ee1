// Derived tables, maintained by db/customerSummaries.js.
export default `
CREATE TABLE customer_summaries (
  customerId TEXT PRIMARY KEY,
  -- The later of the ERP's lastSaleDate and the last sale in the history; '' for never.
  lastInvoicedDate TEXT NOT NULL,
  hasPromotion INTEGER NOT NULL,
  hasClearance INTEGER NOT NULL,
  -- Of the invoices that the ERP holds as unpaid.
  oldestDueDate TEXT,
  -- A credit note or an unposted receipt makes the balance differ from those invoices.
  hasAdjustments INTEGER NOT NULL
) WITHOUT ROWID;

-- One row for each customer with a valid schedule; see getVisitCycle.
CREATE TABLE visit_cycles (
  visitDay INTEGER,
  customerId TEXT,
  routeId TEXT,
  firstDueDay INTEGER NOT NULL,
  cycleDays INTEGER NOT NULL,
  PRIMARY KEY (visitDay, customerId)
) WITHOUT ROWID;

-- The active products on offer when customer_summaries was last computed.
CREATE TABLE product_offers (
  type TEXT CHECK (type IN ('promotion', 'clearance')),
  productId TEXT,
  PRIMARY KEY (type, productId)
) WITHOUT ROWID;
`;
