export default `
CREATE TABLE shared_receipts (receiptId TEXT PRIMARY KEY) WITHOUT ROWID;
`;
