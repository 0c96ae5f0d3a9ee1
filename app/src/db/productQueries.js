import { fromScaledInteger, Scale } from '../utils/decimal';
import { splitSearchTerms } from '../utils/searchText';

export const PRODUCT_PAGE_SIZE = 60;

/** The columns that `toProduct` reads. `price` is the rate of $customerId, else the list price. */
export const PRODUCT_COLUMNS_SQL = `
  products.id, code, name, taxRate, unitsPerPack, packaging, stock, promo,
  discountedStock, isActive, photoUrl,
  coalesce(
    (SELECT rates.price FROM rates WHERE productId = products.id
       AND priceListId = (SELECT priceListId FROM customers WHERE id = $customerId)),
    products.price) AS price`;

export function toProduct(row) {
  return {
    ...row,
    price: fromScaledInteger(row.price, Scale.price),
    taxRate: fromScaledInteger(row.taxRate, Scale.taxRate),
    stock: fromScaledInteger(row.stock, Scale.quantity),
    discountedStock: row.discountedStock === 1,
    isActive: row.isActive === 1,
  };
}

function buildSearchCondition({ text, customerId, filters }) {
  const conditions = ['isActive = 1'];
  const parameters = {};
  function addCondition(sql, values) {
    conditions.push(sql);
    Object.assign(parameters, values);
  }

  splitSearchTerms(text).forEach((term, index) =>
    addCondition(`instr(searchText, $term${index})`, { [`$term${index}`]: term }),
  );
  if (filters.familyId) addCondition('familyId = $familyId', { $familyId: filters.familyId });
  if (filters.groupId) addCondition('groupId = $groupId', { $groupId: filters.groupId });
  if (filters.isPromoted) addCondition("promo != ''");
  if (filters.isClearance) addCondition('discountedStock');
  if (filters.isInStock) addCondition('stock > 0');
  if (filters.isBoughtBefore) {
    addCondition(
      `id IN (SELECT productId FROM sale_history
         WHERE customerId = $customerId AND kind = 'sale' AND qty > 0)`,
      { $customerId: customerId },
    );
  }
  return { condition: conditions.join(' AND '), parameters };
}

/**
 * Returns `{ products, matchCount }`: the first `limit` active products by name that match `text`
 * and every one of `filters`, and the number of all matches.
 */
export async function searchProducts(
  database,
  { text = '', filters = {}, customerId = null, limit },
) {
  const { condition, parameters } = buildSearchCondition({ text, customerId, filters });
  const rows = await database.getAll(
    `SELECT ${PRODUCT_COLUMNS_SQL} FROM products WHERE ${condition}
     ORDER BY nameSortKey, codeSortKey LIMIT CAST($limit AS INTEGER)`,
    { ...parameters, $customerId: customerId, $limit: limit },
  );
  const products = rows.map(toProduct);
  if (rows.length < limit) return { products, matchCount: rows.length };

  const { matchCount } = await database.getFirst(
    `SELECT count(*) AS matchCount FROM products WHERE ${condition}`,
    parameters,
  );
  return { products, matchCount };
}

/** Returns `{ families, groups }` that hold an active product; groups only those of `familyId`. */
export async function listProductCategories(database, { familyId = null }) {
  const families = await database.getAll(
    `SELECT id, name FROM families
     WHERE id IN (SELECT familyId FROM products WHERE isActive) ORDER BY name COLLATE NOCASE`,
  );
  const groups = await database.getAll(
    `SELECT id, name FROM product_groups
     WHERE id IN (
       SELECT groupId FROM products WHERE isActive AND ($familyId IS NULL OR familyId = $familyId))
     ORDER BY name COLLATE NOCASE`,
    { $familyId: familyId },
  );
  return { families, groups };
}

/** Returns a Map with an entry for each of `productIds`; null marks a product that is gone. */
export async function getProductsById(database, { productIds, customerId }) {
  const rows = await database.getAll(
    `SELECT ${PRODUCT_COLUMNS_SQL} FROM products
     WHERE id IN (SELECT value FROM json_each($productIds))`,
    { $productIds: JSON.stringify(productIds), $customerId: customerId },
  );
  const productsById = new Map(productIds.map((id) => [id, null]));
  for (const row of rows) productsById.set(row.id, toProduct(row));
  return productsById;
}

/** Returns everything that the product sheet shows, or null for an unknown product. */
export async function getProductDetails(database, { productId, customerId = null }) {
  const parameters = { $productId: productId, $customerId: customerId };
  const row = await database.getFirst(
    `SELECT ${PRODUCT_COLUMNS_SQL}, products.price AS listPrice, stockAt, barcode, weightKg,
       storageCondition,
       (SELECT name FROM families WHERE id = familyId) AS familyName,
       (SELECT name FROM product_groups WHERE id = groupId) AS groupName,
       (SELECT name FROM customers WHERE id = $customerId) AS customerName
     FROM products WHERE id = $productId`,
    parameters,
  );
  if (!row) return null;

  const rates = await database.getAll(
    `SELECT price_lists.id, name, price,
       price_lists.id IS (SELECT priceListId FROM customers WHERE id = $customerId) AS isCustomerRate
     FROM price_lists JOIN rates ON priceListId = price_lists.id AND productId = $productId
     ORDER BY name COLLATE NOCASE`,
    parameters,
  );
  return {
    ...toProduct(row),
    listPrice: fromScaledInteger(row.listPrice, Scale.price),
    weightKg: fromScaledInteger(row.weightKg, Scale.quantity),
    rates: rates.map((rate) => ({
      ...rate,
      price: fromScaledInteger(rate.price, Scale.price),
      isCustomerRate: rate.isCustomerRate === 1,
    })),
  };
}
