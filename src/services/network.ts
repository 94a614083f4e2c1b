import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './types';

// The API's health probe decides reachability, so NetInfo's probe of a third-party host is off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
