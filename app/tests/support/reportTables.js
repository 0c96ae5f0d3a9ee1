import {
  buildCustomer,
  buildProduct,
  buildProductGroup,
  buildRoute,
  buildSaleHistory,
  buildSeller,
  buildUser,
} from './builders';

export const MANAGER = buildUser({
  role: 'manager',
  sellerCode: '',
  managedSellerCodes: ['S1', 'S2'],
});

export const THREE_MONTHS = {
  range: { from: '2026-10-12', to: '2027-01-11' },
  previousRange: { from: '2026-07-12', to: '2026-10-11' },
};

/** The record fields of Daniel's customer. */
export const DELI_FIELDS = {
  customerId: 'customer-2',
  customerCode: 'C-2',
  customerName: 'Dockside Deli',
  sellerCode: 'S2',
};

/** Marta's Harbour Café and Daniel's Dockside Deli; House red in Wine and Manchego in Cheese. */
export const REFERENCE_TABLES = {
  sellers: [buildSeller(), buildSeller({ code: 'S2', name: 'Daniel Roca' })],
  routes: [buildRoute(), buildRoute({ id: 'route-2', name: 'Hills', sellerCode: 'S2' })],
  customers: [
    buildCustomer(),
    buildCustomer({
      id: 'customer-2',
      code: 'C-2',
      name: 'Dockside Deli',
      routeId: 'route-2',
      sellerCode: 'S2',
    }),
  ],
  productGroups: [buildProductGroup(), buildProductGroup({ id: 'group-2', name: 'Cheese' })],
  products: [
    buildProduct(),
    buildProduct({ id: 'product-2', code: 'P-2', name: 'Manchego', groupId: 'group-2' }),
  ],
};

/** Gives each of `rows`, the overrides of a history row, its own id. */
export const buildHistoryRows = (rows) =>
  rows.map((row, index) => buildSaleHistory({ id: `sale-${index}`, ...row }));

/** In THREE_MONTHS: Wine 120.00 after 100.00, and Cheese 50.00 after nothing. */
export const SALES_TABLES = {
  ...REFERENCE_TABLES,
  saleHistory: buildHistoryRows([
    {
      date: '2027-01-04',
      qty: '6.000',
      net: '90.00',
      tax: '9.00',
      discount: '18.00',
      promoAmount: '5.00',
    },
    { date: '2026-10-12', qty: '2.000', net: '30.00', tax: '3.00' },
    { date: '2026-10-11', qty: '10.000', net: '100.00', tax: '10.00' },
    {
      date: '2026-12-01',
      customerId: 'customer-2',
      productId: 'product-2',
      qty: '5.000',
      net: '50.00',
      tax: '2.00',
    },
    { date: '2026-12-07', kind: 'storage', qty: '12.000', net: '120.00' },
    { date: '2026-12-07', kind: 'packaging', qty: '3.000', net: '90.00' },
    { date: '2026-12-21', kind: 'packaging', qty: '-2.000', net: '-60.00' },
  ]),
};
