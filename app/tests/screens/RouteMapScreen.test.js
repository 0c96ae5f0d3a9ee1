import { act, screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../../dev/fakes/location';
import { buildCustomer, buildOrder, buildRoute } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const POSITION = { lat: 43, lng: -8 };
const CUSTOMERS = [
  buildCustomer({ name: 'Far Bar', lat: 43.02, lng: -8 }),
  buildCustomer({ id: 'customer-2', name: 'Near Deli', lat: 43.01, lng: -8, visitOrder: 2 }),
];

function renderMap({ customers = CUSTOMERS, orders = [], condition, services } = {}) {
  return renderApp({
    tables: { routes: [buildRoute()], customers, orders },
    services: { location: createFakeLocation({ condition, position: POSITION }), ...services },
    screen: 'RouteMap',
    params: { date: '2027-01-11', routeId: null },
  });
}

async function renderMapWithWatch() {
  const stopWatching = jest.fn();
  const watchPosition = async (listener) => {
    listener(POSITION);
    return stopWatching;
  };
  const app = await renderMap({
    services: { location: { ...createFakeLocation(), watchPosition } },
  });
  await screen.findByText('2 stops · 2.2 km in a straight line');
  return { ...app, stopWatching };
}

test('Directions leads to the nearest stop first', async () => {
  const { services } = await renderMapWithWatch();

  await pressButton('Directions');

  expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining('43.01,-8'));
});

test('a pin selects the stop that Directions leads to', async () => {
  const { services } = await renderMapWithWatch();

  await pressButton('Pin: Far Bar');
  await pressButton('Directions');

  expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining('43.02,-8'));
});

test('a denied permission offers the settings', async () => {
  const { services } = await renderMap({ condition: 'denied' });

  await pressButton('Open settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test.each([
  ['denied', /Allow location/],
  ['disabled', /Location is off/],
  ['noFix', /could not be found/],
])('the pins still show when location is %s', async (condition, expectedMessage) => {
  await renderMap({ condition });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Pin: / })).toHaveLength(2);
});

test('location stops when the app goes to the background', async () => {
  const { services, stopWatching } = await renderMapWithWatch();

  await act(async () => services.appState.setActive(false));

  expect(stopWatching).toHaveBeenCalledTimes(1);
});

test('location stops when another screen covers the map', async () => {
  const { navigationRef, stopWatching } = await renderMapWithWatch();

  await act(async () => navigationRef.navigate('Sync'));

  expect(stopWatching).toHaveBeenCalledTimes(1);
});

test.each([
  [null, null],
  [0, 0],
])('a customer at (%s, %s) is listed as not placed', async (lat, lng) => {
  await renderMap({
    customers: [...CUSTOMERS, buildCustomer({ id: 'customer-3', name: 'Kiosk', lat, lng })],
  });

  expect(await screen.findByText('Not placed · Portmere')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pin: Kiosk' })).toBeNull();
});

test('a visited customer is left out until chosen', async () => {
  await renderMap({ orders: [buildOrder()] });
  await screen.findByText(/^1 stop/);

  await pressButton('Choose stops');
  await pressControl('checkbox', 'Far Bar');
  await pressButton('Done');

  expect(screen.getByText(/^2 stops/)).toBeOnTheScreen();
});

test('more than 25 stops say how many to leave out', async () => {
  const customers = Array.from({ length: 27 }, (_, index) =>
    buildCustomer({ id: `customer-${index}`, lat: 43 + index / 100 }),
  );
  await renderMap({ customers });

  expect(
    await screen.findByText('A route has at most 25 stops. Leave out 2 to plan it.'),
  ).toBeOnTheScreen();
});

test('a build without a map still lists the stops', async () => {
  await renderMap({ services: { MapView: null } });

  expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

test('"First 25" skips the customers already visited', async () => {
  const customers = Array.from({ length: 27 }, (_, index) =>
    buildCustomer({ id: `customer-${index + 1}`, name: `Bar ${index + 1}`, visitOrder: index }),
  );
  await renderMap({ customers, orders: [buildOrder()] });

  await pressButton('Choose');
  await pressButton('First 25');

  expect(screen.getByRole('checkbox', { name: 'Bar 1' })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Bar 26' })).toBeChecked();
});

test('"Try again" asks for the permission, which iOS does not while location is off', async () => {
  const requestPermission = jest.fn(async () => false);
  const location = { ...createFakeLocation({ condition: 'disabled' }), requestPermission };
  await renderMap({ services: { location } });

  await pressButton('Try again');

  expect(requestPermission).toHaveBeenCalledTimes(2);
});
