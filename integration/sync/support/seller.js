import { RecordLockedError, removeUnsentRecord } from '../../../app/src/db/outbox';
import {
  createDemoIncident,
  createDemoOrder,
  createDemoReceipt,
  createDemoRemark,
  createDemoVisit,
} from '../../../dev/fixtures';

/** The field in which each save of a kind carries a label that no other save has. */
export const LABEL_FIELDS = {
  order: 'comment',
  receipt: 'resolutionNote',
  remark: 'text',
  incident: 'note',
  visit: 'reason',
};

const RECORD_FACTORIES = {
  order: createDemoOrder,
  receipt: createDemoReceipt,
  remark: createDemoRemark,
  incident: createDemoIncident,
  visit: createDemoVisit,
};

const WEIGHTED_KINDS = ['order', 'order', 'receipt', 'receipt', 'remark', 'incident', 'visit'];

/**
 * Plays a seller at `phone`. `saves` is the test's own account of what was saved: by record id,
 * `{ kind, record }` of the last save that succeeded. `receiptHistory` has every receipt save.
 */
export function createSeller({ phone, random, product }) {
  const saves = new Map();
  const receiptHistory = [];

  function createUuid() {
    const digits = String(random.nextInteger(0, 2 ** 32 - 1)).padStart(12, '0');
    return `00000000-0000-4000-8000-${digits}`;
  }

  function createPayment({ debtId, invoiceNo }) {
    const amount = `${random.nextInteger(5, 60)}.10`;
    const payments = [{ method: 'cash', amount, reference: '' }];
    return { total: amount, payments, allocations: [{ debtId, invoiceNo, amount }] };
  }

  async function saveWithLabel(kind, fields) {
    const record = { ...fields, [LABEL_FIELDS[kind]]: `Save ${createUuid()}` };
    await phone.saveRecord(kind, record);
    saves.set(record.id, { kind, record });
    if (kind === 'receipt') receiptHistory.push(record);
  }

  async function pickRow(sql, parameters) {
    return random.pickItem(await phone.database.getAll(sql, parameters));
  }

  async function createRecord() {
    const kind = random.pickItem(WEIGHTED_KINDS);
    const customer = await pickRow('SELECT id, code, name FROM customers ORDER BY id');
    if (!customer) return;
    const fields = { id: createUuid(), customer, sellerCode: phone.user.sellerCode };
    if (kind === 'order') fields.product = product;
    if (kind === 'incident') fields.productId = product.id;
    if (kind === 'receipt') {
      const debt = await pickRow(
        'SELECT id AS debtId, invoiceNo FROM debts WHERE customerId = ? ORDER BY id',
        [customer.id],
      );
      if (!debt) return;
      Object.assign(fields, createPayment(debt));
    }
    await saveWithLabel(kind, RECORD_FACTORIES[kind](fields));
  }

  /** Tries any record, editable or not, as an editor that stayed open during a sync would. */
  async function changeRecord() {
    const { kind, record } = random.pickItem([...saves.values()]) ?? {};
    if (!record) return;
    try {
      if (random.nextBoolean(0.15)) {
        await removeUnsentRecord(phone.database, { kind, id: record.id });
        saves.delete(record.id);
      } else {
        await saveWithLabel(kind, {
          ...record,
          ...(kind === 'receipt' && createPayment(record.allocations[0])),
          ...('deleted' in record && { deleted: random.nextBoolean(0.2) }),
        });
      }
    } catch (error) {
      if (!(error instanceof RecordLockedError)) throw error;
    }
  }

  /** Sends each Rejected record again, but hands a Rejected receipt to the office. */
  async function correctRejectedRecords() {
    for (const { kind, record } of saves.values()) {
      const stored = await phone.getRecord(kind, record.id);
      if (stored?.status !== 'Rejected' || !stored.isEditable) continue;
      const resolution = kind === 'receipt' && { resolution: 'handedToOffice' };
      await saveWithLabel(kind, { ...record, ...resolution });
    }
  }

  async function hasUnsettledRecords() {
    for (const { kind, record } of saves.values()) {
      if ((await phone.getRecord(kind, record.id))?.status === 'Sent') return true;
    }
    return (await phone.database.getFirst('SELECT 1 FROM outbox')) !== null;
  }

  return {
    phone,
    hasUnsettledRecords,
    saves,
    receiptHistory,
    createRecord,
    changeRecord,
    correctRejectedRecords,
  };
}
