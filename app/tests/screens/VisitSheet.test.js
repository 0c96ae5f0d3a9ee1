import { screen } from '@testing-library/react-native';

import { buildCustomer, buildUser, buildVisit } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openVisitFromActivity({ user } = {}) {
  const tables = { customers: [buildCustomer()], visits: [buildVisit()] };
  await renderApp({ tables, user, screen: user ? 'ActivityTab' : 'Activity' });
  await pressButton(/Harbour Café/);
}

test('a seller changes the reason of a sent visit', async () => {
  await openVisitFromActivity();

  await pressControl('radio', 'Unpaid bills');
  await pressButton('Save visit');

  expect(
    await screen.findByRole('button', { name: /Harbour Café.*Unpaid bills/ }),
  ).toBeOnTheScreen();
});

test('a seller removes a visit', async () => {
  await openVisitFromActivity();

  await pressButton('Remove no sale');

  expect(await screen.findByText('No sale removed')).toBeOnTheScreen();
});

test('a manager reads the reason and cannot change it', async () => {
  await openVisitFromActivity({
    user: buildUser({ role: 'manager', sellerCode: '', managedSellerCodes: ['S1'] }),
  });

  await screen.findByText('Reason');

  expect(screen.queryByRole('button', { name: /Save visit|Remove/ })).toBeNull();
});
