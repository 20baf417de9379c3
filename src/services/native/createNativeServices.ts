import { createNodeCryptoProvider, DEFAULT_PORT } from '@nibwire/protocol';
import { randomUUID } from 'expo-crypto';
import { deviceName } from 'expo-device';
import { openDatabaseAsync } from 'expo-sqlite';
import QuickCrypto from 'react-native-quick-crypto';

import type { AppServices } from '../AppServices';
import { combineDiscoveries } from '../combineDiscoveries';
import { createAddressDiscovery } from '../createAddressDiscovery';
import { createNativeGraphics } from './graphics';
import { lifecycle } from './lifecycle';
import { mdnsDiscovery } from './mdnsDiscovery';
import { networkMonitor } from './networkMonitor';
import { PointerView } from './PointerView';
import { secureStorage } from './secureStorage';

// Over USB, the companion forwards this port on the device's loopback interface to itself.
const usbDiscovery = createAddressDiscovery({ host: '127.0.0.1', port: DEFAULT_PORT, link: 'usb' });

export function createNativeServices(): AppServices {
  return {
    deviceName: deviceName?.trim() || 'Android',
    createId: randomUUID,
    // Retry opens it again, and a shared connection closes when either handle is garbage-collected.
    openDatabase: () => openDatabaseAsync('nibwire.db', { useNewConnection: true }),
    secureStorage,
    crypto: createNodeCryptoProvider(QuickCrypto),
    discovery: combineDiscoveries([usbDiscovery, mdnsDiscovery]),
    network: networkMonitor,
    lifecycle,
    graphics: createNativeGraphics(),
    PointerView,
  };
}
