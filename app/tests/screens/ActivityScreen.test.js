import { screen } from '@testing-library/react-native';

import { saveRecord } from '../../src/db/outbox';
import { buildDebt, buildOrder, buildReceipt, buildRemark } from '../support/builders';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { REFERENCE_TABLES } from '../support/reportTables';

const RECORDS = { order: buildOrder(), receipt: buildReceipt(), remark: buildRemark() };
const TABLES = { ...REFERENCE_TABLES, debts: [buildDebt()] };

function renderSentActivity(
  tables = { orders: [RECORDS.order], receipts: [RECORDS.receipt], remarks: [RECORDS.remark] },
) {
  return renderApp({ tables: { ...TABLES, ...tables }, screen: 'Activity' });
}

function renderUnsentActivity(kind) {
  const prepare = (database) => saveRecord(database, { kind, record: RECORDS[kind] });
  return renderApp({ tables: TABLES, prepare, screen: 'Activity' });
}

test("a day's heading totals its entries", async () => {
  await renderSentActivity();

  expect(await screen.findByText('1 order · €40.00 collected · 1 remark')).toBeOnTheScreen();
});

test('level 1 hides the entries', async () => {
  await renderSentActivity();

  await pressControl('radio', '1');

  expect(await screen.findByText('Total €30.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Harbour Café/ })).toBeNull();
});

test('level 3 adds order lines and payments', async () => {
  await renderSentActivity();

  await pressControl('radio', '3');

  expect(await screen.findByText('3 × House red')).toBeOnTheScreen();
  expect(screen.getByText('Cash')).toBeOnTheScreen();
});

test.each([
  ['Customer', 'Harbour Café'],
  ['Item', 'House red'],
  ['Group', 'Wine'],
])('grouping by %s heads a card with %s', async (grouping, name) => {
  await renderSentActivity();

  await pressControl('radio', grouping);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test.each(['Bar chart', 'Area chart', 'Pie chart'])(
  'the %s states the amount ordered',
  async (name) => {
    await renderSentActivity();

    await pressControl('radio', name);

    expect(
      screen.getByRole('img', { name: new RegExp(`^${name} of orders.*€30.00`) }),
    ).toBeOnTheScreen();
  },
);

test.each([
  ['order', /Order/, 'OrderEditor'],
  ['receipt', /Receipt/, 'Collection'],
])('an unsent %s opens its editor', async (kind, name, expectedScreen) => {
  const { navigationRef } = await renderUnsentActivity(kind);

  await pressButton(name);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedScreen);
});

test.each([
  [/Order/, 'Order'],
  [/Receipt/, 'Receipt'],
])('a sent entry %s opens its view', async (name, expectedScreen) => {
  const { navigationRef } = await renderSentActivity();

  await pressButton(name);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedScreen);
});

test('an unsent remark is edited in place', async () => {
  await renderUnsentActivity('remark');

  await pressButton(/Ask for Ana/);
  await screen.findByDisplayValue('Ask for Ana');
  await fillField('Remark', 'Ask for Rosa');
  await pressButton('Save remark');

  expect(await screen.findByRole('button', { name: /Ask for Rosa/ })).toBeOnTheScreen();
});

test('a sent remark opens read-only', async () => {
  await renderSentActivity();

  await pressButton(/Ask for Ana/);

  expect(screen.getByText('Ask for Ana')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save remark' })).toBeNull();
});

test('grouping by item without orders leads back to the dates', async () => {
  await renderSentActivity({ receipts: [RECORDS.receipt] });
  await pressControl('radio', 'Item');

  await pressButton('Group by date');

  expect(await screen.findByText('€40.00 collected')).toBeOnTheScreen();
});

test('a period without records says so', async () => {
  await renderSentActivity({});

  expect(await screen.findByText('No activity in this period')).toBeOnTheScreen();
});
