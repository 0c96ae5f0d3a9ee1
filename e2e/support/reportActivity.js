import { calculateLineTotals, sumLineTotals } from '../../app/src/domain/orderTotals';
import { addCalendarDays } from '../../app/src/utils/dates';
import { createDemoOrder, LOGINS, TEST_TODAY } from '../../dev/fixtures';
import { openApiSession } from '../../dev/stack';

const DAY_COUNT = 28;
const MAX_ORDERS_PER_SELLER = 200;
const SELLER_LOGINS = { S01: LOGINS.marta, S02: LOGINS.daniel, S03: LOGINS.ines };

function createOrderFromSales(erp, sales) {
  const [{ customerId, date }] = sales;
  const customer = erp.getRow('customers', { id: customerId });
  const lines = sales.map(({ productId, qty }) => {
    const product = erp.getRow('products', { id: productId });
    const { price, taxRate, unitsPerPack } = product;
    const [line] = createDemoOrder({ product }).lines;
    return { ...line, qty, price, taxRate, unitsPerPack, discountValue: '0.0000' };
  });
  const { net, tax } = sumLineTotals(lines.map(calculateLineTotals));
  return createDemoOrder({
    customer,
    sellerCode: customer.sellerCode,
    date,
    createdAt: `${date}T${10 + (sales[0].net.length % 6)}:${10 + lines.length * 9}:00.000Z`,
    lines,
    totalNet: net,
    totalTax: tax,
  });
}

/** Uploads, as each demo seller, an order for most of the sales of the last four weeks. */
export async function uploadRecentOrders({ apiUrl, erp }) {
  const firstDate = addCalendarDays(TEST_TODAY, -DAY_COUNT);
  const sales = erp
    .listRows('saleHistory')
    .filter(({ date, kind, qty }) => date >= firstDate && kind === 'sale' && qty > 0);
  const salesByVisit = Map.groupBy(sales, ({ customerId, date }) => `${date} ${customerId}`);
  const orders = [...salesByVisit.values()]
    .filter((_, index) => index % 5 > 0)
    .map((visitSales) => createOrderFromSales(erp, visitSales));
  for (const [sellerCode, login] of Object.entries(SELLER_LOGINS)) {
    const api = await openApiSession(apiUrl, login);
    const ownOrders = orders.filter((order) => order.sellerCode === sellerCode);
    await api.upload({ orders: ownOrders.slice(0, MAX_ORDERS_PER_SELLER) });
  }
}
