import { listBarCategories, listPieSlices } from '../../src/domain/chartSeries';

const createRows = (amounts) => amounts.map((amount) => ({ amount, previousAmount: '1.00' }));
const SIX_ROWS = createRows(['60.00', '50.00', '40.00', '30.00', '20.00', '10.00']);

test('six rows are charted without "Other"', () => {
  expect(listBarCategories(SIX_ROWS, { rowCount: 6, amount: '210.00' })).toEqual(SIX_ROWS);
});

test('"Other" holds all rows after the fifth, including those not loaded', () => {
  const totals = { rowCount: 500, amount: '1200.10', previousAmount: '500.00' };
  expect(listBarCategories(SIX_ROWS, totals).slice(5)).toEqual([
    { isOther: true, amount: '1000.10', previousAmount: '495.00' },
  ]);
});

test('a pie shares out the positive rows and reports the negative amount', () => {
  const rows = createRows(['75.00', '25.00', '0.00', '-40.00']);
  expect(
    listPieSlices(rows, { amount: '60.00', positiveAmount: '100.00', positiveCount: 2 }),
  ).toMatchObject({
    slices: [{ percentage: '75' }, { percentage: '25' }],
    negativeAmount: '-40.00',
  });
});

test('a pie of zeros has no slices', () => {
  expect(
    listPieSlices(createRows(['0.00']), {
      amount: '0.00',
      positiveAmount: '0.00',
      positiveCount: 0,
    }),
  ).toEqual({ slices: [], negativeAmount: null });
});
