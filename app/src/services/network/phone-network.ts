import {
  NetworkStateType,
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import type { NetworkMonitor } from './network-monitor';

// Android reports a network first and its validation later; each is worth a retry.
const describe = ({ type, isConnected, isInternetReachable }: NetworkState) =>
  `${type} ${isConnected} ${isInternetReachable}`;

export const phoneNetwork: NetworkMonitor = {
  onReconnect(listener) {
    let previous = '';
    const subscription = addNetworkStateListener((state) => {
      const isRepeat = describe(state) === previous;
      previous = describe(state);
      if (state.isConnected && !isRepeat) listener();
    });
    return () => subscription.remove();
  },
  isOffline: () =>
    getNetworkStateAsync().then(
      ({ type }) => type === NetworkStateType.NONE,
      () => false,
    ),
};
