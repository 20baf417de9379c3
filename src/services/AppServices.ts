import type { CryptoProvider } from '@nibwire/protocol';
import type { ComponentType } from 'react';

import type { PointerViewProps } from '@/input/types';
import type { Graphics } from '@/stream/types';

import type {
  AppLifecycle,
  Discovery,
  NetworkMonitor,
  SecureStorage,
  SqlConnection,
} from './types';

/** What the stores need from the device. */
export interface DeviceServices {
  /** Shown on the computer when pairing. */
  deviceName: string;
  createId: () => string;
  openDatabase: () => Promise<SqlConnection>;
  secureStorage: SecureStorage;
  crypto: CryptoProvider;
  discovery: Discovery;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
}

/** Everything that an entry point passes to `AppRoot`. */
export interface AppServices extends DeviceServices {
  graphics: Graphics;
  PointerView: ComponentType<PointerViewProps>;
}
