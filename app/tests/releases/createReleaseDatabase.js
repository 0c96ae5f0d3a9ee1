// Usage: node --import tsx app/tests/releases/createReleaseDatabase.js <new output directory>
import { mkdir } from 'node:fs/promises';

import { saveRecord } from '../../src/db/outbox';
import { markReceiptShared, saveReceipt } from '../../src/db/receiptActions';
import { setSetting } from '../../src/db/settings';
import { startSending } from '../../src/db/uploadQueue';
import { createOrderDraftStore, toDraft } from '../../src/stores/orderDraftStore';
import * as builders from '../support/builders';
import { seedDatabase } from '../support/testDatabase';
import { openReleaseDatabase } from './releaseDatabase';

const { buildOrder, buildReceipt } = builders;
const PRODUCT = builders.buildProduct({ promo: '5 + 1' });

const DOWNLOADED_TABLES = {
  sellers: [builders.buildSeller()],
  routes: [builders.buildRoute()],
  families: [builders.buildFamily()],
  productGroups: [builders.buildProductGroup()],
  priceLists: [builders.buildPriceList()],
  rates: [builders.buildRate()],
  products: [PRODUCT],
  customers: [builders.buildCustomer({ priceListId: 'price-list-1' })],
  debts: [builders.buildDebt({ paid: '40.00', postedReceiptIds: ['receipt-1'] })],
  invoiceLines: [builders.buildInvoiceLine()],
  warnings: [builders.buildWarning()],
  saleHistory: [builders.buildSaleHistory()],
  orders: [buildOrder({ erpNumber: 'SO-1', erpTotal: '33.00' })],
  receipts: [buildReceipt()],
  remarks: [builders.buildRemark()],
  incidents: [builders.buildIncident()],
  visits: [builders.buildVisit()],
};

/** Leaves a Ready order, and a receipt whose upload got no answer. */
async function saveUnsentWork(database) {
  await saveRecord(database, {
    kind: 'order',
    record: buildOrder({ id: 'unsent-order', comment: 'Use the back door' }),
  });
  const receipt = buildReceipt({
    id: 'unsent-receipt',
    total: '25.00',
    payments: [{ method: 'cheque', amount: '25.00', reference: '004512' }],
    allocations: [{ debtId: 'debt-1', invoiceNo: 'INV-1', amount: '25.00' }],
  });
  await saveReceipt(database, { receipt });
  await markReceiptShared(database, { receiptId: receipt.id });
  const keys = [{ kind: 'receipt', id: receipt.id }];
  await startSending(database, { keys, maxByteCount: Infinity, includesPending: true });
}

async function saveDraft(database) {
  const { addItems, waitForWrites } = createOrderDraftStore({
    database,
    draft: toDraft(buildOrder({ id: 'draft-order', lines: [] })),
    isStored: false,
    isCopy: false,
    createId: () => 'draft-line',
    onError: console.error,
  }).getState();
  addItems([{ product: PRODUCT, qty: '2', unit: 'pack' }]);
  await waitForWrites();
}

async function verifyTablesHaveRows(database) {
  const tables = await database.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
  for (const { name } of tables) {
    if (!(await database.getFirst(`SELECT 1 FROM ${name}`))) {
      throw new Error(`Table ${name} has no rows; add one to createReleaseDatabase.js`);
    }
  }
}

async function createReleaseDatabase(outputDirectory) {
  // Fails for an existing directory, because the file of a release must never change.
  await mkdir(outputDirectory);
  const database = await openReleaseDatabase(outputDirectory);
  await seedDatabase(database, DOWNLOADED_TABLES);
  await saveUnsentWork(database);
  await saveDraft(database);
  await setSetting(database, 'sendAutomatically', true);
  await verifyTablesHaveRows(database);
  // Every table and index takes at least one page, so small pages keep the file small.
  await database.execute('PRAGMA journal_mode = DELETE; PRAGMA page_size = 1024; VACUUM');
  await database.close();
}

createReleaseDatabase(process.argv[2]);
