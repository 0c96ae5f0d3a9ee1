import { getSetting } from '../../app/src/db/settings';
import { ApiError } from '../../app/src/services/apiErrors';
import {
  createDemoCompany,
  createDemoOrder,
  createDemoReceipt,
  createDemoRemark,
  LOGINS,
  SCENARIO_CUSTOMERS,
  TEST_TODAY,
} from '../../dev/fixtures';
import { startStack } from '../../dev/stack';
import { openPhone, readFreshTables, signIn } from './support/phone';

const CUSTOMER_ID = SCENARIO_CUSTOMERS.twoDebts.id;
const sessions = {};
let stack, initialSnapshotId, phones, phone;

async function openSyncedPhone(name) {
  phones.push(await openPhone(sessions[name]));
  await phones.at(-1).runSync();
  return phones.at(-1);
}

async function syncThroughErp(somePhone = phone) {
  await somePhone.runSync();
  await stack.runExchange();
  await somePhone.runSync();
}

async function getOutstanding(somePhone = phone) {
  const sql = 'SELECT sum(outstanding) AS total FROM debt_balances WHERE customerId = ?';
  return (await somePhone.database.getFirst(sql, [CUSTOMER_ID])).total;
}

function listCustomerRows(somePhone, table) {
  return somePhone.database.getAll(`SELECT * FROM ${table} WHERE customerId = ?`, [CUSTOMER_ID]);
}

const listBookedIds = () => stack.erp.listBookedDocuments().map(({ id }) => id);

function createResponseLoser({ apiClient }) {
  async function upload(batch) {
    await apiClient.upload(batch);
    throw new ApiError({ kind: 'offline' });
  }
  return { ...apiClient, upload };
}

beforeAll(async () => {
  stack = await startStack({ company: createDemoCompany({ today: TEST_TODAY, historyMonths: 2 }) });
  for (const name of ['marta', 'daniel', 'manager'])
    sessions[name] = await signIn(stack, LOGINS[name]);
  initialSnapshotId = await stack.saveDatabase();
});

beforeEach(async () => {
  phones = [];
  phone = await openSyncedPhone('marta');
});

afterEach(async () => {
  await Promise.all(phones.map(({ close }) => close()));
  await stack.reset(initialSnapshotId);
});

afterAll(() => stack?.stop());

describe('a customer moved from seller A to seller B', () => {
  async function moveCustomer() {
    stack.erp.updateRow('customers', { id: CUSTOMER_ID }, { routeId: 'S02-R1' });
    await stack.runExchange();
  }

  test("leaves A's phone", async () => {
    await moveCustomer();

    await phone.runSync();

    expect(
      await phone.database.getAll('SELECT id FROM customers WHERE id = ?', [CUSTOMER_ID]),
    ).toEqual([]);
    expect(await phone.readTables()).toEqual(await readFreshTables(sessions.marta));
  });

  test("reaches B's phone with its old debts and history", async () => {
    const otherPhone = await openSyncedPhone('daniel');
    const history = await listCustomerRows(phone, 'sale_history');
    await moveCustomer();

    await otherPhone.runSync();

    expect(await getOutstanding(otherPhone)).toBe(15000);
    expect(history).not.toEqual([]);
    expect(await listCustomerRows(otherPhone, 'sale_history')).toEqual(history);
  });

  test("stays on their manager's phone", async () => {
    const managerPhone = await openSyncedPhone('manager');
    await moveCustomer();

    await managerPhone.runSync();

    expect(await managerPhone.readTables()).toEqual(await readFreshTables(sessions.manager));
  });

  test("still gets A's unsent order", async () => {
    const order = createDemoOrder();
    await phone.saveRecord('order', order);
    await moveCustomer();
    await phone.runSync({ includesUpload: false });

    await syncThroughErp();

    expect(listBookedIds()).toEqual([order.id]);
    expect(await phone.getRecord('order', order.id)).toMatchObject({ status: 'Accepted' });
  });
});

describe('after a database restore', () => {
  test('the phone resets to what the server now has', async () => {
    stack.erp.updateRow('customers', { id: CUSTOMER_ID }, { routeId: 'S02-R1' });
    await syncThroughErp();
    await stack.restoreDatabase(initialSnapshotId);

    await phone.runSync();

    expect((await getSetting(phone.database, 'visibleIds')).customers).toContain(CUSTOMER_ID);
    expect(await phone.readTables()).toEqual(await readFreshTables(sessions.marta));
  });

  test('an order that the server lost before delivering it reaches the ERP', async () => {
    const order = createDemoOrder();
    await phone.saveRecord('order', order);
    await phone.runSync();
    await stack.restoreDatabase(initialSnapshotId);

    await phone.runSync({ includesUpload: false });
    await stack.runExchange();

    expect(listBookedIds()).toEqual([order.id]);
  });

  test.each([
    ['before', async () => {}],
    ['after', () => stack.runExchange()],
  ])('a booked receipt resent %s the next import is not booked twice', async (_, prepareServer) => {
    const receipt = createDemoReceipt();
    await phone.saveRecord('receipt', receipt);
    await syncThroughErp();
    await stack.restoreDatabase(initialSnapshotId);
    await prepareServer();

    await syncThroughErp();

    expect(await phone.getRecord('receipt', receipt.id)).toMatchObject({
      status: 'Accepted',
      erpNumber: 'RC-70001',
    });
    expect([listBookedIds(), await getOutstanding()]).toEqual([[receipt.id], 3000]);
  });

  test('the correction of a Rejected order survives', async () => {
    const order = createDemoOrder();
    stack.erp.blockCustomer(CUSTOMER_ID);
    await phone.saveRecord('order', order);
    await phone.runSync();
    const snapshotId = await stack.saveDatabase();
    await syncThroughErp();
    stack.erp.unblockCustomer(CUSTOMER_ID);
    await phone.saveRecord('order', { ...order, comment: 'Corrected' });
    await phone.runSync();
    await stack.restoreDatabase(snapshotId);

    await syncThroughErp();
    await stack.runExchange();

    expect(stack.erp.listBookedDocuments()).toMatchObject([{ data: { comment: 'Corrected' } }]);
  });
});

describe('a receipt of 120 against debts of 100 and 50', () => {
  test('leaves 30 at every stage', async () => {
    const receipt = createDemoReceipt();
    const stages = [];
    async function recordStage(name) {
      stages.push([
        name,
        (await phone.getRecord('receipt', receipt.id)).status,
        await getOutstanding(),
      ]);
    }

    await phone.saveRecord('receipt', receipt);
    await recordStage('offline');
    await phone.runSync({ apiClient: createResponseLoser(phone) }).catch(() => {});
    await recordStage('lost response');
    await phone.runSync();
    await recordStage('upload');
    await phone.runSync({ mode: 'full' });
    await recordStage('full sync before the reply');
    await syncThroughErp();
    await recordStage('reply');
    await phone.runSync({ mode: 'full' });
    await recordStage('full sync');

    expect(stages).toEqual([
      ['offline', 'Pending', 3000],
      ['lost response', 'Sending', 3000],
      ['upload', 'Sent', 3000],
      ['full sync before the reply', 'Sent', 3000],
      ['reply', 'Accepted', 3000],
      ['full sync', 'Accepted', 3000],
    ]);
  });

  test('leaves 30 on a new phone before the ERP replies', async () => {
    await phone.saveRecord('receipt', createDemoReceipt());
    await phone.runSync();

    expect(await getOutstanding(await openSyncedPhone('marta'))).toBe(3000);
  });
});

describe('two phones', () => {
  test('that each collect 80 of a debt of 100 get the second receipt Rejected', async () => {
    const secondPhone = await openSyncedPhone('marta');
    const createReceipt = () =>
      createDemoReceipt({
        total: '80.00',
        payments: [{ method: 'cash', amount: '80.00', reference: '' }],
        allocations: [{ ...createDemoReceipt().allocations[0], amount: '80.00' }],
      });
    const secondReceipt = createReceipt();
    await phone.saveRecord('receipt', createReceipt());
    await secondPhone.saveRecord('receipt', secondReceipt);

    await phone.runSync();
    await syncThroughErp(secondPhone);

    expect(await secondPhone.getRecord('receipt', secondReceipt.id)).toMatchObject({
      status: 'Rejected',
      rejectionReason: expect.stringContaining('20.00'),
    });
    expect(await getOutstanding(secondPhone)).toBe(7000);
  });

  async function changeRemarkOnBoth(firstChanges) {
    const remark = createDemoRemark();
    await phone.saveRecord('remark', remark);
    await phone.runSync();
    const secondPhone = await openSyncedPhone('marta');
    await phone.saveRecord('remark', { ...remark, ...firstChanges });
    await secondPhone.saveRecord('remark', { ...remark, text: 'Second' });
    for (const somePhone of [phone, secondPhone, phone]) await somePhone.runSync();
    return Promise.all([phone, secondPhone].map(({ getRecord }) => getRecord('remark', remark.id)));
  }

  test('that edit one remark end with the last upload', async () => {
    expect(await changeRemarkOnBoth({ text: 'First' })).toMatchObject([
      { text: 'Second' },
      { text: 'Second' },
    ]);
  });

  test('keep a deleted remark deleted, and show the later edit as a conflict', async () => {
    expect(await changeRemarkOnBoth({ deleted: true })).toMatchObject([
      null,
      { text: 'Second', hasConflict: true },
    ]);
  });
});
