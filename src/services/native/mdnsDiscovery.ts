import { hostInfoSchema, MDNS_SERVICE_TYPE } from '@nibwire/protocol';
import Zeroconf, { type Service } from 'react-native-zeroconf';

import type { DiscoveredComputer, Discovery } from '../types';

// Connecting to a link-local IPv6 address needs a zone id, which a URL cannot carry on Android.
const LINK_LOCAL_IPV6_PATTERN = /^fe80:|%/i;

export const mdnsDiscovery: Discovery = {
  subscribe(listener) {
    // `getServices` loses a service's addresses when Android finds it again on another network.
    const servicesByName = new Map<string, Service>();
    const zeroconf = new Zeroconf();
    zeroconf.on('resolved', (service) => servicesByName.set(service.name, service));
    zeroconf.on('remove', (name) => servicesByName.delete(name));
    zeroconf.on('update', () => listener([...servicesByName.values()].flatMap(parseService)));
    // "Add by address" works without discovery.
    zeroconf.on('error', (error) => console.warn(`mDNS discovery failed: ${error.message}`));
    zeroconf.scan({ type: MDNS_SERVICE_TYPE });
    return () => {
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  },
};

/** Returns no computer for a service with an invalid TXT record. */
function parseService({ txt, addresses, port }: Service): DiscoveredComputer[] {
  const hostInfo = hostInfoSchema.safeParse(txt);
  if (!hostInfo.success) return [];
  const hosts = addresses.filter((host) => !LINK_LOCAL_IPV6_PATTERN.test(host));
  return [{ ...hostInfo.data, addresses: hosts.map((host) => ({ host, port, link: 'wifi' })) }];
}
