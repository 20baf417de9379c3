import type { NetworkAddress } from '../../src/discovery/types';

const isIpv6 = (address: string): boolean => address.includes(':');

/** adb connects from loopback, and so does any other program on this computer. */
export function isLoopbackAddress(address: string): boolean {
  return address === '::1' || address.startsWith('127.');
}

/** Returns what users type into "Add by address". IPv6 appears only on interfaces without IPv4. */
export function listDisplayedAddresses(
  addresses: NetworkAddress[],
  port: number,
): NetworkAddress[] {
  const ipv4InterfaceNames = addresses
    .filter(({ address }) => !isIpv6(address))
    .map(({ interfaceName }) => interfaceName);
  return addresses.flatMap(({ interfaceName, address }) => {
    if (!isIpv6(address)) return [{ interfaceName, address: `${address}:${port}` }];
    if (ipv4InterfaceNames.includes(interfaceName)) return [];
    return [{ interfaceName, address: `[${address}]:${port}` }];
  });
}
