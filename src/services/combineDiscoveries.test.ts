import { FakeDiscovery } from '../../dev/testing/FakeDiscovery';
import { combineDiscoveries } from './combineDiscoveries';

const HOST = { hostId: 'studio', name: 'Studio PC', os: 'windows', protocolVersion: 1 } as const;
const USB_ADDRESS = { host: '127.0.0.1', port: 41735, link: 'usb' } as const;
const WIFI_ADDRESS = { host: '192.0.2.9', port: 41735, link: 'wifi' } as const;

function discoverOnBothLinks() {
  const usb = new FakeDiscovery();
  const wifi = new FakeDiscovery();
  const listener = jest.fn();
  combineDiscoveries([usb, wifi]).subscribe(listener);
  usb.reportComputers([{ ...HOST, addresses: [USB_ADDRESS] }]);
  wifi.reportComputers([{ ...HOST, addresses: [WIFI_ADDRESS] }]);
  return { usb, listener };
}

it('reports a computer that is found twice once, with both addresses', () => {
  const { listener } = discoverOnBothLinks();

  expect(listener).toHaveBeenLastCalledWith([{ ...HOST, addresses: [USB_ADDRESS, WIFI_ADDRESS] }]);
});

it('keeps the Wi-Fi address when the cable is removed', () => {
  const { usb, listener } = discoverOnBothLinks();

  usb.reportComputers([]);

  expect(listener).toHaveBeenLastCalledWith([{ ...HOST, addresses: [WIFI_ADDRESS] }]);
});
