import { saveRecord } from '../../src/db/outbox';
import { startSending, updateSentEntries } from '../../src/db/uploadQueue';
import { buildDebt, buildReceipt } from '../support/builders';
import { createTestDatabase, seedDatabase } from '../support/testDatabase';

const RECEIPT_KEY = { kind: 'receipt', id: 'receipt-1' };
const UNPOSTED_DEBT = buildDebt({
  unpostedAllocations: [{ receiptId: 'receipt-1', amount: '40.00' }],
});
const POSTED_DEBT = buildDebt({ paid: '40.00', postedReceiptIds: ['receipt-1'] });
let database;

async function getOutstanding() {
  return (await database.getFirst('SELECT outstanding FROM debt_balances')).outstanding;
}

const saveReceipt = (fields) =>
  saveRecord(database, { kind: 'receipt', record: buildReceipt(fields) });

async function uploadReceipt(result) {
  await saveReceipt();
  await startSending(database, { keys: [RECEIPT_KEY], maxByteCount: 1, includesPending: true });
  const update = { ...RECEIPT_KEY, sentSyncVersion: 1, syncVersion: 1, rejectionReason: '' };
  if (result) await updateSentEntries(database, [{ ...update, isStored: true, ...result }]);
}

beforeEach(async () => {
  database = await seedDatabase(await createTestDatabase(), { debts: [buildDebt()] });
});

test('a Pending receipt reduces its debt at once', async () => {
  await saveReceipt();

  expect(await getOutstanding()).toBe(6000);
});

test('a voided receipt reduces nothing', async () => {
  await saveReceipt({ resolution: 'voided' });

  expect(await getOutstanding()).toBe(10000);
});

describe.each([
  ['a lost response', null],
  ['the answer Sent', { status: 'Sent' }],
])('after %s, a receipt counts once', (_, result) => {
  test.each([
    ['nothing is downloaded', {}],
    ['the debt lists it as unposted', { debts: [UNPOSTED_DEBT] }],
    ['the debt lists it as posted before its result arrives', { debts: [POSTED_DEBT] }],
    ['its result arrives before the debt lists it', { receipts: [buildReceipt()] }],
    ['both arrive, unposted', { debts: [UNPOSTED_DEBT], receipts: [buildReceipt()] }],
    ['both arrive, posted', { debts: [POSTED_DEBT], receipts: [buildReceipt()] }],
  ])('when %s', async (__, tables) => {
    await uploadReceipt(result);

    await seedDatabase(database, tables);

    expect(await getOutstanding()).toBe(6000);
  });
});

test('a receipt leaves the outbox once its debt lists it', async () => {
  await uploadReceipt({ status: 'Sent' });
  await seedDatabase(database, { receipts: [buildReceipt()] });

  await seedDatabase(database, { debts: [UNPOSTED_DEBT] });

  expect(await database.getAll('SELECT id FROM outbox')).toEqual([]);
});

test('a Rejected answer reopens the debt', async () => {
  await uploadReceipt({ status: 'Rejected' });

  expect(await getOutstanding()).toBe(10000);
});

test('a downloaded rejection reopens a debt that still lists the receipt', async () => {
  const receipts = [buildReceipt({ status: 'Rejected' })];

  await seedDatabase(database, { debts: [UNPOSTED_DEBT], receipts });

  expect(await getOutstanding()).toBe(10000);
});

test("another phone's receipt counts beside this phone's", async () => {
  await seedDatabase(database, { debts: [UNPOSTED_DEBT] });

  await saveReceipt({ id: 'receipt-2' });

  expect(await getOutstanding()).toBe(2000);
});

test('an invoice is never outstanding below zero', async () => {
  await saveReceipt();

  await seedDatabase(database, { debts: [buildDebt({ paid: '80.00' })] });

  expect(await getOutstanding()).toBe(0);
});

test('a credit note stays negative', async () => {
  await seedDatabase(database, { debts: [buildDebt({ amount: '-30.00' })] });

  expect(await getOutstanding()).toBe(-3000);
});
