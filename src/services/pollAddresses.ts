import { fetchHostInfo } from '@/api/fetchHostInfo';
import { deduplicateAddresses, type ComputerAddress } from '@/domain/address';
import { splitIntoChunks } from '@/domain/splitIntoChunks';

import { startPolling } from './startPolling';
import type { Unsubscribe } from './types';

const POLL_INTERVAL_MS = 2_000;
/** OkHttp runs 64 requests at once. Any other, such as a pairing's, would time out in its queue. */
const MAX_PENDING_REQUEST_COUNT = 32;

/** Repeatedly reports the `hostId` of the companion at each address; null when none answers. */
export function pollAddresses(
  listAddresses: () => ComputerAddress[],
  onResult: (address: ComputerAddress, hostId: string | null) => void,
): Unsubscribe {
  async function probeAddress(address: ComputerAddress, signal: AbortSignal): Promise<void> {
    const hostInfo = await fetchHostInfo(address);
    if (!signal.aborted) onResult(address, hostInfo?.hostId ?? null);
  }

  async function probeAddresses(signal: AbortSignal): Promise<void> {
    const addresses = deduplicateAddresses(listAddresses());
    for (const batch of splitIntoChunks(addresses, MAX_PENDING_REQUEST_COUNT)) {
      if (signal.aborted) return;
      await Promise.all(batch.map((address) => probeAddress(address, signal)));
    }
  }

  return startPolling({ intervalMs: POLL_INTERVAL_MS, fetchValue: probeAddresses });
}
