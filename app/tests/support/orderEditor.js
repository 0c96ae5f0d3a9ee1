import { screen } from '@testing-library/react-native';

import { getRecord } from '../../src/db/records';
import { pressButton } from './interactions';
import { buildOrderTables } from './orderTables';
import { renderApp } from './renderApp';

export function renderEditor(tables) {
  return renderApp({
    tables: buildOrderTables(tables),
    screen: 'OrderEditor',
    params: { customerId: 'customer-1' },
  });
}

export async function renderProposal(tables) {
  const app = await renderEditor(tables);
  await pressButton('Proposal');
  await screen.findByLabelText('Quantity of House red');
  return app;
}

export async function listOrders(database) {
  const rows = await database.getAll('SELECT id FROM orders');
  return Promise.all(rows.map(({ id }) => getRecord(database, { kind: 'order', id })));
}
