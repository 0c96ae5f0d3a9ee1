import { getOrderDraft, hasOrderDraft } from '../../src/db/orderDrafts';
import { RecordLockedError, saveRecord } from '../../src/db/outbox';
import { getRecord } from '../../src/db/records';
import { typeLineField } from '../../src/domain/orderLines';
import { createOrderDraftStore, toDraft } from '../../src/stores/orderDraftStore';
import { buildOrder, buildProduct } from '../support/builders';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

const customerId = 'customer-1';
let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function createStore({ order = buildOrder({ lines: [] }), isCopy = false } = {}) {
  let idCount = 0;
  const store = createOrderDraftStore({
    database,
    draft: toDraft(order),
    isStored: false,
    isCopy,
    createId: () => `new-line-${++idCount}`,
    onError: () => {},
  });
  return { ...store.getState(), getState: store.getState };
}

const buildItems = (count) =>
  Array.from({ length: count }, (_, index) => ({ product: buildProduct({ id: `p${index}` }) }));
const getSavedOrder = () => getRecord(database, { kind: 'order', id: 'order-1' });

async function listStoredProductIds(store) {
  await store.waitForWrites();
  return (await getOrderDraft(database, { customerId })).lines.map((line) => line.productId);
}

test('a draft is stored and is not queued for upload', async () => {
  const store = createStore();

  store.addItems(buildItems(2));

  expect(await listStoredProductIds(store)).toEqual(['p0', 'p1']);
  expect(await getSavedOrder()).toBeNull();
});

test('mistyped text is stored with the draft', async () => {
  const store = createStore();
  store.addItems(buildItems(1));

  store.updateLine('new-line-1', (line) => typeLineField(line, 'qty', '1o'));
  await store.waitForWrites();

  expect((await getOrderDraft(database, { customerId })).lines[0].typedText).toEqual({ qty: '1o' });
});

test('a product that is already on the order is skipped', () => {
  const store = createStore();
  store.addItems(buildItems(1));

  expect(store.addItems(buildItems(2)).addedLineIds).toEqual(['new-line-2']);
});

test('an order stops at 1,000 lines', () => {
  const result = createStore().addItems(buildItems(1001));

  expect(result).toMatchObject({ addedLineIds: { length: 1000 }, isOverLineLimit: true });
});

test('a restored line returns to its position', async () => {
  const store = createStore();
  store.addItems(buildItems(3));
  const line = store.getState().lines[1];
  store.removeLines([line.id]);
  await store.waitForWrites();

  store.restoreLine(line);

  expect(await listStoredProductIds(store)).toEqual(['p0', 'p1', 'p2']);
});

test('an emptied draft is deleted', async () => {
  const store = createStore();
  store.addItems(buildItems(1));
  await store.waitForWrites();

  store.removeLines(['new-line-1']);
  await store.waitForWrites();

  expect(await hasOrderDraft(database, { customerId })).toBe(false);
});

test('the next write stores what a failed write did not', async () => {
  const store = createStore();
  jest.spyOn(database, 'transaction').mockRejectedValueOnce(new Error('disk full'));
  store.addItems(buildItems(1));
  await store.waitForWrites();

  store.updateHeader({ comment: 'Urgent' });

  expect(await listStoredProductIds(store)).toEqual(['p0']);
});

test('saving twice queues one order and leaves no draft', async () => {
  const store = createStore();
  store.addItems(buildItems(1));

  await Promise.all([store.saveOrder(), store.saveOrder()]);

  expect(await getSavedOrder()).toMatchObject({
    status: 'Ready',
    syncVersion: 1,
    totalNet: '10.00',
    totalTax: '1.00',
  });
  expect(await hasOrderDraft(database, { customerId })).toBe(false);
});

test('editing a Ready order leaves it unchanged until Save', async () => {
  await saveRecord(database, { kind: 'order', record: buildOrder() });
  const store = createStore({ order: await getSavedOrder(), isCopy: true });

  store.updateLine('line-1', (line) => typeLineField(line, 'qty', '9'));
  await store.waitForWrites();

  expect((await getSavedOrder()).lines[0].qty).toBe('3.000');
});

test('a working copy survives when its order was sent meanwhile', async () => {
  await seedDatabase(database, { orders: [buildOrder({ status: 'Sent' })] });
  const store = createStore({ order: buildOrder(), isCopy: true });
  store.updateHeader({ comment: 'Urgent' });

  await expect(store.saveOrder()).rejects.toThrow(RecordLockedError);

  expect((await getOrderDraft(database, { orderId: 'order-1' })).header.comment).toBe('Urgent');
});
