import { BlockList, isIPv4 } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';

import type { NetworkAddress } from './types';

// Android has no IPv4 link-local route, and a URL cannot carry the zone of an IPv6 one.
const linkLocalSubnets = new BlockList();
linkLocalSubnets.addSubnet('169.254.0.0', 16, 'ipv4');
linkLocalSubnets.addSubnet('fe80::', 10, 'ipv6');

/** Whether a server that is bound to `host` accepts connections to `address`. */
export function isListeningOn(host: string | undefined, address: string): boolean {
  if (host === undefined || host === '::') return true;
  return host === '0.0.0.0' ? isIPv4(address) : host === address;
}

/** Returns the addresses at which another device can reach a server that is bound to `host`. */
export function listUsableAddresses(
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
  host: string | undefined,
): NetworkAddress[] {
  return Object.entries(interfaces).flatMap(([interfaceName, entries = []]) =>
    entries
      .filter(({ address, internal }) => !internal && !isLinkLocal(address))
      .filter(({ address }) => isListeningOn(host, address))
      .map(({ address }) => ({ interfaceName, address })),
  );
}

function isLinkLocal(address: string): boolean {
  return linkLocalSubnets.check(address, isIPv4(address) ? 'ipv4' : 'ipv6');
}
