import { DeviceEventEmitter, NativeModules } from 'react-native';

import { addCleanup } from '../../../dev/testing/addCleanup';
import { mdnsDiscovery } from './mdnsDiscovery';

// The library's JavaScript runs unchanged; the tests emit the events of its Android module.
jest.mock('react-native', () => {
  const emitter = jest.requireActual('nanoevents').createNanoEvents();
  return {
    Platform: { OS: 'android' },
    NativeModules: { RNZeroconf: { scan: jest.fn(), stop: jest.fn() } },
    DeviceEventEmitter: {
      addListener: (event, listener) => ({ remove: emitter.on(event, listener) }),
      emit: (event, payload) => emitter.emit(event, payload),
    },
  };
});

const HOST_ID = '6f1c2a9e-3b7d-4c58-9a41-0d2e5f8b7c63';
const SERVICE = {
  name: `nibwire-${HOST_ID}`,
  port: 41735,
  addresses: ['192.0.2.10'],
  txt: { hostId: HOST_ID, name: 'Studio', os: 'mac', protocolVersion: '1' },
};

function startDiscovery() {
  const listener = jest.fn();
  const unsubscribe = mdnsDiscovery.subscribe(listener);
  addCleanup(unsubscribe);
  return { unsubscribe, listComputers: () => listener.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

it('reports a resolved service', () => {
  const { listComputers } = startDiscovery();

  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);

  expect(listComputers()).toEqual([
    {
      hostId: HOST_ID,
      name: 'Studio',
      os: 'mac',
      protocolVersion: 1,
      addresses: [{ host: '192.0.2.10', port: 41735, link: 'wifi' }],
    },
  ]);
});

it('keeps a resolved service that is found again on another network', () => {
  const { listComputers } = startDiscovery();
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);

  DeviceEventEmitter.emit('RNZeroconfFound', { name: SERVICE.name });

  expect(listComputers()).toMatchObject([{ name: 'Studio' }]);
});

it('removes a lost service', () => {
  const { listComputers } = startDiscovery();
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);

  DeviceEventEmitter.emit('RNZeroconfRemove', { name: SERVICE.name });

  expect(listComputers()).toEqual([]);
});

it('ignores a service with an invalid TXT record', () => {
  const { listComputers } = startDiscovery();

  DeviceEventEmitter.emit('RNZeroconfResolved', { ...SERVICE, txt: {} });

  expect(listComputers()).toEqual([]);
});

it('omits link-local IPv6 addresses', () => {
  const { listComputers } = startDiscovery();

  DeviceEventEmitter.emit('RNZeroconfResolved', {
    ...SERVICE,
    addresses: ['fe80::1%wlan0', '192.0.2.10'],
  });

  expect(listComputers()).toMatchObject([{ addresses: [{ host: '192.0.2.10' }] }]);
});

it('stops the scan when unsubscribed', () => {
  const { unsubscribe } = startDiscovery();

  unsubscribe();

  expect(NativeModules.RNZeroconf.stop).toHaveBeenCalledTimes(1);
});
