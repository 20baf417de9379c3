import { hostInfoSchema, type HostInfo } from '@nibwire/protocol';

import { formatAddress, type ComputerAddress } from '@/domain/address';

const REQUEST_TIMEOUT_MS = 3_000;

/** Returns null when no companion answers at `address`. */
export async function fetchHostInfo(address: ComputerAddress): Promise<HostInfo | null> {
  try {
    const response = await fetch(`http://${formatAddress(address)}/info`, {
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return hostInfoSchema.parse(await response.json());
  } catch {
    return null;
  }
}
