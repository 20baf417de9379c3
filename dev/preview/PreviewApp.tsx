import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { AppRoot } from '@/AppRoot';
import type { AppServices } from '@/services/AppServices';

import {
  browserCrypto,
  browserLifecycle,
  createFakeNetworkMonitor,
  fakeSecureStorage,
} from './browserServices';
import { createFakeDiscovery } from './createFakeDiscovery';
import { createPreviewGraphics } from './graphics';
import { openPreviewDatabase } from './openPreviewDatabase';
import { PreviewPointerView } from './PointerView';

const scenario = new URLSearchParams(location.search).get('scenario');

const services: AppServices = {
  deviceName: 'Browser preview',
  createId: randomUUID,
  openDatabase: openPreviewDatabase,
  secureStorage: fakeSecureStorage,
  crypto: browserCrypto,
  discovery: createFakeDiscovery(scenario),
  network: createFakeNetworkMonitor(scenario),
  lifecycle: browserLifecycle,
  graphics: createPreviewGraphics(),
  PointerView: PreviewPointerView,
};

export function PreviewApp(): ReactNode {
  return <AppRoot services={services} />;
}
