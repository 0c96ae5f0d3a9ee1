import { screen } from '@testing-library/react-native';

import { buildCustomer } from '../support/builders';
import { fillField } from '../support/interactions';
import { renderApp } from '../support/renderApp';

function findCell(element) {
  return element.props.onLayout ? element : findCell(element.parent);
}

test('a layout event of a row that a search has removed is ignored', async () => {
  const customers = [
    buildCustomer({ name: 'Anchor' }),
    buildCustomer({ id: 'customer-2', name: 'Zenith' }),
  ];
  await renderApp({ tables: { customers }, screen: 'CustomersTab' });
  const { onLayout } = findCell(await screen.findByText('Zenith')).props;

  await fillField('Search customers', 'anchor');

  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 100 } } })).not.toThrow();
});
