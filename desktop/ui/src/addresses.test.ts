import { listDisplayedAddresses } from './addresses';

it('omits the IPv6 addresses of an interface that has an IPv4 address', () => {
  const addresses = [
    { interfaceName: 'Wi-Fi', address: '2001:db8::24' },
    { interfaceName: 'Wi-Fi', address: '192.0.2.24' },
  ];

  expect(listDisplayedAddresses(addresses, 4000)).toEqual([
    { interfaceName: 'Wi-Fi', address: '192.0.2.24:4000' },
  ]);
});

it('puts the address of an IPv6-only interface in brackets', () => {
  const addresses = [{ interfaceName: 'Wi-Fi', address: '2001:db8::24' }];

  expect(listDisplayedAddresses(addresses, 4000)).toEqual([
    { interfaceName: 'Wi-Fi', address: '[2001:db8::24]:4000' },
  ]);
});
