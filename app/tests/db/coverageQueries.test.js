import { getVisitCoverage } from '../../src/db/coverageQueries';
import { isCustomerDue } from '../../src/domain/visitSchedule';
import { addCalendarDays } from '../../src/utils/dates';
import { buildCustomer, buildOrder, buildReceipt, buildVisit } from '../support/builders';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

const RANGE = { from: '2027-01-04', to: '2027-01-11' };
const TUESDAY = { date: '2027-01-05' };
const PLANNED_VISIT = buildVisit({ ...TUESDAY, outcome: 'planned' });

async function loadCoverage(tables, range = RANGE) {
  const customers = [buildCustomer({ anchorDate: '2027-01-04' })];
  return getVisitCoverage(
    await seedDatabase(await createTestDatabase(), { customers, ...tables }),
    range,
  );
}

test.each([
  ['no record', {}, [2, 0, 0]],
  [
    'two orders on one due day',
    { orders: [buildOrder(), buildOrder({ id: 'order-2' })] },
    [2, 1, 1],
  ],
  ['a receipt', { receipts: [buildReceipt()] }, [2, 1, 0]],
  ['a visit without a sale', { visits: [buildVisit()] }, [2, 1, 0]],
  ['a rejected order', { orders: [buildOrder({ status: 'Rejected' })] }, [2, 0, 0]],
  ['an order on another day', { orders: [buildOrder(TUESDAY)] }, [2, 0, 0]],
  ['a one-off visit', { visits: [PLANNED_VISIT] }, [3, 0, 0]],
  [
    'an order on a one-off visit',
    { visits: [PLANNED_VISIT], orders: [buildOrder(TUESDAY)] },
    [3, 1, 1],
  ],
  ['a one-off visit on a due day', { visits: [buildVisit({ outcome: 'planned' })] }, [2, 0, 0]],
  [
    'a one-off visit without a schedule',
    { visits: [PLANNED_VISIT], customers: [buildCustomer({ visitDay: null })] },
    [1, 0, 0],
  ],
])('coverage of two Mondays with %s', async (_, tables, [dueCount, visitedCount, orderedCount]) => {
  expect(await loadCoverage(tables)).toEqual([
    { sellerCode: 'S1', dueCount, visitedCount, orderedCount },
  ]);
});

test('the due count agrees with isCustomerDue for any anchor, weekday and frequency', async () => {
  const customers = Array.from({ length: 90 }, (_, index) =>
    buildCustomer({
      id: `customer-${index}`,
      sellerCode: `S${100 + index}`,
      visitDay: 1 + (index % 7),
      frequencyWeeks: 1 + (index % 8),
      anchorDate: addCalendarDays('2026-06-01', index * 3),
    }),
  );
  const dates = Array.from({ length: 92 }, (_, index) => addCalendarDays('2026-10-12', index));

  const coverage = await loadCoverage({ customers }, { from: dates[0], to: dates.at(-1) });

  expect(coverage.map(({ dueCount }) => dueCount)).toEqual(
    customers.map((customer) => dates.filter((date) => isCustomerDue(customer, date)).length),
  );
});
