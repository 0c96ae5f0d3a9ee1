/** Returns `{ code, name }` for each of `sellerCodes`, by name. The code replaces a missing name. */
export function listSellers(database, { sellerCodes }) {
  return database.getAll(
    `SELECT codes.value AS code, coalesce(nullif(sellers.name, ''), codes.value) AS name
     FROM json_each(?) AS codes LEFT JOIN sellers ON sellers.code = codes.value
     ORDER BY 2 COLLATE NOCASE, 1`,
    [JSON.stringify(sellerCodes)],
  );
}
