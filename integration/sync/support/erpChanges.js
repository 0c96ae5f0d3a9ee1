import { getRowKey } from '../../../dev/erp-simulator/versionedStore';
import { createBenchmarkCompany, TEST_TODAY } from '../../../dev/fixtures';

/** A company so small that a full download takes a few short pages. */
export function createSmallCompany() {
  const company = createBenchmarkCompany({
    today: TEST_TODAY,
    sellerCount: 2,
    customersPerSeller: 3,
    productCount: 20,
    salesPerCustomer: 1,
  });
  const { tables } = company;
  const keepEvery = (rows, interval) => rows.filter((_, index) => index % interval === 0);
  return {
    ...company,
    tables: {
      ...tables,
      families: tables.families.slice(0, 1),
      productGroups: tables.productGroups.slice(0, 1),
      products: tables.products.slice(0, 4).map((product) => ({ ...product, isActive: true })),
      debts: keepEvery(tables.debts, 2).map((debt) => ({
        ...debt,
        amount: '100.00',
        paid: '0.00',
      })),
      invoiceLines: keepEvery(tables.invoiceLines, 15),
      saleHistory: keepEvery(tables.saleHistory, 2),
    },
  };
}

const CHILD_TABLES = ['debts', 'invoiceLines', 'saleHistory', 'incidents'];

/** Returns the changes that an office can make in the ERP, each choosing its rows at random. */
export function createErpChanges({ erp, tables, random }) {
  const pickInitial = (table) => random.pickItem(tables[table]);
  const createLabel = () => `Label ${random.nextInteger(1, 1_000_000)}`;

  function changeRow(table, change) {
    const row = random.pickItem(erp.listRows(table));
    if (row) change(row, getRowKey(table, row));
  }
  const updateRow = (table, changes) =>
    changeRow(table, (_, key) => erp.updateRow(table, key, changes));
  const deleteRow = (table) => changeRow(table, (_, key) => erp.deleteRow(table, key));

  function restoreRow(table) {
    const row = pickInitial(table);
    if (!erp.getRow(table, row)) erp.upsertRow(table, row);
  }

  function moveChildRow(table) {
    changeRow(table, (row, key) => {
      const customer = random.pickItem(erp.listRows('customers'));
      if (!customer) return;
      erp.deleteRow(table, key);
      erp.upsertRow(table, { ...row, customerId: customer.id });
    });
  }

  function addHistoryRow() {
    changeRow('customers', ({ id: customerId }) =>
      erp.upsertRow('saleHistory', {
        ...pickInitial('saleHistory'),
        customerId,
        id: createLabel(),
      }),
    );
  }

  const reassignCustomer = () => updateRow('customers', { routeId: pickInitial('routes').id });
  return [
    reassignCustomer,
    reassignCustomer,
    () => updateRow('routes', { sellerCode: pickInitial('sellers').code }),
    () => updateRow('customers', { priceListId: pickInitial('priceLists').id }),
    () => updateRow(random.pickItem(['customers', 'routes', 'products']), { name: createLabel() }),
    () => updateRow('products', { groupId: pickInitial('productGroups').id }),
    () => updateRow('rates', { price: `${random.nextInteger(1, 99)}.5000` }),
    () => updateRow('saleHistory', { date: random.pickItem(['2020-01-06', '2027-01-04']) }),
    addHistoryRow,
    () => deleteRow(random.pickItem(CHILD_TABLES)),
    () => deleteRow(random.pickItem(['customers', 'routes', 'rates'])),
    () => restoreRow(random.pickItem(['customers', 'routes', 'rates', 'saleHistory'])),
    () => moveChildRow(random.pickItem(CHILD_TABLES)),
    () => erp.blockCustomer(pickInitial('customers').id),
    () => (random.nextBoolean(0.5) ? erp.holdReplies() : erp.releaseReplies()),
  ];
}

/** Removes every reason to reject an order. */
export function reopenErp({ erp, tables }) {
  for (const customer of tables.customers) {
    erp.unblockCustomer(customer.id);
    if (!erp.getRow('customers', customer)) erp.upsertRow('customers', customer);
  }
  erp.releaseReplies();
}
