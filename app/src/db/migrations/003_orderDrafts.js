export default `
CREATE TABLE order_drafts (
  id TEXT NOT NULL PRIMARY KEY,
  customerId TEXT NOT NULL,
  payload TEXT NOT NULL
);
`;
