import { RecordLockedError, removeUnsentRecord, saveRecord } from '../../src/db/outbox';
import { getRecord } from '../../src/db/records';
import { getUploadSummary } from '../../src/db/syncQueries';
import { buildOrder, buildReceipt, buildRemark } from '../support/builders';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

const ORDER_KEY = { kind: 'order', id: 'order-1' };
let database;

const saveOrder = (fields) => saveRecord(database, { kind: 'order', record: buildOrder(fields) });
const saveRemark = (fields) =>
  saveRecord(database, { kind: 'remark', record: buildRemark(fields) });

beforeEach(async () => {
  database = await createTestDatabase();
});

test('a saved order reads back unchanged, Ready and editable', async () => {
  await saveOrder({ comment: `O'Brien's "back" door` });

  expect(await getRecord(database, ORDER_KEY)).toEqual({
    ...buildOrder({ comment: `O'Brien's "back" door`, status: 'Ready' }),
    isEditable: true,
    isEffective: true,
    wasSent: false,
    hasConflict: false,
  });
});

test('a saved receipt is Pending', async () => {
  await saveRecord(database, { kind: 'receipt', record: buildReceipt() });

  expect(await database.getAll('SELECT status, total FROM receipts')).toEqual([
    { status: 'Pending', total: 4000 },
  ]);
});

test('each save increments syncVersion', async () => {
  await saveOrder();

  expect(await saveOrder()).toEqual({ syncVersion: 2 });
});

test.each(['Sent', 'Accepted'])('a %s order cannot be saved again', async (status) => {
  await seedDatabase(database, { orders: [buildOrder({ status })] });

  await expect(saveOrder()).rejects.toThrow(RecordLockedError);
});

test('a correction replaces its Rejected order in the view', async () => {
  const rejectedOrder = buildOrder({ status: 'Rejected', rejectionReason: 'No', syncVersion: 3 });
  await seedDatabase(database, { orders: [rejectedOrder] });

  await saveOrder({ comment: 'Corrected' });

  expect(
    await database.getAll('SELECT comment, status, rejectionReason, syncVersion FROM orders'),
  ).toEqual([{ comment: 'Corrected', status: 'Ready', rejectionReason: '', syncVersion: 4 }]);
});

test('a resolved order cannot be saved again', async () => {
  await saveOrder({ resolution: 'discarded' });

  await expect(saveOrder()).rejects.toThrow(RecordLockedError);
});

test('an Accepted remark stays editable', async () => {
  await seedDatabase(database, { remarks: [buildRemark()] });

  expect(await saveRemark({ text: 'Ask for Luis' })).toEqual({ syncVersion: 2 });
});

test('a deleted remark is hidden', async () => {
  await seedDatabase(database, { remarks: [buildRemark()] });

  await saveRemark({ deleted: true });

  expect(await getRecord(database, { kind: 'remark', id: 'remark-1' })).toBeNull();
});

test('deletion of a remark is final', async () => {
  await saveRemark({ deleted: true });

  await expect(saveRemark()).rejects.toThrow(RecordLockedError);
});

test('an order that never left the phone can be removed', async () => {
  await saveOrder();

  await removeUnsentRecord(database, ORDER_KEY);

  expect(await getRecord(database, ORDER_KEY)).toBeNull();
});

test('the correction of an order that the server holds cannot be removed', async () => {
  await seedDatabase(database, { orders: [buildOrder({ status: 'Rejected' })] });
  await saveOrder();

  await expect(removeUnsentRecord(database, ORDER_KEY)).rejects.toThrow(RecordLockedError);
});

test('a second edit keeps the time of the first unsent save', async () => {
  await saveOrder();
  jest.spyOn(database.clock, 'now').mockReturnValueOnce(new Date(2027, 0, 11, 12));

  await saveOrder({ comment: 'Edited' });

  const { oldestPendingAt } = await getUploadSummary(database, { sellerCode: 'S1' });
  expect(new Date(oldestPendingAt)).toEqual(new Date(2027, 0, 11, 10));
});
