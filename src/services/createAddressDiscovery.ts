import { fetchHostInfo } from '@/api/fetchHostInfo';
import type { ComputerAddress } from '@/domain/address';

import { startPolling } from './startPolling';
import type { Discovery } from './types';

const POLL_INTERVAL_MS = 1_000;

/** Reports the companion at `address` for as long as it answers. */
export function createAddressDiscovery(address: ComputerAddress): Discovery {
  return {
    subscribe: (listener) =>
      startPolling({
        intervalMs: POLL_INTERVAL_MS,
        fetchValue: () => fetchHostInfo(address),
        onValue: (hostInfo) => listener(hostInfo ? [{ ...hostInfo, addresses: [address] }] : []),
      }),
  };
}
