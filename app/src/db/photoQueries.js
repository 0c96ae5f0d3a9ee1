/** Returns every product's photo URL, in the order in which the catalogue shows them. */
export async function listPhotoUrls(database) {
  const rows = await database.getAll(
    'SELECT photoUrl FROM products WHERE photoUrl IS NOT NULL ORDER BY nameSortKey, codeSortKey',
  );
  return rows.map((row) => row.photoUrl);
}
