import { fromScaledInteger } from '../utils/decimal';
import { NO_FLATTENING_SQL } from './columns';

/**
 * Selects customerId, openDebt, overdue, openCount and oldestDueDate for each customer with an open
 * debt. Binds $today. Credit notes reduce openDebt, and overdue never exceeds it.
 */
export function buildCustomerBalancesSql(condition = 'TRUE') {
  return `
    SELECT customerId,
      SUM(outstanding) AS openDebt,
      MAX(0, MIN(SUM(outstanding), SUM(IIF(dueDate < $today AND outstanding > 0, outstanding, 0)))) AS overdue,
      SUM(outstanding > 0) AS openCount,
      MIN(IIF(outstanding > 0, dueDate, NULL)) AS oldestDueDate
    FROM (
      SELECT customerId, dueDate, outstanding FROM debt_balances WHERE ${condition}
      ORDER BY customerId ${NO_FLATTENING_SQL})
    WHERE outstanding <> 0
    GROUP BY customerId`;
}

export async function getCustomerBalance(database, { customerId, today }) {
  const row = await database.getFirst(buildCustomerBalancesSql('customerId = $customerId'), {
    $customerId: customerId,
    $today: today,
  });
  return {
    openDebt: fromScaledInteger(row?.openDebt ?? 0),
    overdue: fromScaledInteger(row?.overdue ?? 0),
    openCount: row?.openCount ?? 0,
    oldestDueDate: row?.oldestDueDate ?? null,
  };
}
