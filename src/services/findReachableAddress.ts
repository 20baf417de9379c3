import { fetchHostInfo } from '@/api/fetchHostInfo';
import type { ComputerAddress } from '@/domain/address';

/** Returns the first of `addresses` to answer as `hostId`, or null when none does. */
export function findReachableAddress(
  hostId: string,
  addresses: ComputerAddress[],
): Promise<ComputerAddress | null> {
  return new Promise((resolve) => {
    const probes = addresses.map(async (address) => {
      const hostInfo = await fetchHostInfo(address);
      if (hostInfo?.hostId === hostId) resolve(address);
    });
    void Promise.all(probes).then(() => resolve(null));
  });
}
