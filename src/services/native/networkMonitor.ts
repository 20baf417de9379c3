import * as Network from 'expo-network';

import type { NetworkMonitor, NetworkState } from '../types';

/** What expo-network reports as the Wi-Fi address when there is none. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let isSubscribed = true;

    async function reportState({ type }: Network.NetworkState): Promise<void> {
      const address = await Network.getIpAddressAsync().catch(() => UNSPECIFIED_ADDRESS);
      const ipAddress = address === UNSPECIFIED_ADDRESS ? null : address;
      if (isSubscribed) listener({ type: classifyNetwork(type, ipAddress), ipAddress });
    }

    void Network.getNetworkStateAsync().then(reportState);
    const subscription = Network.addNetworkStateListener((state) => void reportState(state));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};

function classifyNetwork(
  type: Network.NetworkStateType | undefined,
  wifiAddress: string | null,
): NetworkState['type'] {
  const { WIFI, ETHERNET, NONE } = Network.NetworkStateType;
  if (type === NONE) return 'none';
  // `type` describes the default network, which stays cellular while Wi-Fi has no internet access.
  return type === WIFI || type === ETHERNET || wifiAddress !== null ? 'lan' : 'other';
}
