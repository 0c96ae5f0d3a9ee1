import Big from 'big.js';

import { createBenchmarkCompany } from '../../../dev/fixtures';
import { getHistory } from '../../src/db/historyQueries';
import { getScoreboard } from '../../src/db/scoreboardQueries';
import { resolvePeriod } from '../../src/domain/reportPeriod';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

// The expected values come from the wire rows with big.js, and share no code with the queries.
const TODAY = '2027-03-31';
const PERIODS = [
  ...['1M', '2M', '3M', '6M', 'year'].map((preset) => ({ preset })),
  { preset: 'custom', from: '2026-02-10', to: '2026-11-03' },
];
const MEASURE_FIELDS = {
  sale: ['net', 'tax'],
  statistical: ['net', 'tax', 'discount', 'promoAmount'],
  promotion: ['promoAmount'],
  discount: ['discount'],
};
const SCOPE_FIELDS = { customer: 'customerId', item: 'productId', group: 'groupId' };

const { tables } = createBenchmarkCompany({
  today: TODAY,
  seed: 8,
  sellerCount: 2,
  customersPerSeller: 6,
  productCount: 40,
  salesPerCustomer: 24,
});
const products = tables.products
  .map((product, index) => (index % 9 === 0 ? { ...product, groupId: null } : product))
  .slice(0, -3);
const negateRow = (row) =>
  Object.fromEntries(
    ['qty', ...MEASURE_FIELDS.statistical].map((field) => [field, Big(row[field]).neg().toFixed()]),
  );
const saleHistory = tables.saleHistory.map((row, index) =>
  index % 7 === 0 ? { ...row, ...negateRow(row) } : row,
);
const labelledRows = saleHistory.map((row) => ({
  ...row,
  groupId: products.find(({ id }) => id === row.productId)?.groupId ?? '',
  sellerCode: tables.customers.find(({ id }) => id === row.customerId).sellerCode,
}));

function selectRows({ from, to }, fields) {
  const matchesFields = (row) =>
    Object.entries(fields).every(([name, value]) => value === null || row[name] === value);
  return labelledRows.filter((row) => row.date >= from && row.date <= to && matchesFields(row));
}

function sumFields(rows, fields, includesTax) {
  const values = rows.flatMap((row) =>
    fields.filter((field) => includesTax || field !== 'tax').map((field) => row[field]),
  );
  return values.reduce((sum, value) => sum.plus(value), Big(0)).toFixed(2);
}

const sumMeasures = (rows, includesTax) =>
  Object.fromEntries(
    Object.entries(MEASURE_FIELDS).map(([measure, fields]) => [
      measure,
      sumFields(rows, fields, includesTax),
    ]),
  );

let database;
beforeAll(async () => {
  const { sellers, routes, customers, productGroups } = tables;
  database = await seedDatabase(
    await createTestDatabase(),
    { sellers, routes, customers, productGroups, products, saleHistory },
    { header: { historyFrom: '2025-01-01' } },
  );
});

describe.each(PERIODS)('period $preset', (period) => {
  const { range, previousRange } = resolvePeriod(period, TODAY);

  describe.each([
    { sellerCode: null, includesTax: false, measure: 'sale' },
    { sellerCode: 'S02', includesTax: true, measure: 'statistical' },
  ])('%j', (options) => {
    const { sellerCode, includesTax, measure } = options;
    const loadScoreboard = (dimension) =>
      getScoreboard(database, { ...options, dimension, range, previousRange, rowLimit: 1000 });

    function calculateExpected(fields) {
      const filter = { kind: 'sale', sellerCode, ...fields };
      const current = sumMeasures(selectRows(range, filter), includesTax);
      const previous = sumMeasures(selectRows(previousRange, filter), includesTax);
      return { ...current, amount: current[measure], previousAmount: previous[measure] };
    }

    test.each(Object.keys(SCOPE_FIELDS))(
      'each row and the totals by %s are exact',
      async (dimension) => {
        const { rows, totals } = await loadScoreboard(dimension);
        const scopeField = SCOPE_FIELDS[dimension];
        const salesRows = [range, previousRange].flatMap((dates) =>
          selectRows(dates, { kind: 'sale', sellerCode }),
        );
        expect(new Set(rows.map(({ id }) => id))).toEqual(
          new Set(salesRows.map((row) => row[scopeField])),
        );
        expect(rows).toMatchObject(rows.map(({ id }) => calculateExpected({ [scopeField]: id })));
        expect(totals).toMatchObject(calculateExpected({}));
      },
    );

    test.each(Object.keys(SCOPE_FIELDS))(
      'the history behind each %s has its total',
      async (dimension) => {
        for (const { id, sale, qty } of (await loadScoreboard(dimension)).rows) {
          const scope = { [SCOPE_FIELDS[dimension]]: id, sellerCode };
          const history = await getHistory(database, {
            scope,
            kind: 'sale',
            dimension: 'date',
            range,
            includesTax,
            rowLimit: 1,
          });
          expect(history.totals).toMatchObject({ sale, qty });
        }
      },
    );

    test('the trend adds up to the totals of both periods', async () => {
      const { trend } = await loadScoreboard('group');
      const previousBuckets = trend.map((bucket) => bucket.previous).filter(Boolean);
      expect(calculateExpected({})).toMatchObject({
        amount: sumFields(trend, ['amount']),
        previousAmount: sumFields(previousBuckets, ['amount']),
      });
    });
  });

  test.each(
    ['sale', 'storage', 'packaging'].flatMap((kind) =>
      ['item', 'customer', 'date'].map((dimension) => [kind, dimension]),
    ),
  )('the %s history by %s is exact', async (kind, dimension) => {
    const { rows, totals } = await getHistory(database, {
      scope: {},
      kind,
      dimension,
      range,
      includesTax: true,
      rowLimit: 1000,
    });
    const sumRows = (fields) => sumMeasures(selectRows(range, { kind, ...fields }), true);
    expect(rows).toMatchObject(
      rows.map(({ id }) => sumRows({ [SCOPE_FIELDS[dimension] ?? 'date']: id })),
    );
    expect(totals).toMatchObject(sumRows({}));
  });
});
