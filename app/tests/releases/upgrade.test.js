import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getInvoice } from '../../src/db/debtQueries';
import { getHistory } from '../../src/db/historyQueries';
import { getOrderDraft } from '../../src/db/orderDrafts';
import { getRecord } from '../../src/db/records';
import { getSetting } from '../../src/db/settings';
import { synchronize } from '../../src/sync/synchronize';
import { createScriptedApi } from '../support/scriptedApi';
import { createTestDatabase } from '../support/testDatabase';
import { openReleaseDatabase } from './releaseDatabase';

const listSchema = (database) =>
  database.getAll('SELECT name, sql FROM sqlite_schema ORDER BY name');

describe.each(['1.0.0'])('the database of release %s', (release) => {
  let directory;
  let database;

  async function runSync() {
    const apiClient = createScriptedApi();
    await synchronize({ database, apiClient, mode: 'diff', includesUpload: true });
    return apiClient;
  }

  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'routebook-release-'));
    await cp(path.join(__dirname, release), directory, { recursive: true });
    database = await openReleaseDatabase(directory);
  });

  afterEach(async () => {
    await database.close();
    await rm(directory, { recursive: true });
  });

  // Fails when a released migration is edited instead of followed by a new one.
  test('migrates to the schema of a new installation', async () => {
    expect(await listSchema(database)).toEqual(await listSchema(await createTestDatabase()));
  });

  test('keeps the unsent order editable', async () => {
    expect(await getRecord(database, { kind: 'order', id: 'unsent-order' })).toMatchObject({
      status: 'Ready',
      isEditable: true,
      comment: 'Use the back door',
      lines: [{ productName: 'House red', qty: '3.000', price: '10.0000' }],
    });
  });

  test('counts the posted and the unanswered receipt once each', async () => {
    const invoice = await getInvoice(database, { customerId: 'customer-1', debtId: 'debt-1' });

    expect(invoice).toMatchObject({ amount: '100.00', outstanding: '35.00' });
  });

  test('keeps the draft', async () => {
    expect(await getOrderDraft(database, { customerId: 'customer-1' })).toMatchObject({
      header: { id: 'draft-order' },
      lines: [{ productId: 'product-1', qty: '2', unit: 'pack', price: '60' }],
    });
  });

  test('keeps the settings', async () => {
    expect(await getSetting(database, 'sendAutomatically')).toBe(true);
  });

  test('keeps the downloaded history', async () => {
    const { rows } = await getHistory(database, {
      scope: { customerId: 'customer-1' },
      kind: 'sale',
      dimension: 'item',
      range: { from: '2027-01-01', to: '2027-01-11' },
      rowLimit: 10,
    });

    expect(rows).toMatchObject([{ name: 'House red', qty: '3.000', sale: '30.00' }]);
  });

  test('uploads the unsent work', async () => {
    const { upload } = await runSync();

    expect(upload.mock.calls[0][0]).toMatchObject({
      orders: [{ id: 'unsent-order', syncVersion: 1, totalNet: '30.00' }],
      receipts: [{ id: 'unsent-receipt', syncVersion: 1, total: '25.00' }],
    });
  });

  test('continues from its cursor', async () => {
    const { download } = await runSync();

    expect(download.mock.calls[0][0]).toEqual({ mode: 'diff', cursor: 'cursor-1' });
  });
});
