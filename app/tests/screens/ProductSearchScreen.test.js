import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../support/interactions';
import { buildOrderTables } from '../support/orderTables';
import { renderApp } from '../support/renderApp';

async function renderSearch() {
  await renderApp({
    tables: buildOrderTables(),
    screen: 'OrderEditor',
    params: { customerId: 'customer-1' },
  });
  await pressButton('Add products');
}

const expectAddableProducts = (names) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByRole('button', { name: /^Add / })
        .map(({ props }) => props.accessibilityLabel.slice(4)),
    ).toEqual(names),
  );

test('quantities set in the result list reach the editor', async () => {
  await renderSearch();
  await pressButton('Add House red');
  await pressButton('More House red');
  await pressButton('Add Kölsch 33 cl');
  await fillField('Quantity of Kölsch 33 cl', '12');

  await pressButton('Done');

  expect(await screen.findByText('Net €29.00 · Tax €3.89')).toBeOnTheScreen();
});

test('stepping down from 1 takes the product off the order', async () => {
  await renderSearch();
  await pressButton('Add Brie');

  await pressButton('Remove Brie');

  await expectAddableProducts(['Brie', 'House red', 'Kölsch 33 cl']);
});

test('filters combine', async () => {
  await renderSearch();
  await pressButton('Filters');
  await pressControl('switch', 'Bought before');
  await pressControl('switch', 'In stock only');
  await pressControl('radio', 'Wine');

  await pressButton('Show 1 product');

  await expectAddableProducts(['House red']);
});

test('a search without results can be cleared', async () => {
  await renderSearch();
  await fillField('Search products', 'zzz');

  await pressButton('Clear search and filters');

  await expectAddableProducts(['Brie', 'House red', 'Kölsch 33 cl']);
});

test('the photo catalogue continues the search and adds to the order', async () => {
  await renderSearch();
  await fillField('Search products', 'brie');
  await pressButton('Show as photo catalogue');
  await expectAddableProducts(['Brie']);

  await pressButton('Add Brie');
  await pressButton('Done');

  expect(await screen.findByText('Net €181.82 · Tax €18.18')).toBeOnTheScreen();
});

test('the product sheet adds to the order', async () => {
  await renderSearch();
  await pressButton(/House red.*P-1/);

  await pressButton('Add to order');

  expect(await screen.findByLabelText('Quantity of House red')).toHaveDisplayValue('1');
});
