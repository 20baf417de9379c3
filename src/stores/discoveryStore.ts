import { createStore, type StoreApi } from 'zustand/vanilla';

import { deduplicateAddresses, type ComputerAddress } from '@/domain/address';
import type { Computer } from '@/domain/computer';
import type { DeviceServices } from '@/services/AppServices';
import type { DiscoveredComputer, NetworkState, Unsubscribe } from '@/services/types';

export interface DiscoveryState {
  discoveredComputers: DiscoveredComputer[];
  /** null until the first report. */
  network: NetworkState | null;
  isInForeground: boolean;
  /** Discovery runs in the foreground, until every caller has called the returned function. */
  requestDiscovery: () => Unsubscribe;
  /** The discovered addresses of `computer`, then its saved ones. */
  listAddresses: (computer: Pick<Computer, 'hostId' | 'addresses'>) => ComputerAddress[];
}

export function createDiscoveryStore(
  services: Pick<DeviceServices, 'discovery' | 'network' | 'lifecycle'>,
): StoreApi<DiscoveryState> {
  let requestCount = 0;
  let stopSearch: Unsubscribe | null = null;

  const store = createStore<DiscoveryState>((_set, get) => ({
    discoveredComputers: [],
    network: null,
    isInForeground: true,

    requestDiscovery() {
      requestCount += 1;
      if (requestCount === 1) restartSearch();
      return () => {
        requestCount -= 1;
        if (requestCount === 0) restartSearch();
      };
    },

    listAddresses({ hostId, addresses }) {
      const discovered = get().discoveredComputers.find((computer) => computer.hostId === hostId);
      return deduplicateAddresses([...(discovered?.addresses ?? []), ...addresses]);
    },
  }));

  /** Stops the search, and starts a new one if it is still needed. */
  function restartSearch(): void {
    stopSearch?.();
    const isNeeded = requestCount > 0 && store.getState().isInForeground;
    stopSearch = isNeeded
      ? services.discovery.subscribe((discoveredComputers) =>
          store.setState({ discoveredComputers }),
        )
      : null;
  }

  services.network.subscribe((network) => {
    const previous = store.getState().network;
    if (network.type === previous?.type && network.ipAddress === previous.ipAddress) return;
    store.setState({ network, discoveredComputers: [] });
    restartSearch();
  });

  services.lifecycle.subscribe((event) => {
    if (event === 'blur') return;
    store.setState({ isInForeground: event === 'foreground' });
    restartSearch();
  });

  return store;
}
