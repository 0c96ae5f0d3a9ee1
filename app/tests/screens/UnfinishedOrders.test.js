import { act } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { listOrders, renderProposal } from '../support/orderEditor';
import { seedDatabase } from '../support/testDatabase';

test('the draft of a reassigned customer can be opened from Sync and saved', async () => {
  const { database, navigationRef } = await renderProposal();
  await pressButton('Back');
  await act(() => seedDatabase(database, {}, { header: { isFull: true } }));
  await act(async () => navigationRef.navigate('Sync'));

  await pressButton(/Harbour Café.*Draft/);
  await pressButton('Save');

  expect(await database.getAll('SELECT id FROM customers')).toEqual([]);
  expect(await listOrders(database)).toMatchObject([{ customerName: 'Harbour Café' }]);
});
