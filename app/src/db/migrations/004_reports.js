export default `
CREATE INDEX products_by_group ON products (groupId);

-- With the primary key, these cover each report grouping, so none of them sorts the history.
CREATE INDEX sale_history_by_product
  ON sale_history (productId, date, kind, qty, net, tax, discount, promoAmount);
CREATE INDEX sale_history_by_date
  ON sale_history (date, net, tax, discount, promoAmount) WHERE kind = 'sale';

-- The lines of the downloaded orders that count, priced once; see db/reportSummaries.js.
CREATE TABLE order_line_totals (
  productId TEXT,
  date TEXT,
  orderId TEXT,
  lineIndex INTEGER,
  customerId TEXT NOT NULL,
  sellerCode TEXT NOT NULL,
  unitCount QUANTITY_INTEGER NOT NULL,
  net AMOUNT_INTEGER NOT NULL,
  tax AMOUNT_INTEGER NOT NULL,
  PRIMARY KEY (productId, date, orderId, lineIndex)
) WITHOUT ROWID;
CREATE INDEX order_line_totals_by_customer ON order_line_totals (customerId);
`;
