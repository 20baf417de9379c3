import { listUsableAddresses } from './networkAddresses';

const INTERFACES = {
  Loopback: [{ address: '127.0.0.1', internal: true }],
  Ethernet: [{ address: '192.0.2.24' }, { address: 'fe80::1' }, { address: '2001:db8::24' }],
  'Wi-Fi': [{ address: '198.51.100.7' }],
  VPN: [{ address: '203.0.113.5' }],
  Bluetooth: [{ address: '169.254.10.20' }],
};

it.each([
  [undefined, ['192.0.2.24', '2001:db8::24', '198.51.100.7', '203.0.113.5']],
  ['::', ['192.0.2.24', '2001:db8::24', '198.51.100.7', '203.0.113.5']],
  ['0.0.0.0', ['192.0.2.24', '198.51.100.7', '203.0.113.5']],
  ['198.51.100.7', ['198.51.100.7']],
  ['127.0.0.1', []],
])('with host %s, lists %j', (host, expectedAddresses) => {
  const addresses = listUsableAddresses(INTERFACES, host);

  expect(addresses.map(({ address }) => address)).toEqual(expectedAddresses);
});
