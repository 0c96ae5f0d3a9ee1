import { toScaledInteger } from '../../app/src/utils/decimal';
import { createRandom, LOGINS } from '../../dev/fixtures';
import { startStack } from '../../dev/stack';
import { createSmallCompany } from './support/erpChanges';
import { openPhone, readFreshTables, signIn } from './support/phone';
import { createRandomScenario } from './support/randomScenario';
import { createSeller, LABEL_FIELDS } from './support/seller';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const company = createSmallCompany();
const eventCounts = {};
let stack, sessions, initialSnapshotId, phones;

function countEvent(name, count = 1) {
  eventCounts[name] = (eventCounts[name] ?? 0) + count;
}

/** A debt is reduced at least by the phone's own receipts, and by no receipt twice. */
async function expectReceiptsCountedOnce(sellers) {
  const largestAmounts = new Map();
  for (const { id, allocations, total } of sellers.flatMap((seller) => seller.receiptHistory)) {
    const amount = Math.max(largestAmounts.get(id)?.amount ?? 0, toScaledInteger(total));
    largestAmounts.set(id, { debtId: allocations[0].debtId, amount });
  }
  for (const { phone } of sellers) {
    const debts = await phone.database.getAll(
      `SELECT id, paid + unposted AS counted, (
         SELECT total(amount) FROM receipt_allocations
         WHERE isEffective AND customerId = debt.customerId AND debtId = debt.id) AS minimum
       FROM debt_balances AS debt`,
    );
    const calculateMaximum = (id) =>
      [...largestAmounts.values()].reduce(
        (sum, item) => sum + (item.debtId === id ? item.amount : 0),
        0,
      );
    const wrongDebts = debts.filter(
      ({ id, counted, minimum }) => counted < minimum || counted > calculateMaximum(id),
    );
    expect(wrongDebts).toEqual([]);
  }
}

function describeDocument(kind, record) {
  return `${kind} ${record.id} ${record.deleted ? 'deleted' : record[LABEL_FIELDS[kind]]}`;
}

/** The ERP holds the last save of every record, and nothing else. */
function expectSavesBooked(sellers) {
  const expected = sellers
    .flatMap(({ saves }) => [...saves.values()])
    .filter(({ record }) => !record.resolution && !record.deleted)
    .map(({ kind, record }) => describeDocument(kind, record));
  const booked = stack.erp
    .listBookedDocuments()
    .filter(({ data }) => !data.deleted)
    .map(({ kind, data }) => describeDocument(kind, data));
  expect(booked.sort()).toEqual(expected.sort());
  countEvent('booked records', booked.length);
}

async function expectSavesOnPhones(sellers) {
  for (const { phone, saves } of sellers) {
    for (const { kind, record } of saves.values()) {
      const expected = record.deleted ? null : describeDocument(kind, record);
      const stored = await phone.getRecord(kind, record.id);
      expect(stored && describeDocument(kind, stored)).toBe(expected);
    }
  }
}

/** The simulator ignores a repeated id, so this checks that no repeat could have booked anew. */
function expectNoSecondVersionDelivered() {
  for (const kind of ['order', 'receipt', 'incident']) {
    for (const booked of stack.erp.listBookedDocuments(kind)) {
      const deliveries = stack.erp
        .listReceivedDocuments(kind)
        .filter(({ id, syncVersion }) => id === booked.id && syncVersion >= booked.syncVersion)
        .map(({ syncVersion, data }) => `${syncVersion} ${describeDocument(kind, data)}`);
      expect(new Set(deliveries).size).toBe(1);
    }
  }
}

beforeAll(async () => {
  stack = await startStack({ company, env: { SYNC_PAGE_ROWS: '20' } });
  const logins = [LOGINS.marta, LOGINS.daniel];
  sessions = await Promise.all(logins.map((login) => signIn(stack, login)));
  initialSnapshotId = await stack.saveDatabase();
});

beforeEach(async () => {
  phones = await Promise.all(sessions.map(openPhone));
});

afterEach(async () => {
  await Promise.all(phones.map((phone) => phone.close()));
  await stack.reset(initialSnapshotId);
});

afterAll(async () => {
  await stack?.stop();
  if (process.env.SEED_COUNT) process.stderr.write(`${JSON.stringify(eventCounts, null, 2)}\n`);
});

test.each(SEEDS)('seed %i converges and books every save once', async (seed) => {
  const random = createRandom(seed, 'sync');
  const { tables } = company;
  const [product] = tables.products;
  const sellers = phones.map((phone) => createSeller({ phone, random, product }));
  const scenario = createRandomScenario({
    stack,
    tables,
    sellers,
    random,
    countEvent,
  });

  await scenario.runFaults(() => expectReceiptsCountedOnce(sellers));
  await scenario.recover();

  for (const [index, phone] of phones.entries()) {
    expect(await phone.readTables()).toEqual(await readFreshTables(sessions[index]));
  }
  await expectSavesOnPhones(sellers);
  expectSavesBooked(sellers);
  expectNoSecondVersionDelivered();
});
