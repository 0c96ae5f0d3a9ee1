import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDecisionLog } from '../../dev/erp-simulator/decisionLog';
import { startErpSimulator } from '../../dev/erp-simulator/startErpSimulator';
import {
  createDemoCompany,
  createDemoOrder,
  createDemoReceipt,
  SCENARIO_CUSTOMERS,
  SCENARIO_PRODUCTS,
  TEST_TODAY,
} from '../../dev/fixtures';
import { sendRequest } from '../../dev/stack/apiSession';

const token = 'erp-token';
const company = createDemoCompany({ today: TEST_TODAY, historyMonths: 1 });
const DEBT_KEY = { customerId: 'C1042', id: 'C1042-d2' };

let simulator;

async function startSimulator(options) {
  await simulator?.stop();
  simulator = await startErpSimulator({ company, token, replyDelayMs: 0, ...options });
}

const request = (route, options) => sendRequest(`${simulator.url}${route}`, { token, ...options });
const readChanges = async (cursor = '') =>
  (await request(`/changes?${new URLSearchParams({ cursor })}`)).body;
const sendDocument = (kind, data) =>
  request('/documents', { json: { kind, id: data.id, syncVersion: data.syncVersion, data } });

beforeEach(() => startSimulator());
afterAll(() => simulator.stop());

describe('change feed', () => {
  test('an empty cursor gets a snapshot of every row, in pages', async () => {
    await startSimulator({ pageRows: 1000 });

    const pages = [await readChanges()];
    while (pages.at(-1).hasMore) pages.push(await readChanges(pages.at(-1).cursor));

    const rows = pages.flatMap(({ tables }) => Object.values(tables).flat());
    expect(rows).toHaveLength(Object.values(company.tables).flat().length);
    expect(Object.values(pages[0].tables).flat()).toHaveLength(1000);
    expect(pages[0].snapshotTables).toContain('saleHistory');
  });

  test('a later cursor gets only changed and deleted rows', async () => {
    const { cursor } = await readChanges();
    simulator.control.updateRow('sellers', { code: 'S01' }, { name: 'Marta R.' });
    simulator.control.deleteRow('debts', DEBT_KEY);

    const { snapshotTables, tables, deletions } = await readChanges(cursor);

    expect({ snapshotTables, tables, deletions }).toEqual({
      snapshotTables: [],
      tables: { sellers: [{ code: 'S01', name: 'Marta R.' }] },
      deletions: { debts: [DEBT_KEY] },
    });
  });

  test('a cursor from before a restart gets a snapshot', async () => {
    const { cursor } = await readChanges();
    await startSimulator();

    expect((await readChanges(cursor)).snapshotTables).toContain('customers');
  });

  test('a wrong token gets 401', async () => {
    expect((await request('/changes', { token: 'wrong' })).status).toBe(401);
  });

  test('an ERP that is down answers 503', async () => {
    simulator.control.setDown(true);

    expect((await request('/changes')).status).toBe(503);
  });
});

describe('documents', () => {
  test('a booked order takes its units from stock', async () => {
    await sendDocument('order', createDemoOrder());

    expect((await request(`/stock/${SCENARIO_PRODUCTS.tenEuro.id}`)).body.stock).toBe('237.000');
  });

  test.each([1, 2])(
    'a receipt sent again as syncVersion %i is posted once',
    async (syncVersion) => {
      const receipt = createDemoReceipt();

      await sendDocument('receipt', receipt);
      await sendDocument('receipt', { ...receipt, syncVersion });

      expect(simulator.control.getRow('debts', DEBT_KEY)).toMatchObject({
        paid: '20.00',
        postedReceiptIds: [receipt.id],
      });
    },
  );

  test.each([
    [
      { customer: SCENARIO_CUSTOMERS.blocked },
      'The account of Blue Lagoon Lounge is on hold. Call the office.',
    ],
    [{ product: SCENARIO_PRODUCTS.inactive }, 'Pear cider, 33 cl is no longer sold.'],
    [{ customerId: 'unknown' }, 'Harbour Café is no longer a customer.'],
  ])('an order with %j is rejected', async (fields, reason) => {
    await sendDocument('order', createDemoOrder(fields));

    expect((await readChanges()).results).toMatchObject([{ status: 'Rejected', reason }]);
    expect(simulator.control.listBookedDocuments()).toEqual([]);
  });

  test('a receipt for an invoice that was paid meanwhile is rejected', async () => {
    simulator.control.updateRow('debts', DEBT_KEY, { paid: '50.00' });

    await sendDocument('receipt', createDemoReceipt());

    expect((await readChanges()).results).toMatchObject([
      { status: 'Rejected', reason: 'Invoice INV-20977 has already been paid.' },
    ]);
  });

  test('a document has no result before the reply delay', async () => {
    await startSimulator({ replyDelayMs: 3_600_000 });

    await sendDocument('order', createDemoOrder());

    expect((await readChanges()).results).toEqual([]);
  });

  test('a malformed document gets 400', async () => {
    expect((await request('/documents', { json: { kind: 'order' } })).status).toBe(400);
  });

  test('a receipt that awaits its reply at a restart is posted afterwards', async () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'routebook-erp-'));
    const logPath = path.join(directory, 'decisions.jsonl');
    await startSimulator({ ...openDecisionLog(logPath), replyDelayMs: 3_600_000 });
    await sendDocument('receipt', createDemoReceipt());

    await simulator.stop();
    await startSimulator(openDecisionLog(logPath));
    rmSync(directory, { recursive: true });

    expect(simulator.control.getRow('debts', DEBT_KEY).paid).toBe('20.00');
    expect((await readChanges()).results).toMatchObject([{ erpNumber: 'RC-70001' }]);
  });
});
