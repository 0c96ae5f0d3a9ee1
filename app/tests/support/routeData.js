import { buildCustomer, buildRoute } from './builders';
import { createTestDatabase, seedDatabase } from './testDatabase';

export const TODAY = '2027-01-11';

export const ROUTES = [buildRoute(), buildRoute({ id: 'route-2', name: 'Upland' })];

/** Returns customers customer-1, customer-2, ... with codes C-1, C-2, ... in that visit order. */
export function buildCustomers(...overridesList) {
  return overridesList.map((overrides, index) => {
    const number = index + 1;
    return buildCustomer({
      id: `customer-${number}`,
      code: `C-${number}`,
      visitOrder: number,
      ...overrides,
    });
  });
}

/** Seeds ROUTES and, unless `tables` has others, the default customer. */
export async function createRouteDatabase(tables) {
  return seedDatabase(await createTestDatabase(), {
    routes: ROUTES,
    customers: [buildCustomer()],
    ...tables,
  });
}

export const listCodes = (customers) => customers.map(({ code }) => code);
