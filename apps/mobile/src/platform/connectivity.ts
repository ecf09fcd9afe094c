import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../services/connectivity';

/** When the system cannot tell, trying is the only way to know. */
const isConnected = (state: NetworkState): boolean => state.isConnected !== false;

export const connectivity: Connectivity = {
  isConnected: () => getNetworkStateAsync().then(isConnected, () => true),

  subscribe(onChange) {
    let last: boolean | undefined;
    const subscription = addNetworkStateListener((state) => {
      if (isConnected(state) === last) return;
      last = isConnected(state);
      onChange(last);
    });
    return () => subscription.remove();
  },
};
