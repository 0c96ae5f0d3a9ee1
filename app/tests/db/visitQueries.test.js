import { deleteEditableRecord, saveEditableRecord, saveVisits } from '../../src/db/editableRecords';
import { listCustomerRemarks } from '../../src/db/customerQueries';
import { getVisitPlan } from '../../src/db/visitPlanQueries';
import { listCustomerVisits, getMissedVisits } from '../../src/db/visitQueries';
import {
  buildCustomer,
  buildOrder,
  buildReceipt,
  buildRemark,
  buildSaleHistory,
  buildVisit,
} from '../support/builders';
import { buildCustomers, createRouteDatabase, TODAY } from '../support/routeData';

const LAST_WEEK = { frequencyWeeks: 4, anchorDate: '2027-01-04', lastSaleDate: '2026-12-01' };

async function listMissedDates(schedule, tables) {
  const database = await createRouteDatabase({
    customers: [buildCustomer({ ...LAST_WEEK, ...schedule })],
    ...tables,
  });
  return (await getMissedVisits(database, { today: TODAY, routeId: 'route-1' })).customers.map(
    ({ missedDate }) => missedDate,
  );
}

const listQueuedRecords = (database) =>
  database.getAll("SELECT id, payload ->> 'deleted' AS isDeleted FROM outbox");

describe('missed visits', () => {
  test.each([
    ['7 days ago', {}, ['2027-01-04']],
    ['14 days ago', { anchorDate: '2026-12-28' }, ['2026-12-28']],
    ['15 days ago', { visitDay: 7, anchorDate: '2026-12-27' }, []],
    ['again today', { frequencyWeeks: 1 }, []],
    ['on another route', { routeId: 'route-2' }, []],
  ])('a customer due %s gives the expected dates', async (_, schedule, expected) => {
    expect(await listMissedDates(schedule)).toEqual(expected);
  });

  test.each([
    ['an order that day', { orders: [buildOrder({ date: '2027-01-04' })] }],
    ['a later receipt', { receipts: [buildReceipt({ date: '2027-01-06' })] }],
    ['a later no-sale visit', { visits: [buildVisit({ date: '2027-01-06' })] }],
    ['a sale in the history', { saleHistory: [buildSaleHistory({ date: '2027-01-05' })] }],
    ['adding it to today', { visits: [buildVisit({ outcome: 'planned' })] }],
  ])('%s clears a missed visit', async (_, tables) => {
    expect(await listMissedDates({}, tables)).toEqual([]);
  });

  test.each([
    ['an earlier order', { orders: [buildOrder({ date: '2027-01-03' })] }],
    [
      'a packaging movement',
      { saleHistory: [buildSaleHistory({ date: '2027-01-05', kind: 'packaging' })] },
    ],
  ])('%s leaves a visit missed', async (_, tables) => {
    expect(await listMissedDates({}, tables)).toEqual(['2027-01-04']);
  });

  test('the count covers missed visits beyond the limit', async () => {
    const database = await createRouteDatabase({ customers: buildCustomers(LAST_WEEK, LAST_WEEK) });

    expect(await getMissedVisits(database, { today: TODAY, limit: 1 })).toMatchObject({
      customers: [{ code: 'C-1' }],
      missedCount: 2,
    });
  });

  test('a one-off visit can be missed', async () => {
    expect(
      await listMissedDates(
        { visitDay: null },
        { visits: [buildVisit({ outcome: 'planned', date: '2027-01-07' })] },
      ),
    ).toEqual(['2027-01-07']);
  });
});

test('the plan shows each state and the load per week', async () => {
  const database = await createRouteDatabase({
    customers: buildCustomers(
      { ...LAST_WEEK, frequencyWeeks: 1 },
      { ...LAST_WEEK, frequencyWeeks: 2 },
      LAST_WEEK,
      { visitDay: 2 },
      { visitDay: 3 },
    ),
    saleHistory: [buildSaleHistory()],
    orders: [buildOrder({ customerId: 'customer-3', date: '2027-01-05' })],
    visits: [
      buildVisit({ customerId: 'customer-4', outcome: 'planned', date: '2027-01-18' }),
      buildVisit({
        id: 'visit-2',
        customerId: 'customer-5',
        outcome: 'planned',
        date: '2027-01-19',
      }),
    ],
  });

  expect(
    await getVisitPlan(database, { from: '2027-01-04', routeId: 'route-1', today: TODAY }),
  ).toMatchObject({
    dates: ['2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25'],
    rows: [
      { frequencyWeeks: 1, states: ['done', 'due', 'due', 'due'] },
      { frequencyWeeks: 2, states: ['missed', 'notDue', 'due', 'notDue'] },
      { frequencyWeeks: 4, states: ['late', 'notDue', 'notDue', 'notDue'] },
      { frequencyWeeks: null, states: ['notDue', 'notDue', 'due', 'notDue'] },
    ],
    dueCounts: [3, 1, 3, 1],
  });
});

describe('editable records', () => {
  const deletion = { kind: 'visit', id: 'visit-1', updatedAt: '2027-01-11T10:00:00Z' };

  test('a second no-sale visit on a date replaces the reason', async () => {
    const database = await createRouteDatabase({ visits: [buildVisit()] });

    await saveVisits(database, [buildVisit({ id: 'visit-2', reason: 'Price' })]);

    expect(
      await listCustomerVisits(database, { customerId: 'customer-1', from: TODAY }),
    ).toMatchObject([{ id: 'visit-1', reason: 'Price' }]);
  });

  test('deleting a sent visit queues a tombstone', async () => {
    const database = await createRouteDatabase({ visits: [buildVisit()] });

    await deleteEditableRecord(database, deletion);

    expect(await listQueuedRecords(database)).toEqual([{ id: 'visit-1', isDeleted: 1 }]);
  });

  test('deleting an unsent visit leaves nothing to send', async () => {
    const database = await createRouteDatabase();
    await saveVisits(database, [buildVisit()]);

    await deleteEditableRecord(database, deletion);

    expect(await listQueuedRecords(database)).toEqual([]);
  });

  test('an edit of a remark that a sync deleted is saved as a new remark', async () => {
    const database = await createRouteDatabase({ remarks: [buildRemark({ deleted: true })] });

    await saveEditableRecord(database, {
      kind: 'remark',
      id: 'remark-1',
      fields: { text: 'Ask for Luis' },
      newRecord: buildRemark({ id: 'remark-2' }),
    });

    expect(await listCustomerRemarks(database, { customerId: 'customer-1' })).toMatchObject([
      { id: 'remark-2', text: 'Ask for Luis' },
    ]);
  });
});
