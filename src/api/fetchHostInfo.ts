import { hostInfoSchema, type HostInfo } from '@nibwire/protocol';

import { formatAddress, type ComputerAddress } from '@/domain/address';

const REQUEST_TIMEOUT_MS = 3_000;

/** Returns null when no companion answers at `address`. */
export function fetchHostInfo(address: ComputerAddress): Promise<HostInfo | null> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  // On Android, `response.json()` never settles when the request fails after its headers.
  const timeout = new Promise<null>((resolve) => {
    signal.addEventListener('abort', () => resolve(null));
  });
  return Promise.race([requestHostInfo(address, signal).catch(() => null), timeout]);
}

async function requestHostInfo(address: ComputerAddress, signal: AbortSignal): Promise<HostInfo> {
  const response = await fetch(`http://${formatAddress(address)}/info`, {
    redirect: 'error',
    signal,
  });
  return hostInfoSchema.parse(await response.json());
}
