import { LOGINS, SCENARIO_CUSTOMERS } from '../../dev/fixtures';

const { id: CUSTOMER_ID } = SCENARIO_CUSTOMERS.twoDebts;

const listIds = (rows) => rows.map(({ id }) => id).sort();

export function describeDownload(backend) {
  async function downloadChanges(changeErp, login) {
    const session = await backend.signIn(login);
    const { cursor } = await session.download();
    changeErp(backend.erp);
    await backend.runExchange();
    return session.download(cursor);
  }

  test("a seller receives their own customers and nobody else's", async () => {
    const { tables } = await (await backend.signIn()).download();

    expect(tables.customers).toHaveLength(100);
    expect(new Set(tables.customers.map(({ sellerCode }) => sellerCode))).toEqual(new Set(['S01']));
    const customerIds = listIds(tables.customers);
    expect(tables.debts.filter(({ customerId }) => !customerIds.includes(customerId))).toEqual([]);
  });

  test('a manager receives the customers of all their sellers', async () => {
    const { tables } = await (await backend.signIn(LOGINS.manager)).download();

    expect(tables.customers).toHaveLength(300);
  });

  test.each(['customers', 'invoiceLines', 'saleHistory'])(
    'rows of %s arrive as the ERP sent them',
    async (tableName) => {
      const { tables } = await (await backend.signIn()).download();

      const selectRows = (rows) =>
        new Set(rows.filter((row) => (row.customerId ?? row.id) === CUSTOMER_ID));
      expect(selectRows(tables[tableName])).toEqual(selectRows(backend.company.tables[tableName]));
    },
  );

  test('only the first page has the header', async () => {
    const { pages } = await (await backend.signIn()).download();

    expect(pages[0].header).toMatchObject({
      isFull: true,
      company: { name: 'Ellery Food & Drink', currency: 'EUR' },
      historyFrom: '2025-01-11',
      rowCounts: { customers: 100, products: 200, routes: 2, sellers: 1 },
    });
    expect(pages[1].header).toBeUndefined();
  });

  test('progress ends at the number of rows sent', async () => {
    const { pages, tables } = await (await backend.signIn()).download();

    const rowCount = Object.values(tables).flat().length;
    expect(pages.at(-1).progress).toEqual({ done: rowCount, total: rowCount });
  });

  test('changes only is empty when nothing changed', async () => {
    const { reset, header, tables } = await downloadChanges(() => {});

    expect({ reset, isFull: header.isFull, tables }).toEqual({
      reset: false,
      isFull: false,
      tables: {},
    });
  });

  test('changes only holds just the changed row', async () => {
    const { tables } = await downloadChanges((erp) =>
      erp.updateRow('customers', { id: CUSTOMER_ID }, { phone: '555 0199' }),
    );

    expect(tables).toEqual({
      customers: [expect.objectContaining({ id: CUSTOMER_ID, phone: '555 0199' })],
    });
  });

  test('a deleted row arrives as its key', async () => {
    const key = { customerId: CUSTOMER_ID, id: 'C1042-d1' };

    const { deletions } = await downloadChanges((erp) => erp.deleteRow('debts', key));

    expect(deletions).toEqual({ debts: [key] });
  });

  const reassignCustomer = (erp) =>
    erp.updateRow('customers', { id: CUSTOMER_ID }, { routeId: 'S02-R1' });

  test("a reassigned customer leaves the former seller's visible ids", async () => {
    const { header } = await downloadChanges(reassignCustomer);

    expect(header.visibleIds.customers).toHaveLength(99);
    expect(header.visibleIds.customers).not.toContain(CUSTOMER_ID);
  });

  test('a reassigned customer reaches the new seller with its old debts', async () => {
    const { tables } = await downloadChanges(reassignCustomer, LOGINS.daniel);

    expect(tables.customers).toMatchObject([{ id: CUSTOMER_ID, sellerCode: 'S02' }]);
    expect(listIds(tables.debts)).toEqual(['C1042-d1', 'C1042-d2']);
  });

  test('an invalid cursor resets to a full download', async () => {
    const { reset, header, tables } = await (await backend.signIn()).download('invalid');

    expect([reset, header.isFull, tables.customers.length]).toEqual([true, true, 100]);
  });

  test('an unknown mode gets 400', async () => {
    const session = await backend.signIn();

    expect((await session.request('/sync/download?mode=all')).status).toBe(400);
  });
}
