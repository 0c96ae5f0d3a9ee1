import * as Network from 'expo-network';

// isInternetReachable is not used: it is false on a LAN that reaches only the company's server.
const hasConnection = (state) => state.isConnected !== false;

export const network = {
  isOnline: async () => hasConnection(await Network.getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
