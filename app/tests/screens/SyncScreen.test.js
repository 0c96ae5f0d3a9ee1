import { act, screen } from '@testing-library/react-native';

import { saveRecord } from '../../src/db/outbox';
import {
  buildCustomer,
  buildDebt,
  buildOrder,
  buildProduct,
  buildReceipt,
  buildRemark,
  buildUser,
} from '../support/builders';
import { buildDownloadPage } from '../support/downloadPages';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createFailure,
  createScriptedApi,
  createUploadResponder,
  waitForAbort,
} from '../support/scriptedApi';

const TABLES = {
  customers: [buildCustomer()],
  products: [buildProduct(), buildProduct({ id: 'product-2' })],
  debts: ['a', 'b', 'c'].map((id) => buildDebt({ id })),
};
const OFFLINE_MESSAGE = 'No connection; work continues offline.';
let api;

const saveOrder = (database) => saveRecord(database, { kind: 'order', record: buildOrder() });

const renderSync = (options) =>
  renderApp({ tables: TABLES, screen: 'Sync', isOnline: true, api, ...options });

beforeEach(() => {
  api = createScriptedApi();
});

test('the first sync ends with the counts and the time', async () => {
  api.download.mockResolvedValueOnce(buildDownloadPage({ tables: TABLES }));

  await renderSync({ tables: null, screen: undefined });

  expect(await screen.findByLabelText('Debts: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Customers: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Products: 2')).toBeOnTheScreen();
  expect(screen.getByText('Last sync today, 10:00')).toBeOnTheScreen();
});

test('progress follows the downloaded rows', async () => {
  const header = { rowCounts: { customers: 1, debts: 3, products: 5, saleHistory: 3 } };
  const progress = { done: 6, total: 12 };
  api.download
    .mockResolvedValueOnce(buildDownloadPage({ tables: TABLES, header, progress, hasMore: true }))
    .mockImplementationOnce(waitForAbort);

  await renderSync({ tables: null, screen: undefined });

  expect(await screen.findByText('Products and prices: 2 of 5')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  expect(screen.getByRole('button', { name: 'Changes only' })).toBeDisabled();
});

test('a saved order is listed as a pending upload', async () => {
  await renderSync({ prepare: saveOrder });

  expect(await screen.findByText('1 pending upload')).toBeOnTheScreen();
  expect(screen.getByText('Order · €33.00')).toBeOnTheScreen();
});

test('"Changes only" reports what it sent', async () => {
  async function prepare(database) {
    await saveOrder(database);
    await saveRecord(database, { kind: 'receipt', record: buildReceipt() });
  }
  await renderSync({ prepare });

  await pressButton('Changes only');

  expect(await screen.findByText('Sent 1 order and 1 receipt')).toBeOnTheScreen();
  expect(await screen.findByText('0 pending uploads')).toBeOnTheScreen();
});

test('"Changes only" shows progress while it waits for an automatic download', async () => {
  const { services } = await renderSync();
  await screen.findByRole('heading', { name: 'Up to date' });
  api.download.mockImplementation(waitForAbort);
  await act(async () => services.pushService.emitMessage());

  await pressButton('Changes only');

  expect(await screen.findByRole('heading', { name: 'Syncing…' })).toBeOnTheScreen();
});

test('a push turns a Sent order Accepted without a tap', async () => {
  const { services } = await renderSync({ tables: { orders: [buildOrder({ status: 'Sent' })] } });
  await screen.findByText('Sent');
  api.download.mockResolvedValue(buildDownloadPage({ tables: { orders: [buildOrder()] } }));

  await act(async () => services.pushService.emitMessage());

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

test('offline, it says that work continues', async () => {
  await renderSync({ isOnline: false });

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('a timeout has its own state', async () => {
  api.download.mockImplementation(createFailure('timeout'));

  await renderSync();

  expect(await screen.findByRole('heading', { name: 'No answer in time' })).toBeOnTheScreen();
});

test('Retry after a 5xx sends the pending order', async () => {
  api.upload.mockImplementationOnce(createFailure('server', 500));
  await renderSync({ prepare: saveOrder });
  await pressButton('Changes only');

  await pressButton('Retry');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('a 401 returns to sign-in and keeps the queue', async () => {
  api.upload.mockImplementation(createFailure('unauthorized', 401));
  const { database } = await renderSync({ prepare: saveOrder });

  await pressButton('Changes only');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await database.getAll('SELECT id FROM outbox')).toEqual([{ id: 'order-1' }]);
});

test("a Rejected order shows the ERP's reason and opens its editor", async () => {
  const order = buildOrder({ status: 'Rejected', rejectionReason: 'House red is no longer sold.' });
  const { navigationRef } = await renderSync({ tables: { ...TABLES, orders: [order] } });
  await screen.findByText('House red is no longer sold.');

  await pressButton('Edit order');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'OrderEditor',
    params: { customerId: 'customer-1', orderId: 'order-1' },
  });
});

test('a discarded order needs no attention', async () => {
  const order = buildOrder({ status: 'Rejected', resolution: 'discarded' });

  await renderSync({ tables: { orders: [order] } });

  expect(await screen.findByText('Discarded')).toBeOnTheScreen();
  expect(screen.queryByText('Needs your attention')).toBeNull();
});

test('a conflict is dismissed after a confirmation', async () => {
  api.upload.mockImplementation(
    createUploadResponder(() => ({ status: 'Conflict', isStored: false })),
  );
  const { database } = await renderSync({ prepare: saveOrder });
  await pressButton('Changes only');

  await pressButton('Dismiss');
  await pressButton('Dismiss change');

  expect(await database.getAll('SELECT id FROM outbox')).toEqual([]);
});

test('a Rejected remark can be deleted', async () => {
  await renderSync({ tables: { remarks: [buildRemark({ status: 'Rejected' })] } });

  await pressButton('Delete');
  await pressButton('Delete remark');

  expect(await screen.findByText('Remark deleted · Ask for Ana')).toBeOnTheScreen();
});

test("a manager sees no seller's uploads", async () => {
  const user = buildUser({ role: 'manager', sellerCode: '', managedSellerCodes: ['S1'] });
  const tables = { orders: [buildOrder({ status: 'Rejected' })] };

  await renderSync({ user, tables, isOnline: false });

  expect(await screen.findByText('On this phone')).toBeOnTheScreen();
  expect(screen.queryByText('Harbour Café')).toBeNull();
});

describe('on a tab', () => {
  test.each([
    ['Synced', {}],
    ['Offline', { isOnline: false }],
    ['1 to send', { prepare: saveOrder }],
    ['1 to fix', { tables: { orders: [buildOrder({ status: 'Rejected' })] } }],
  ])('the pill says "%s"', async (text, options) => {
    await renderSync({ screen: undefined, ...options });

    expect(await screen.findByRole('button', { name: `Sync status: ${text}` })).toBeOnTheScreen();
  });

  test('a notice tells of work unsent for hours', async () => {
    const { services } = await renderSync({ screen: undefined, prepare: saveOrder });

    services.clock.setNow(new Date(2027, 0, 11, 13, 1));
    await act(async () => services.appState.setActive(true));

    expect(await screen.findByText(/^Work has waited unsent since today, 10:00/)).toBeOnTheScreen();
  });

  test('the correction of an old order raises no notice at once', async () => {
    const order = buildOrder({ status: 'Rejected', createdAt: '2027-01-04T09:00:00.000Z' });
    const prepare = (database) => saveRecord(database, { kind: 'order', record: order });

    await renderSync({ screen: undefined, tables: { orders: [order] }, prepare });

    await screen.findByRole('button', { name: 'Sync status: 1 to send' });
    expect(screen.queryByText(/^Work has waited unsent/)).toBeNull();
  });

  test('the pill of a covered tab follows a save', async () => {
    const { database } = await renderSync();

    await act(() => saveOrder(database));

    expect(
      await screen.findByLabelText('Sync status: 1 to send', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('a notice tells of data over a day old', async () => {
    const { services } = await renderSync({ screen: undefined, isOnline: false });

    services.clock.setNow(new Date(2027, 0, 12, 10, 1));
    await act(async () => services.appState.setActive(true));

    expect(await screen.findByText(/on this phone are over a day old/)).toBeOnTheScreen();
  });
});
