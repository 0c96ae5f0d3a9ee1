import { dismissRefusedSave, RecordLockedError, saveRecord } from '../../src/db/outbox';
import { uploadOutbox } from '../../src/sync/upload';
import { buildOrder, buildRemark } from '../support/builders';
import {
  createFailure,
  createScriptedApi,
  createUploadResponder,
  holdNextCall,
} from '../support/scriptedApi';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

let database;
let apiClient;

const runUpload = () => uploadOutbox({ database, apiClient, includesPending: true });
const saveOrder = (fields) => saveRecord(database, { kind: 'order', record: buildOrder(fields) });
const saveRemark = (fields) =>
  saveRecord(database, { kind: 'remark', record: buildRemark(fields) });
const listBatchSizes = () => apiClient.upload.mock.calls.map(([batch]) => batch.orders.length);

const answerWithConflict = (serverSyncVersion) =>
  createUploadResponder(() => ({ status: 'Conflict', isStored: false, serverSyncVersion }));

async function saveOrders(count, fields) {
  for (let index = 1; index <= count; index += 1)
    await saveOrder({ id: `order-${index}`, ...fields });
}

async function listStatuses(view = 'orders') {
  const rows = await database.getAll(`SELECT status FROM ${view} ORDER BY id`);
  return rows.map(({ status }) => status);
}

beforeEach(async () => {
  database = await seedDatabase(await createTestDatabase(), {});
  apiClient = createScriptedApi();
});

test('an uploaded order becomes Sent', async () => {
  await saveOrder();

  await runUpload();

  expect(await listStatuses()).toEqual(['Sent']);
});

test('an empty outbox makes no request', async () => {
  await runUpload();

  expect(apiClient.checkHealth).not.toHaveBeenCalled();
});

test('a failed health check locks nothing', async () => {
  await saveOrder();
  apiClient.checkHealth.mockImplementation(createFailure('offline'));

  await expect(runUpload()).rejects.toMatchObject({ kind: 'offline' });

  expect(await listStatuses()).toEqual(['Ready']);
});

test('an order is read-only from the start of its request', async () => {
  await saveOrder();
  const request = holdNextCall(apiClient.upload);
  runUpload();
  await request.started;

  await expect(saveOrder()).rejects.toThrow(RecordLockedError);
});

test('after a lost response the order is Sending', async () => {
  await saveOrder();
  apiClient.upload.mockImplementationOnce(createFailure('offline'));

  await expect(runUpload()).rejects.toMatchObject({ kind: 'offline' });

  expect(await listStatuses()).toEqual(['Sending']);
});

test('a retry sends exactly the same content', async () => {
  await saveOrder();
  apiClient.upload.mockImplementationOnce(createFailure('timeout'));
  await runUpload().catch(() => {});

  await runUpload();

  const [[firstBatch], [secondBatch]] = apiClient.upload.mock.calls;
  expect(secondBatch).toEqual(firstBatch);
});

test('a stored order is resent until a download contains it', async () => {
  await saveOrder();
  await runUpload();
  await runUpload();
  await seedDatabase(database, { orders: [buildOrder()] });

  await runUpload();

  expect(listBatchSizes()).toEqual([1, 1]);
});

test('a remark edited during its upload stays Pending', async () => {
  await saveRemark();
  const request = holdNextCall(apiClient.upload);
  const upload = runUpload();
  await request.started;

  await saveRemark({ text: 'Edited' });
  request.release();
  await upload;

  expect(await database.getAll('SELECT text, status FROM remarks')).toEqual([
    { text: 'Edited', status: 'Pending' },
  ]);
});

test('each record gets its own result', async () => {
  await saveOrders(3);
  const rejection = { status: 'Rejected', rejectionReason: 'Wrong total', isStored: false };
  apiClient.upload.mockImplementation(
    createUploadResponder(({ id }) => id === 'order-2' && rejection),
  );

  await runUpload();

  expect(await listStatuses()).toEqual(['Sent', 'Rejected', 'Sent']);
});

test('a save that the server did not store is not sent again', async () => {
  await saveOrder();
  apiClient.upload.mockImplementation(
    createUploadResponder(() => ({ status: 'Rejected', isStored: false })),
  );
  await runUpload();

  await runUpload();

  expect(listBatchSizes()).toEqual([1]);
});

describe('batches', () => {
  test('hold at most 200 records', async () => {
    await saveOrders(201);

    await runUpload();

    expect(listBatchSizes()).toEqual([200, 1]);
  });

  test('are limited in bytes, not characters', async () => {
    await saveOrders(3, { comment: 'é'.repeat(200_000) });

    await runUpload();

    expect(listBatchSizes()).toEqual([2, 1]);
  });

  test('halve after a timeout', async () => {
    await saveOrders(4);
    apiClient.upload.mockImplementationOnce(createFailure('timeout'));

    await runUpload();

    expect(listBatchSizes()).toEqual([4, 2, 2]);
  });

  test('are not repeated after a 5xx', async () => {
    await saveOrders(4);
    apiClient.upload.mockImplementation(createFailure('server', 500));

    await expect(runUpload()).rejects.toMatchObject({ kind: 'server' });

    expect(listBatchSizes()).toEqual([4]);
  });

  test('are split until the record behind a 413 is alone', async () => {
    await saveOrders(3);
    apiClient.upload.mockImplementation((batch) =>
      batch.orders.some(({ id }) => id === 'order-2')
        ? createFailure('refused', 413)()
        : createUploadResponder()(batch),
    );

    await runUpload();

    expect(await listStatuses()).toEqual(['Sent', 'Rejected', 'Sent']);
  });

  test('leave out a record over 5 MB, which is Rejected', async () => {
    await saveOrder({ comment: 'x'.repeat(5_000_000) });
    await saveOrder({ id: 'order-2' });

    await runUpload();

    expect([await listStatuses(), listBatchSizes()]).toEqual([['Rejected', 'Sent'], [1]]);
  });
});

describe('conflicts', () => {
  async function uploadConflictingCorrection() {
    await seedDatabase(database, { orders: [buildOrder({ status: 'Rejected' })] });
    await saveOrder({ comment: 'Mine' });
    apiClient.upload.mockImplementationOnce(answerWithConflict(2));
    await runUpload();
    await seedDatabase(database, { orders: [buildOrder({ syncVersion: 2, comment: 'Theirs' })] });
  }

  test("the user's edit stays visible after a download", async () => {
    await uploadConflictingCorrection();

    expect(await database.getAll('SELECT comment, hasConflict FROM orders')).toEqual([
      { comment: 'Mine', hasConflict: 1 },
    ]);
  });

  test("dismissing the edit shows the server's version", async () => {
    await uploadConflictingCorrection();

    await dismissRefusedSave(database, { kind: 'order', id: 'order-1' });

    expect(await database.getAll('SELECT comment FROM orders')).toEqual([{ comment: 'Theirs' }]);
  });

  test('the last upload of a remark wins', async () => {
    await saveRemark();
    apiClient.upload.mockImplementationOnce(answerWithConflict(4));

    await runUpload();

    expect(await database.getAll('SELECT syncVersion, status FROM remarks')).toEqual([
      { syncVersion: 5, status: 'Sent' },
    ]);
  });

  test('a remark that is refused twice is a conflict', async () => {
    await saveRemark();
    apiClient.upload.mockImplementation(answerWithConflict(4));

    await runUpload();

    expect(await database.getAll('SELECT hasConflict FROM remarks')).toEqual([{ hasConflict: 1 }]);
  });

  test('a remark that was already stored does not overwrite a later edit', async () => {
    await saveRemark();
    await runUpload();
    apiClient.upload.mockImplementationOnce(answerWithConflict(2));

    await runUpload();

    expect(await database.getAll('SELECT syncVersion, hasConflict FROM remarks')).toEqual([
      { syncVersion: 1, hasConflict: 0 },
    ]);
  });
});
