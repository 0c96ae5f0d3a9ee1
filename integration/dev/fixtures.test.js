import { isCustomerDue } from '../../app/src/domain/visitSchedule';
import { addCalendarDays, getWeekday } from '../../app/src/utils/dates';
import { sumDecimals } from '../../app/src/utils/decimal';
import { readProductPhoto } from '../../dev/erp-simulator/productFiles';
import {
  createBenchmarkCompany,
  createDemoCompany,
  EXTREME_CUSTOMER,
  SCENARIO_CUSTOMERS,
  SCENARIO_PRODUCTS,
  TEST_TODAY,
} from '../../dev/fixtures';

const { tables } = createDemoCompany({ today: TEST_TODAY });

const listDates = (count) =>
  Array.from({ length: count }, (_, index) => addCalendarDays(TEST_TODAY, index));
const findById = (rows, { id }) => rows.find((row) => row.id === id);
const filterByCustomer = (rows, { id }) => rows.filter(({ customerId }) => customerId === id);

function listDueCounts(dates) {
  return tables.sellers.flatMap(({ code }) =>
    dates.map(
      (date) =>
        tables.customers.filter((row) => row.sellerCode === code && isCustomerDue(row, date))
          .length,
    ),
  );
}

describe('demo company', () => {
  test('the same day and seed give the same data', () => {
    const again = createDemoCompany({ today: TEST_TODAY });

    expect(JSON.stringify(again.tables) === JSON.stringify(tables)).toBe(true);
  });

  test('another seed gives other customers', () => {
    const { customers } = createDemoCompany({ today: TEST_TODAY, seed: 2 }).tables;

    expect(customers.at(-1).name).not.toBe(tables.customers.at(-1).name);
  });

  test('another day keeps the same customers', () => {
    const { customers } = createDemoCompany({ today: '2027-06-19' }).tables;

    const describeCustomer = ({ id, name }) => `${id} ${name}`;
    expect(customers.map(describeCustomer)).toEqual(tables.customers.map(describeCustomer));
  });

  test('every seller has 10 to 14 customers due on a weekday', () => {
    const dueCounts = listDueCounts(listDates(28).filter((date) => getWeekday(date) <= 5));

    expect([Math.min(...dueCounts), Math.max(...dueCounts)]).toEqual([10, 14]);
  });

  test('every seller has customers due at the weekend', () => {
    expect(listDueCounts(listDates(28).filter((date) => getWeekday(date) > 5))).not.toContain(0);
  });

  test.each(listDates(7))('the scenario customers are due when today is %s', (today) => {
    const { customers } = createDemoCompany({ today, historyMonths: 1 }).tables;

    const absentCustomers = Object.values(SCENARIO_CUSTOMERS).filter(
      (customer) => !isCustomerDue(findById(customers, customer), today),
    );
    expect(absentCustomers).toEqual([SCENARIO_CUSTOMERS.missedVisit]);
  });

  test('the scenario products are in the catalogue under their ids', () => {
    const products = Object.values(SCENARIO_PRODUCTS);

    expect(products.map((product) => findById(tables.products, product))).toMatchObject(products);
  });

  test('La Marina Tapas owes 900.00 against a limit of 1000.00', () => {
    const debts = filterByCustomer(tables.debts, SCENARIO_CUSTOMERS.nearLimit);

    expect(sumDecimals(debts.map(({ amount }) => amount))).toBe('900.00');
    expect(findById(tables.customers, SCENARIO_CUSTOMERS.nearLimit).creditLimit).toBe('1000.00');
  });

  test('every debt equals the sum of its invoice lines', () => {
    const lineTotals = tables.debts.map(({ invoiceNo }) =>
      sumDecimals(
        tables.invoiceLines
          .filter((line) => line.invoiceNo === invoiceNo)
          .flatMap(({ net, tax }) => [net, tax]),
      ),
    );

    expect(lineTotals).toEqual(tables.debts.map(({ amount }) => amount));
  });

  test('history covers the 24 months before today', () => {
    const dates = [...new Set(tables.saleHistory.map(({ date }) => date))].sort();

    expect([dates[0], dates.at(-1)]).toEqual(['2025-01-12', '2027-01-10']);
  });

  test('every product has a picture', async () => {
    const photos = await Promise.all(tables.products.map(readProductPhoto));

    expect(photos.filter((photo) => photo.length > 0)).toHaveLength(200);
  });

  test('extreme content adds a 60-character name that owes 1,234,567.89', () => {
    const company = createDemoCompany({ today: TEST_TODAY, hasExtremeContent: true });

    expect(findById(company.tables.customers, EXTREME_CUSTOMER).name).toHaveLength(60);
    expect(filterByCustomer(company.tables.debts, EXTREME_CUSTOMER)).toMatchObject([
      { amount: '1234567.89' },
    ]);
  });
});

test('the seller benchmark profile has the stated row counts', () => {
  const company = createBenchmarkCompany({ today: TEST_TODAY, profile: 'seller' });

  const rowCounts = Object.entries(company.tables).map(([name, rows]) => [name, rows.length]);
  expect(Object.fromEntries(rowCounts)).toMatchObject({
    customers: 500,
    products: 5000,
    saleHistory: 50_000,
    debts: 1500,
    invoiceLines: 10_000,
  });
});
