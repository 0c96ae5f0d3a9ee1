import { saveRecord } from '../../src/db/outbox';
import { getSyncState } from '../../src/db/syncState';
import { synchronize } from '../../src/sync/synchronize';
import {
  buildIncident,
  buildOrder,
  buildProduct,
  buildRemark,
  buildUser,
} from '../support/builders';
import { buildDownloadPage, TEST_NOW } from '../support/downloadPages';
import { createFailure, createScriptedApi, createUploadResponder } from '../support/scriptedApi';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

let database;
let apiClient;

const runSync = (options) => synchronize({ database, apiClient, mode: 'diff', ...options });
const listQueries = () => apiClient.download.mock.calls.map(([query]) => query);
const listProductIds = async () =>
  (await database.getAll('SELECT id FROM products ORDER BY id')).map(({ id }) => id);

function queuePage({ productId, ...page }) {
  const tables = productId ? { products: [buildProduct({ id: productId })] } : page.tables;
  apiClient.download.mockResolvedValueOnce(buildDownloadPage({ ...page, tables }));
}

async function interruptDownload(header) {
  queuePage({ productId: 'first', header, hasMore: true, cursor: 'page-2' });
  apiClient.download.mockImplementationOnce(createFailure('offline'));
  await runSync().catch(() => {});
  apiClient.download.mockClear();
}

beforeEach(async () => {
  database = await createTestDatabase();
  apiClient = createScriptedApi();
});

test('"Changes only" on a new phone downloads in full', async () => {
  await runSync();

  expect(listQueries()).toEqual([{ mode: 'full' }]);
});

test('a sync records its time', async () => {
  await runSync({ mode: 'full' });

  expect(await getSyncState(database)).toMatchObject({
    lastFullAt: TEST_NOW.toISOString(),
    lastDiffAt: null,
  });
});

test('an interrupted download resumes at its page, then fetches later changes', async () => {
  await interruptDownload({});
  queuePage({ productId: 'second', header: null, cursor: 'end' });

  await runSync();

  expect(listQueries().map(({ cursor }) => cursor)).toEqual(['page-2', 'end']);
  expect(await listProductIds()).toEqual(['first', 'second']);
});

test('"Full" replaces an interrupted differential download', async () => {
  await seedDatabase(database, {});
  await interruptDownload({ isFull: false });

  await runSync({ mode: 'full' });

  expect(listQueries()).toEqual([{ mode: 'full' }]);
});

test('a reset discards the pages staged so far', async () => {
  await interruptDownload({});
  queuePage({ productId: 'second', reset: true });

  await runSync();

  expect(await listProductIds()).toEqual(['second']);
});

test('pages that cannot be applied are not resumed', async () => {
  queuePage({ tables: { products: [buildProduct({ id: null })] } });
  await expect(runSync()).rejects.toThrow('NOT NULL');

  await runSync();

  expect(listQueries()).toEqual([{ mode: 'full' }, { mode: 'full' }]);
});

test('a 5xx on the upload is reported after the download has run', async () => {
  await saveRecord(database, { kind: 'order', record: buildOrder() });
  apiClient.upload.mockImplementation(createFailure('server', 500));
  queuePage({ productId: 'first' });

  await expect(runSync({ includesUpload: true })).rejects.toMatchObject({ kind: 'server' });

  expect(await listProductIds()).toEqual(['first']);
});

test('an upload without a connection starts no download', async () => {
  await saveRecord(database, { kind: 'order', record: buildOrder() });
  apiClient.checkHealth.mockImplementation(createFailure('offline'));

  await expect(runSync({ includesUpload: true })).rejects.toMatchObject({ kind: 'offline' });

  expect(listQueries()).toEqual([]);
});

test('deleting a remark that another phone has deleted is no conflict', async () => {
  const deletedRemark = buildRemark({ deleted: true });
  await seedDatabase(database, { remarks: [buildRemark()] });
  await saveRecord(database, { kind: 'remark', record: deletedRemark });
  apiClient.upload.mockImplementation(
    createUploadResponder(() => ({ status: 'Conflict', isStored: false, serverSyncVersion: 2 })),
  );
  queuePage({ tables: { remarks: [{ ...deletedRemark, syncVersion: 2 }] } });

  await runSync({ includesUpload: true });

  expect(await database.getAll('SELECT status FROM outbox')).toEqual([]);
});

describe('after a server restore', () => {
  const listUploadedRecords = () =>
    apiClient.upload.mock.calls.flatMap(([batch]) => Object.values(batch).flat());

  test('an own order that the server lacks is sent again with the same content', async () => {
    const { status, rejectionReason, erpNumber, erpTotal, isInvoiced, ...content } = buildOrder();
    await seedDatabase(database, { orders: [buildOrder({ erpNumber: 'SO-1' })] });
    queuePage({ reset: true });

    await runSync();

    expect(listUploadedRecords()).toEqual([content]);
  });

  test('a remark that the server holds at a lower syncVersion is sent again', async () => {
    await seedDatabase(database, { remarks: [buildRemark({ syncVersion: 2 })] });
    queuePage({ reset: true, tables: { remarks: [buildRemark()] } });

    await runSync();

    expect(listUploadedRecords()).toMatchObject([{ id: 'remark-1', syncVersion: 2 }]);
  });

  test("another seller's incident at a lower syncVersion is not sent", async () => {
    const incident = buildIncident({ sellerCode: 'S2' });
    await seedDatabase(database, { incidents: [{ ...incident, syncVersion: 2 }] });
    queuePage({ reset: true, tables: { incidents: [incident] } });

    await runSync();

    expect(listUploadedRecords()).toEqual([]);
  });

  test('a 5xx on the upload is not followed by a second upload', async () => {
    await seedDatabase(database, { orders: [buildOrder()] });
    await saveRecord(database, { kind: 'order', record: buildOrder({ id: 'ready' }) });
    apiClient.upload.mockImplementation(createFailure('server', 500));
    queuePage({ reset: true });

    await runSync({ includesUpload: true }).catch(() => {});

    expect(listUploadedRecords()).toMatchObject([{ id: 'ready' }]);
  });

  test('a Ready order is not sent along by an automatic sync', async () => {
    await seedDatabase(database, { orders: [buildOrder()] });
    await saveRecord(database, { kind: 'order', record: buildOrder({ id: 'ready' }) });
    queuePage({ reset: true });

    await runSync({ includesUpload: false });

    expect(listUploadedRecords()).toMatchObject([{ id: 'order-1' }]);
  });

  test.each([
    ["another seller's remark", { remarks: [buildRemark({ sellerCode: 'S2' })] }, buildUser()],
    ["a manager's copy", { orders: [buildOrder()] }, buildUser({ role: 'manager' })],
  ])('%s is not sent', async (_, tables, user) => {
    await seedDatabase(database, tables);
    queuePage({ reset: true, header: { user } });

    await runSync();

    expect(listUploadedRecords()).toEqual([]);
  });
});
