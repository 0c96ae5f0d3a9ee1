import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { appState } from '../../src/services/appState';
import { network } from '../../src/services/network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('the network state %j counts as online: %s', async (state, expected) => {
  Network.getNetworkStateAsync.mockResolvedValue(state);

  expect(await network.isOnline()).toBe(expected);
});

test('a network subscriber hears of a lost connection', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  Network.addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('an app-state subscriber hears only of leaving and entering the foreground', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
