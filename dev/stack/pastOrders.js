import { createPastOrders, createPastResult } from '../fixtures/pastOrders';
import { openApiSession } from './apiSession';

const MAX_BATCH_SIZE = 200;

/** Makes `erp` answer the past orders as booked already, so that they change no stock. */
export function recordPastResults({ erp, company, today }) {
  for (const order of createPastOrders(company, today))
    erp.upsertRow('results', createPastResult(order));
}

/** Uploads each seller's past orders, which fill Activity and the visit coverage. */
export async function uploadPastOrders({ apiUrl, company, today }) {
  const orders = createPastOrders(company, today);
  for (const login of company.logins.filter(({ role }) => role === 'seller')) {
    const session = await openApiSession(apiUrl, login);
    const ownOrders = orders.filter((order) => order.sellerCode === session.user.sellerCode);
    await session.upload({ orders: ownOrders.slice(-MAX_BATCH_SIZE) });
    await session.request('/auth/logout', { method: 'POST' });
  }
}
