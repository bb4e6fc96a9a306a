import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { StatusSource } from './status-source';

export const network: StatusSource = {
  subscribe(listener) {
    // `isInternetReachable` is ignored: Android clears it on weak links that still carry requests.
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    getNetworkStateAsync().then(reportState, () => listener(true));
    return () => subscription.remove();
  },
};
