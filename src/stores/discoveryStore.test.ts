import { FakeDevice } from '../../dev/testing/FakeDevice';
import { createDiscoveryStore } from './discoveryStore';

function startDiscovery() {
  const device = new FakeDevice();
  const store = createDiscoveryStore(device);
  return { device, store, releaseRequest: store.getState().requestDiscovery() };
}

it('stops searching when the last request is released', () => {
  const { device, releaseRequest } = startDiscovery();

  releaseRequest();

  expect(device.discovery.isSearching).toBe(false);
});

it('keeps searching while another request is open', () => {
  const { device, store, releaseRequest } = startDiscovery();
  store.getState().requestDiscovery();

  releaseRequest();

  expect(device.discovery.isSearching).toBe(true);
});

it('stops searching in the background', () => {
  const { device } = startDiscovery();

  device.lifecycle.emitEvent('background');

  expect(device.discovery.isSearching).toBe(false);
});

it('searches again in the foreground', () => {
  const { device } = startDiscovery();
  device.lifecycle.emitEvent('background');

  device.lifecycle.emitEvent('foreground');

  expect(device.discovery.isSearching).toBe(true);
});

it('drops the computers of the previous network', () => {
  const { device, store } = startDiscovery();
  device.discovery.reportComputers([
    { hostId: 'studio', name: 'Studio PC', os: 'windows', protocolVersion: 1, addresses: [] },
  ]);

  device.network.emitEvent({ ipAddress: '198.51.100.7' });

  expect(store.getState().discoveredComputers).toEqual([]);
});
