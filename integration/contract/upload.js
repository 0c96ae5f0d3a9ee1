import {
  createDemoIncident,
  createDemoOrder,
  createDemoReceipt,
  createDemoRemark,
  createDemoVisit,
  LOGINS,
  SCENARIO_CUSTOMERS,
  SCENARIO_PRODUCTS,
  TEST_TODAY,
} from '../../dev/fixtures';
import { createPastOrders, createPastResult } from '../../dev/fixtures/pastOrders';

const listStatuses = (results) => results.map(({ status }) => status);

export function describeUpload(backend) {
  let session;

  beforeEach(async () => {
    session = await backend.signIn();
  });

  async function exchangeAndDownload() {
    await backend.runExchange();
    return (await session.download()).tables;
  }

  const findDebt = (tables, debtId) => tables.debts.find(({ id }) => id === debtId);

  test.each([
    ['order', createDemoOrder],
    ['receipt', createDemoReceipt],
    ['remark', createDemoRemark],
    ['incident', createDemoIncident],
    ['visit', createDemoVisit],
  ])('an uploaded %s is Sent, then downloads as Accepted', async (kind, createRecord) => {
    const record = createRecord();

    const results = await session.upload({ [`${kind}s`]: [record] });

    expect(results).toEqual([
      { kind, id: record.id, syncVersion: 1, status: 'Sent', rejectionReason: '', isStored: true },
    ]);
    const rows = (await exchangeAndDownload())[`${kind}s`];
    expect(rows.find(({ id }) => id === record.id)).toMatchObject({
      ...record,
      status: 'Accepted',
    });
  });

  test("an accepted order carries the ERP's number and total", async () => {
    await session.upload({ orders: [createDemoOrder()] });

    const { orders } = await exchangeAndDownload();

    expect(orders).toMatchObject([{ erpNumber: 'SO-50001', erpTotal: '29.70', isInvoiced: false }]);
  });

  test('a repeated order reaches the ERP once', async () => {
    const batch = { orders: [createDemoOrder()] };

    await session.upload(batch);
    const [result] = await session.upload(batch);
    await backend.runExchange();

    expect(result.isStored).toBe(true);
    expect(backend.erp.listReceivedDocuments()).toHaveLength(1);
  });

  test('a changed copy of a sent order is a conflict', async () => {
    const order = createDemoOrder();
    await session.upload({ orders: [order] });

    const results = await session.upload({ orders: [{ ...order, syncVersion: 2, comment: 'x' }] });

    expect(results).toMatchObject([{ status: 'Conflict', isStored: false, serverSyncVersion: 1 }]);
  });

  test("an order that the ERP rejects carries the ERP's reason", async () => {
    await session.upload({ orders: [createDemoOrder({ product: SCENARIO_PRODUCTS.withdrawn })] });

    const { orders } = await exchangeAndDownload();

    expect(orders).toMatchObject([
      { status: 'Rejected', rejectionReason: 'Spiced winter ale, 33 cl is no longer sold.' },
    ]);
  });

  test('a rejected order can be corrected and sent again', async () => {
    const order = createDemoOrder({ product: SCENARIO_PRODUCTS.withdrawn });
    await session.upload({ orders: [order] });
    await backend.runExchange();

    await session.upload({ orders: [createDemoOrder({ id: order.id, syncVersion: 2 })] });

    const { orders } = await exchangeAndDownload();
    expect(orders).toMatchObject([{ status: 'Accepted', syncVersion: 2, rejectionReason: '' }]);
  });

  test('a discarded order is stored as Rejected and never reaches the ERP', async () => {
    const results = await session.upload({
      orders: [createDemoOrder({ resolution: 'discarded' })],
    });
    await backend.runExchange();

    expect(results).toMatchObject([{ status: 'Rejected', isStored: true }]);
    expect(backend.erp.listReceivedDocuments()).toEqual([]);
  });

  test.each([
    ['a wrong total', { totalNet: '1.00' }, true],
    ['no list of lines', { lines: null }, false],
  ])('an order with %s does not block the others', async (description, fields, isStored) => {
    const orders = [createDemoOrder(), createDemoOrder(fields), createDemoOrder()];

    const results = await session.upload({ orders });

    expect(listStatuses(results)).toEqual(['Sent', 'Rejected', 'Sent']);
    expect(results[1].isStored).toBe(isStored);
  });

  test('a receipt is an unposted allocation until the ERP posts it', async () => {
    const receipt = createDemoReceipt();
    backend.erp.holdReplies();
    await session.upload({ receipts: [receipt] });

    const unpostedDebt = findDebt(await exchangeAndDownload(), 'C1042-d2');
    backend.erp.releaseReplies();
    const postedDebt = findDebt(await exchangeAndDownload(), 'C1042-d2');

    expect(unpostedDebt).toMatchObject({
      paid: '0.00',
      unpostedAllocations: [{ receiptId: receipt.id, amount: '20.00' }],
    });
    expect(postedDebt).toMatchObject({
      paid: '20.00',
      postedReceiptIds: [receipt.id],
      unpostedAllocations: [],
    });
  });

  test('a receipt for more than is outstanding is Rejected', async () => {
    const results = await session.upload({ receipts: [createDemoReceipt(), createDemoReceipt()] });

    expect(listStatuses(results)).toEqual(['Sent', 'Rejected']);
  });

  test('a planned visit is Accepted at once', async () => {
    const visits = [createDemoVisit({ outcome: 'planned', reason: '' })];

    expect(listStatuses(await session.upload({ visits }))).toEqual(['Accepted']);
  });

  test('the deletion of a remark is final', async () => {
    const remark = createDemoRemark();
    await session.upload({ remarks: [remark] });
    await session.upload({ remarks: [{ ...remark, syncVersion: 2, deleted: true }] });

    const results = await session.upload({ remarks: [{ ...remark, syncVersion: 3 }] });

    expect(listStatuses(results)).toEqual(['Conflict']);
    expect((await exchangeAndDownload()).remarks).toMatchObject([{ deleted: true }]);
  });

  test("a seller cannot upload for another seller's customer", async () => {
    const otherSession = await backend.signIn(LOGINS.daniel);

    const results = await otherSession.upload({ orders: [createDemoOrder({ sellerCode: 'S02' })] });

    expect(results).toMatchObject([{ status: 'Rejected', isStored: false }]);
  });

  test('a seller can still upload for a customer that was just reassigned', async () => {
    const { id } = SCENARIO_CUSTOMERS.twoDebts;
    backend.erp.updateRow('customers', { id }, { routeId: 'S02-R1' });
    await backend.runExchange();

    expect(listStatuses(await session.upload({ orders: [createDemoOrder()] }))).toEqual(['Sent']);
  });

  test('an order that the ERP has already answered takes that result and is not booked', async () => {
    const order = createPastOrders(backend.company, TEST_TODAY).find(
      ({ sellerCode }) => sellerCode === 'S01',
    );
    backend.erp.upsertRow('results', createPastResult(order));
    await backend.runExchange();

    await session.upload({ orders: [order] });
    await backend.runExchange();

    expect((await session.download()).tables.orders).toMatchObject([
      { status: 'Accepted', isInvoiced: true },
    ]);
    expect(backend.erp.listBookedDocuments('order')).toEqual([]);
  });

  test('a manager gets 403', async () => {
    const managerSession = await backend.signIn(LOGINS.manager);

    expect((await managerSession.request('/sync/upload', { json: {} })).status).toBe(403);
  });

  test('201 records get 413', async () => {
    const json = { remarks: Array.from({ length: 201 }, () => createDemoRemark()) };

    expect(await session.request('/sync/upload', { json })).toMatchObject({
      status: 413,
      body: { code: 'too_many_records' },
    });
  });
}
