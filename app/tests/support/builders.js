// Wire-shaped rows. The defaults refer to each other: customer-1 is on route-1 of seller S1.

const createBuilder = (defaults) => (overrides) => ({ ...defaults, ...overrides });

export const buildUser = createBuilder({
  id: 'user-1',
  email: 'seller@routebook.test',
  name: 'Marta Vidal',
  role: 'seller',
  sellerCode: 'S1',
  managedSellerCodes: [],
});

export const buildSeller = createBuilder({ code: 'S1', name: 'Marta Vidal' });
export const buildRoute = createBuilder({ id: 'route-1', name: 'North Coast', sellerCode: 'S1' });
export const buildFamily = createBuilder({ id: 'family-1', name: 'Drinks' });
export const buildProductGroup = createBuilder({ id: 'group-1', name: 'Wine' });
export const buildPriceList = createBuilder({ id: 'price-list-1', name: 'Hospitality' });

export const buildRate = createBuilder({
  priceListId: 'price-list-1',
  productId: 'product-1',
  price: '9.0000',
});

export const buildProduct = createBuilder({
  id: 'product-1',
  code: 'P-1',
  name: 'House red',
  familyId: 'family-1',
  groupId: 'group-1',
  price: '10.0000',
  taxRate: '0.10000',
  unitsPerPack: 6,
  packaging: 'Case of 6',
  stock: '120.000',
  stockAt: '2027-01-11T06:00:00Z',
  promo: null,
  discountedStock: false,
  barcode: '',
  weightKg: null,
  storageCondition: '',
  isActive: true,
  photoUrl: null,
});

export const buildCustomer = createBuilder({
  id: 'customer-1',
  code: 'C-1',
  name: 'Harbour Café',
  town: 'Portmere',
  postalAddress: '4 Quay Street',
  taxId: 'B12345678',
  phone: '+34 600 100 200',
  email: 'orders@harbour.test',
  lat: 43.37,
  lng: -8.4,
  openHours: '',
  routeId: 'route-1',
  sellerCode: 'S1',
  visitDay: 1,
  frequencyWeeks: 1,
  anchorDate: '2027-01-11',
  visitOrder: 1,
  creditLimit: null,
  lastSaleDate: '2027-01-04',
  legalName: '',
  paymentTerms: '',
  deliveryNotes: '',
  priceListId: null,
});

export const buildDebt = createBuilder({
  customerId: 'customer-1',
  id: 'debt-1',
  invoiceNo: 'INV-1',
  issueDate: '2026-12-21',
  dueDate: '2027-01-20',
  amount: '100.00',
  paid: '0.00',
  postedReceiptIds: [],
  unpostedAllocations: [],
});

export const buildInvoiceLine = createBuilder({
  customerId: 'customer-1',
  id: 'invoice-line-1',
  invoiceNo: 'INV-1',
  productId: 'product-1',
  description: 'House red',
  qty: '3.000',
  price: '10.0000',
  net: '30.00',
  tax: '3.00',
});

export const buildWarning = createBuilder({
  customerId: 'customer-1',
  id: 'warning-1',
  sellerCode: 'S1',
  text: 'Returned cheque',
  createdAt: '2027-01-08T09:00:00Z',
  isOpen: true,
});

export const buildSaleHistory = createBuilder({
  customerId: 'customer-1',
  id: 'sale-1',
  productId: 'product-1',
  date: '2027-01-04',
  kind: 'sale',
  qty: '3.000',
  net: '30.00',
  tax: '3.00',
  discount: '0.00',
  promoAmount: '0.00',
});

// saveRecord ignores the fields that the server sets, so one builder serves both directions.
const RECORD_DEFAULTS = {
  customerId: 'customer-1',
  customerCode: 'C-1',
  customerName: 'Harbour Café',
  sellerCode: 'S1',
  syncVersion: 1,
  date: '2027-01-11',
  createdAt: new Date(2027, 0, 11, 9, 30).toISOString(),
  status: 'Accepted',
  rejectionReason: '',
};

export const buildOrderLine = createBuilder({
  id: 'line-1',
  productId: 'product-1',
  productCode: 'P-1',
  productName: 'House red',
  qty: '3.000',
  unit: 'unit',
  unitsPerPack: 6,
  price: '10.0000',
  discountType: 'pct',
  discountValue: '0.0000',
  taxRate: '0.10000',
  promo: null,
  note: '',
});

export const buildOrder = createBuilder({
  ...RECORD_DEFAULTS,
  id: 'order-1',
  deliveryDate: '2027-01-12',
  comment: '',
  deliveryNote: '',
  totalNet: '30.00',
  totalTax: '3.00',
  resolution: null,
  lines: [buildOrderLine()],
  erpNumber: '',
  erpTotal: null,
  isInvoiced: false,
});

export const buildReceipt = createBuilder({
  ...RECORD_DEFAULTS,
  id: 'receipt-1',
  total: '40.00',
  payments: [{ method: 'cash', amount: '40.00', reference: '' }],
  allocations: [{ debtId: 'debt-1', invoiceNo: 'INV-1', amount: '40.00' }],
  resolution: null,
  resolutionNote: '',
  erpNumber: '',
});

export const buildRemark = createBuilder({
  ...RECORD_DEFAULTS,
  id: 'remark-1',
  text: 'Ask for Ana',
  updatedAt: RECORD_DEFAULTS.createdAt,
  deleted: false,
});

export const buildIncident = createBuilder({
  ...RECORD_DEFAULTS,
  id: 'incident-1',
  orderId: null,
  productId: 'product-1',
  soldQty: '6.000',
  deliveredQty: '4.000',
  amountDiff: '-20.00',
  promoDiff: '0.00',
  discountDiff: '0.00',
  note: '',
  resolution: null,
  isOpen: true,
});

export const buildVisit = createBuilder({
  ...RECORD_DEFAULTS,
  id: 'visit-1',
  outcome: 'noSale',
  reason: 'Closed',
  updatedAt: RECORD_DEFAULTS.createdAt,
  deleted: false,
});
