export default `
-- An order being edited: a customer's new order, or the working copy of a saved one.
CREATE TABLE order_drafts (
  id TEXT NOT NULL PRIMARY KEY,
  customerId TEXT NOT NULL,
  isCopy INTEGER NOT NULL,
  -- The order's JSON without its lines.
  header TEXT NOT NULL
);
CREATE UNIQUE INDEX new_order_draft_by_customer ON order_drafts (customerId) WHERE NOT isCopy;

-- One row per line, so that an edit writes one row whatever the size of the order.
CREATE TABLE order_draft_lines (
  orderId TEXT,
  id TEXT,
  position INTEGER NOT NULL,
  payload TEXT NOT NULL,
  PRIMARY KEY (orderId, id)
) WITHOUT ROWID;

-- Covers a text search in display order, so only the matching page reads the table.
CREATE INDEX products_by_name ON products (isActive, nameSortKey, codeSortKey, searchText);
`;
