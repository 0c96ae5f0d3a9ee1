import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildCustomer, buildDebt } from '../support/builders';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

async function renderCustomer() {
  const { navigationRef } = await renderApp({
    tables: { customers: [buildCustomer()], debts: [buildDebt()] },
    screen: 'Customer',
    params: { customerId: 'customer-1' },
  });
  return { getScreenName: () => navigationRef.getCurrentRoute().name };
}

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

describeOnAndroid("Android's back button", () => {
  test('closes a screen', async () => {
    const { getScreenName } = await renderCustomer();

    await pressBack();

    expect(getScreenName()).toBe('RouteTab');
  });

  test('closes an open sheet and keeps its screen', async () => {
    const { getScreenName } = await renderCustomer();
    await pressButton('Add remark');

    await pressBack();

    expect(screen.queryByRole('button', { name: 'Save remark' })).toBeNull();
    expect(getScreenName()).toBe('Customer');
  });

  test('asks about typed text, and keeps it when pressed again', async () => {
    await renderCustomer();
    await pressButton('Add remark');
    await fillField('Remark', 'Use the side door');

    await pressBack();
    await screen.findByText('Discard your changes?');
    await pressBack();

    expect(screen.getByLabelText('Remark')).toHaveDisplayValue('Use the side door');
  });

  test('closes a screen with typed text only after "Discard"', async () => {
    const { getScreenName } = await renderCustomer();
    await pressButton('Collect');
    await fillField('Payment amount', '12');

    await pressBack();
    expect(getScreenName()).toBe('Collection');
    await pressButton('Discard');

    expect(getScreenName()).toBe('Customer');
  });
});
