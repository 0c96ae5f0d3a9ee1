import { buildDebt, buildOrder } from '../support/builders';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { listOrders, renderEditor, renderProposal } from '../support/orderEditor';

const NEAR_LIMIT = {
  customer: { creditLimit: '1000.00' },
  debts: [buildDebt({ amount: '950.00' })],
};

test('the toggle takes the order out of the risk', async () => {
  await renderProposal(NEAR_LIMIT);
  await expectText('€26.56 over the limit');

  await pressControl('switch', 'Include current order');

  await expectText('€50.00 available');
});

test.each([
  ['Save anyway', 1],
  ['Keep editing', 0],
])('above the limit, "%s" leaves %i orders', async (answer, orderCount) => {
  const { database } = await renderProposal(NEAR_LIMIT);

  await pressButton('Save');
  await pressButton(answer);

  expect(await listOrders(database)).toHaveLength(orderCount);
});

test('only effective orders that are not invoiced are shown under the bar', async () => {
  const orders = [
    buildOrder(),
    buildOrder({ id: 'order-2', isInvoiced: true }),
    buildOrder({ id: 'order-3', status: 'Rejected' }),
  ];

  await renderEditor({ ...NEAR_LIMIT, orders });

  await expectText('Other orders not yet invoiced: €33.00');
});

test('an Accepted order counts as invoiced once its delivery is over 30 days past', async () => {
  const orders = [
    buildOrder({ deliveryDate: '2026-12-12' }),
    buildOrder({ id: 'order-2', deliveryDate: '2026-12-11' }),
  ];

  await renderEditor({ ...NEAR_LIMIT, orders });

  await expectText('Other orders not yet invoiced: €33.00');
});

test('a customer without a limit has a risk that follows the toggle', async () => {
  await renderProposal({ ...NEAR_LIMIT, customer: { creditLimit: null } });
  await expectText('Risk €1,026.56');

  await pressControl('switch', 'Include current order');

  await expectText('Risk €950.00');
});

test('a confirmation answered after midnight keeps the date on which Save was tapped', async () => {
  const { database, services } = await renderProposal(NEAR_LIMIT);
  services.clock.setNow(new Date(2027, 0, 12, 23, 59));
  await pressButton('Save');

  services.clock.setNow(new Date(2027, 0, 13, 0, 1));
  await pressButton('Save anyway');

  expect(await listOrders(database)).toMatchObject([
    { date: '2027-01-12', deliveryDate: '2027-01-12' },
  ]);
});
