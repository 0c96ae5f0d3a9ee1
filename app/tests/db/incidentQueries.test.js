import { discardIncident, getIncident, listIncidents } from '../../src/db/incidentQueries';
import { getRecord } from '../../src/db/records';
import { listWarningGroups } from '../../src/db/warningQueries';
import { buildIncident, buildOrder, buildWarning } from '../support/builders';
import { REFERENCE_TABLES, THREE_MONTHS } from '../support/reportTables';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

const createDatabase = async (tables) =>
  seedDatabase(await createTestDatabase(), { ...REFERENCE_TABLES, ...tables });

describe('listIncidents', () => {
  const incidents = [
    buildIncident({ id: 'old', date: '2026-01-05' }),
    buildIncident({ id: 'closed', isOpen: false }),
    buildIncident({
      id: 'erp',
      customerId: 'customer-2',
      sellerCode: '',
      date: '2027-01-04',
      promoDiff: '-4.00',
    }),
    buildIncident({ id: 'rejected', status: 'Rejected', date: '2026-12-01' }),
    buildIncident({ id: 'discarded', status: 'Rejected', resolution: 'discarded' }),
  ];

  test.each([
    [{ isOpenOnly: true }, ['erp', 'rejected', 'old']],
    [{ range: THREE_MONTHS.range }, ['erp', 'rejected', 'closed']],
    [{ sellerCode: 'S2' }, ['erp']],
    [{ customerId: 'customer-1' }, ['rejected', 'old', 'closed']],
  ])('%j lists %j', async (filter, expectedIds) => {
    const { rows } = await listIncidents(await createDatabase({ incidents }), {
      ...filter,
      rowLimit: 50,
    });
    expect(rows.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('the totals leave out a rejected incident', async () => {
    const { totals } = await listIncidents(await createDatabase({ incidents }), { rowLimit: 50 });
    expect(totals).toMatchObject({
      amountDiff: '-60.00',
      promoDiff: '-4.00',
      discountDiff: '0.00',
    });
  });
});

test("an ERP incident's id is looked up within its customer", async () => {
  const incidents = [
    buildIncident(),
    buildIncident({ customerId: 'customer-2', soldQty: '9.000' }),
  ];
  const incident = await getIncident(await createDatabase({ incidents }), {
    incidentId: 'incident-1',
    customerId: 'customer-2',
  });
  expect(incident.soldQty).toBe('9.000');
});

test("an incident finds its order by the ERP's number", async () => {
  const database = await createDatabase({
    incidents: [buildIncident({ orderId: 'SO-7' })],
    orders: [buildOrder({ erpNumber: 'SO-7' })],
  });
  expect((await getIncident(database, { incidentId: 'incident-1' })).order.id).toBe('order-1');
});

test('discarding a rejected incident queues its resolution', async () => {
  const database = await createDatabase({ incidents: [buildIncident({ status: 'Rejected' })] });
  await discardIncident(database, { incidentId: 'incident-1' });
  expect(await getRecord(database, { kind: 'incident', id: 'incident-1' })).toMatchObject({
    status: 'Pending',
    resolution: 'discarded',
    syncVersion: 2,
  });
});

describe('listWarningGroups', () => {
  const warnings = [
    buildWarning({
      id: 'first-day',
      createdAt: new Date(2026, 9, 12, 0, 0).toISOString(),
      isOpen: false,
    }),
    buildWarning({ id: 'day-before', createdAt: new Date(2026, 9, 11, 23, 59).toISOString() }),
    buildWarning({ id: 'no-seller', customerId: 'customer-2', sellerCode: '' }),
  ];

  test.each([
    [
      { grouping: 'seller' },
      [
        ['Daniel Roca', 'no-seller'],
        ['Marta Vidal', 'day-before', 'first-day'],
      ],
    ],
    [
      { grouping: 'customer', isOpenOnly: true },
      [
        ['Dockside Deli', 'no-seller'],
        ['Harbour Café', 'day-before'],
      ],
    ],
    [
      { grouping: 'customer', sellerCode: 'S1', range: THREE_MONTHS.range },
      [['Harbour Café', 'first-day']],
    ],
  ])('%j', async (request, expected) => {
    const groups = await listWarningGroups(await createDatabase({ warnings }), request);
    expect(groups.map((group) => [group.name, ...group.warnings.map(({ id }) => id)])).toEqual(
      expected,
    );
  });
});
