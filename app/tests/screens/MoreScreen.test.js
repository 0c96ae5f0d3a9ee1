import { act, screen } from '@testing-library/react-native';

import { saveRecord } from '../../src/db/outbox';
import { getSetting } from '../../src/db/settings';
import { buildCustomer, buildOrder, buildUser } from '../support/builders';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const saveUnsentOrder = (database) => saveRecord(database, { kind: 'order', record: buildOrder() });
const renderMore = (options) =>
  renderApp({ tables: { customers: [buildCustomer()] }, screen: 'MoreTab', ...options });

test('signing out offline forgets the token', async () => {
  const { services } = await renderMore();

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await services.credentialStore.load()).toBeNull();
});

test('signing out warns of unsent work', async () => {
  await renderMore({ prepare: saveUnsentOrder });

  await pressButton('Sign out');

  expect(await screen.findByText('1 record not sent yet')).toBeOnTheScreen();
});

test('unsent work survives signing out and in again', async () => {
  await renderMore({
    prepare: saveUnsentOrder,
    api: { login: async () => ({ token: 'second', user: buildUser() }) },
  });
  await pressButton('Sign out');
  await pressButton('Sign out anyway');

  await fillField('E-mail', 'seller@routebook.test');
  await fillField('Password', 'secret');
  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: /^Sync status: 1 to send/ })).toBeOnTheScreen();
});

test('"Send automatically" is stored', async () => {
  const { database } = await renderMore();

  await pressControl('switch', 'Send automatically');

  expect(await getSetting(database, 'sendAutomatically')).toBe(true);
});

test('"Today" becomes "Yesterday" when the app returns after midnight', async () => {
  const { services } = await renderMore();
  await screen.findByText(/^Today, /);

  services.clock.setNow(new Date(2027, 0, 12, 0, 5));
  await act(async () => services.appState.setActive(true));

  expect(screen.getByText(/^Yesterday, /)).toBeOnTheScreen();
});

test('the sync status shows before the queries of a newly opened tab answer', async () => {
  const { database, navigationRef } = await renderApp();
  await screen.findByRole('button', { name: 'Sync status: Offline' });
  const { promise: blockedQuery, resolve: unblockQueries } = Promise.withResolvers();
  database.transaction(() => blockedQuery);

  await act(async () => navigationRef.navigate('Tabs', { screen: 'MoreTab' }));
  const pill = screen.queryByRole('button', { name: 'Sync status: Offline' });
  await act(async () => unblockQueries());

  expect(pill).not.toBeNull();
});
