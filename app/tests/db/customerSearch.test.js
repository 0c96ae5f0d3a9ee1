import { getCustomerFilterValues, searchCustomers } from '../../src/db/customerSearch';
import { getRouteDay } from '../../src/db/routeQueries';
import { buildCustomers, createRouteDatabase, listCodes, TODAY } from '../support/routeData';

async function findCodes(customers, criteria) {
  const database = await createRouteDatabase({ customers });
  return listCodes((await searchCustomers(database, { today: TODAY, ...criteria })).customers);
}

async function findRouteCodes(customers, criteria) {
  const database = await createRouteDatabase({ customers });
  return listCodes(
    (await getRouteDay(database, { date: TODAY, today: TODAY, ...criteria })).customers,
  );
}

describe.each([
  ['koln', ['C-1']],
  ['strasse', ['C-1']],
  ['obrien', ['C-1042']],
  ['c1042', ['C-1042']],
  ['PORTMERE pub', ['C-1042']],
  ['koln pub', []],
  ['o%n', []],
  ['k_ln', []],
  ["'; DROP TABLE customers", []],
])('the search "%s"', (text, expectedCodes) => {
  const customers = buildCustomers(
    { name: 'Kiosk Hohe Straße', town: 'Köln' },
    { code: 'C-1042', name: "O'Brien Pub" },
  );

  test(`finds ${expectedCodes.length} among all customers`, async () => {
    expect(await findCodes(customers, { text })).toEqual(expectedCodes);
  });

  test(`finds ${expectedCodes.length} on the route`, async () => {
    expect(await findRouteCodes(customers, { text })).toEqual(expectedCodes);
  });
});

describe.each([
  ['code', false, ['C-1', 'C-2', 'C-3', 'C-10']],
  ['code', true, ['C-10', 'C-3', 'C-2', 'C-1']],
  ['name', false, ['C-3', 'C-2', 'C-10', 'C-1']],
  ['name', true, ['C-1', 'C-2', 'C-10', 'C-3']],
  ['town', false, ['C-2', 'C-3', 'C-10', 'C-1']],
  ['town', true, ['C-10', 'C-3', 'C-2', 'C-1']],
  ['visitOrder', false, ['C-3', 'C-10', 'C-1', 'C-2']],
])('sorting by %s, descending %s', (field, isDescending, expectedCodes) => {
  const sort = { field, isDescending };
  const customers = buildCustomers(
    { code: 'C-10', name: 'bar', town: 'Zamora', visitOrder: 2 },
    { code: 'C-2', name: 'Bar', town: 'Ávila', visitOrder: null },
    { code: 'C-3', name: 'Ágora', town: 'Burgos', visitOrder: 1 },
    { code: 'C-1', name: 'Cantina', town: '', visitOrder: 10 },
  );

  test('orders all customers', async () => {
    expect(await findCodes(customers, { sort })).toEqual(expectedCodes);
  });

  test('orders the route', async () => {
    expect(await findRouteCodes(customers, { sort })).toEqual(expectedCodes);
  });
});

const PORTFOLIO = buildCustomers(
  {},
  { routeId: 'route-2', visitDay: 2, frequencyWeeks: 2, town: 'Ashcombe' },
  { routeId: null, anchorDate: null, frequencyWeeks: null, town: '', sellerCode: 'S2' },
);

test.each([
  [{}, ['C-1', 'C-2', 'C-3']],
  [{ routeId: ['route-2'] }, ['C-2']],
  [{ visitDay: [1, 2] }, ['C-1', 'C-2']],
  [{ visitDay: [0] }, ['C-3']],
  [{ frequencyWeeks: [2] }, ['C-2']],
  [{ town: ['Portmere'] }, ['C-1']],
  [{ town: ['Portmere'], visitDay: [2] }, []],
])('the filters %j select %j', async (filters, expectedCodes) => {
  expect(await findCodes(PORTFOLIO, { filters })).toEqual(expectedCodes);
});

test('the counts cover matches beyond the limit, within the selected seller', async () => {
  const database = await createRouteDatabase({ customers: PORTFOLIO });

  const result = await searchCustomers(database, { sellerCode: 'S1', limit: 1, today: TODAY });

  expect({ ...result, customers: listCodes(result.customers) }).toEqual({
    customers: ['C-1'],
    matchCount: 2,
    totalCount: 2,
  });
});

test('filter values leave out what is missing', async () => {
  const values = await getCustomerFilterValues(
    await createRouteDatabase({ customers: PORTFOLIO }),
    {},
  );

  expect(values).toMatchObject({ frequencies: [1, 2], towns: ['Ashcombe', 'Portmere'] });
});
