import { addCalendarDays, parseCalendarDate } from '../utils/dates';

const toInstant = (date) => parseCalendarDate(date).toISOString();

const WARNINGS_SQL = `
  SELECT warnings.id, customerId, text, createdAt, isOpen, customers.name AS customerName,
    customers.nameSortKey AS customerSortKey,
    coalesce(nullif(warnings.sellerCode, ''), customers.sellerCode) AS sellerCode
  FROM warnings JOIN customers ON customers.id = customerId`;

const GROUP_COLUMNS = {
  seller: { idSql: 'sellerCode', nameSql: 'sellerName', orderSql: 'sellerName COLLATE NOCASE' },
  customer: { idSql: 'customerId', nameSql: 'customerName', orderSql: 'customerSortKey' },
};

/**
 * Returns `[{ id, name, warnings }]` by `grouping` (seller or customer), open and newest first:
 * the warnings created in `range`, those that are open with `isOpenOnly`, else all.
 */
export async function listWarningGroups(
  database,
  { grouping, range, isOpenOnly, customerId, sellerCode },
) {
  const { idSql, nameSql, orderSql } = GROUP_COLUMNS[grouping];
  const conditions = [
    'TRUE',
    range && 'unixepoch(createdAt) BETWEEN unixepoch($start) AND unixepoch($end) - 1',
    isOpenOnly && 'isOpen',
    customerId && 'customerId = $customerId',
    sellerCode && 'sellerCode = $sellerCode',
  ];
  const rows = await database.getAll(
    `SELECT id, customerId, customerName, sellerName, text, createdAt, isOpen,
       ${idSql} AS groupId, ${nameSql} AS groupName
     FROM (
       SELECT source.*, coalesce(nullif(name, ''), nullif(sellerCode, ''), 'No seller') AS sellerName
       FROM (${WARNINGS_SQL}) AS source LEFT JOIN sellers ON code = sellerCode)
     WHERE ${conditions.filter(Boolean).join(' AND ')}
     ORDER BY ${orderSql}, groupId, isOpen DESC, createdAt DESC, id`,
    {
      $start: range ? toInstant(range.from) : null,
      $end: range ? toInstant(addCalendarDays(range.to, 1)) : null,
      $customerId: customerId ?? null,
      $sellerCode: sellerCode ?? null,
    },
  );
  const groups = [];
  for (const { groupId, groupName, isOpen, ...warning } of rows) {
    if (groups.at(-1)?.id !== groupId) groups.push({ id: groupId, name: groupName, warnings: [] });
    groups.at(-1).warnings.push({ ...warning, isOpen: isOpen === 1 });
  }
  return groups;
}
