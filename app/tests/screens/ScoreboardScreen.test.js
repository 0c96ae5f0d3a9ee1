import { fireEvent, screen } from '@testing-library/react-native';

import { buildCustomer } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildHistoryRows, REFERENCE_TABLES, SALES_TABLES } from '../support/reportTables';

const renderScoreboard = (options) =>
  renderApp({ tables: SALES_TABLES, screen: 'Scoreboard', ...options });
const findRow = (name) => screen.findByRole('button', { name: new RegExp(`^${name}`) });
const findChart = (name) => screen.findByRole('img', { name });
const chooseOption = (name) => pressControl('radio', name);

async function changeOption(role, name) {
  await pressButton('Report options');
  await pressControl(role, name);
  await pressButton('Done');
}

test('a row shows its amount and its change', async () => {
  await renderScoreboard();

  expect(await findRow('Wine')).toHaveTextContent('Wine€120.00+20%');
});

test('a previous period of zero shows "New"', async () => {
  await renderScoreboard();

  expect(await findRow('Cheese')).toHaveTextContent('Cheese€50.00New');
});

test('"Report only" replaces the chart with every figure of each row', async () => {
  await renderScoreboard();

  await chooseOption('Report only');

  expect(screen.queryByRole('img')).toBeNull();
  expect(await findRow('Wine')).toHaveTextContent(
    /Previous €100.00Statistical €143.00Promotions €5.00Discounts €18.00/,
  );
});

test.each([
  ['switch', 'Include tax', 'Wine€132.00+20%'],
  ['switch', 'Average price', 'Wine€120.00+20%Average price €15.00'],
  ['switch', 'Compare with previous period', 'Wine€120.00'],
  ['radio', 'Percentage', 'Wine€120.00+20%Discounts 13%'],
  ['radio', 'Units', 'Wine€120.00+20%Discounts 1.04 units'],
  ['radio', 'Promotions', 'Wine€5.00New'],
])('the %s "%s" changes the row to "%s"', async (role, name, expectedText) => {
  await renderScoreboard();

  await changeOption(role, name);

  expect(await findRow('Wine')).toHaveTextContent(expectedText);
});

test('a row opens its history with the same period and total', async () => {
  await renderScoreboard();
  await chooseOption('6M');
  await chooseOption('Customer');

  await pressButton(/^Harbour Café.*€220.00/);

  expect(await screen.findByLabelText('Sales, without tax: €220.00')).toBeOnTheScreen();
});

test('a row ranked by statistical amount opens a history with that total', async () => {
  await renderScoreboard();
  await changeOption('radio', 'Statistical');

  await pressButton(/^Wine.*€143.00/);

  expect(await screen.findByLabelText('Statistical, without tax: €143.00')).toBeOnTheScreen();
  expect(await findRow('House red')).toHaveTextContent(/€143.00/);
});

test('touching the chart shows the nearest value and its previous one', async () => {
  await renderScoreboard();

  await fireEvent(await findChart(/^Area chart/), 'responderGrant', {
    nativeEvent: { locationX: 275, locationY: 50 },
  });

  expect(screen.getByText('4 Jan – 11 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('Previous €100.00')).toBeOnTheScreen();
});

test.each(['Bar chart', 'Pie chart'])(
  'a %s of 500 rows shows five and "Other"',
  async (chartName) => {
    const customers = Array.from({ length: 500 }, (_, index) =>
      buildCustomer({ id: `c${index}`, code: `C-${index}`, name: `Bar ${index}` }),
    );
    const saleHistory = buildHistoryRows(
      customers.map(({ id }) => ({ customerId: id, net: '2.00' })),
    );
    await renderScoreboard({ tables: { ...REFERENCE_TABLES, customers, saleHistory } });

    await chooseOption('Customer');
    await chooseOption(chartName);

    expect(
      await findChart(/by customer. Bar 0, €2.00; .*Bar 4, €2.00; Other, €990.00$/),
    ).toBeOnTheScreen();
  },
);

test.each(['0.00', '-30.00'])('every chart draws a single row of %s', async (net) => {
  await renderScoreboard({
    tables: { ...REFERENCE_TABLES, saleHistory: buildHistoryRows([{ net }]) },
  });

  for (const chartName of ['Bar chart', 'Area chart', 'Pie chart']) {
    await chooseOption(chartName);
    const chart = await findChart(new RegExp(`^${chartName}`));
    expect(
      JSON.stringify(chart.toJSON(), (key, value) => (Number.isNaN(value) ? 'NaN' : value)),
    ).not.toContain('NaN');
  }
});

test('a pie says which negative amounts it leaves out', async () => {
  const saleHistory = buildHistoryRows([
    { net: '80.00' },
    { productId: 'product-2', net: '-30.00' },
  ]);
  await renderScoreboard({ tables: { ...REFERENCE_TABLES, saleHistory } });

  await chooseOption('Pie chart');

  expect(screen.getByText('Negative amounts of -€30.00 are not drawn.')).toBeOnTheScreen();
});

describe('the custom period', () => {
  test('is refused when it ends before it starts', async () => {
    await renderScoreboard();
    await chooseOption('Year');
    await chooseOption('Custom');

    await pressButton('To: 11 Jan 2027');
    await pressButton('2026-12-31');

    expect(screen.getByText('The end date cannot be before the start date.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show this period' })).toBeDisabled();
  });

  test('applies the picked dates', async () => {
    await renderScoreboard();
    await chooseOption('Custom');

    await pressButton('From: 12 Oct 2026');
    await pressButton('2026-10-13');
    await pressButton('Show this period');

    expect(await screen.findByText('Total €140.00')).toBeOnTheScreen();
  });

  test('offers last month', async () => {
    await renderScoreboard();
    await chooseOption('Custom');

    await pressButton('Last month');

    expect(await screen.findByText('Total €50.00')).toBeOnTheScreen();
  });
});

test.each([
  ['2026-11-01', 'History on this phone starts on 1 Nov 2026, so this period is incomplete.'],
  ['2026-08-01', 'History on this phone starts on 1 Aug 2026, so the comparison is incomplete.'],
])('history from %s says what is incomplete', async (historyFrom, expectedMessage) => {
  await renderScoreboard({ header: { historyFrom } });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an empty period offers a longer one', async () => {
  await renderScoreboard({
    tables: { ...REFERENCE_TABLES, saleHistory: buildHistoryRows([{ date: '2026-09-01' }]) },
  });
  expect(await screen.findByText('No history in this period')).toBeOnTheScreen();

  await pressButton('See the last 24 months');

  expect(await screen.findByText('Total €30.00')).toBeOnTheScreen();
});
