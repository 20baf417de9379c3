import { parseAddress } from './parseAddress';

it.each([
  [' 192.0.2.9:4000 ', '192.0.2.9', 4000],
  ['192.0.2.9', '192.0.2.9', 41735],
  ['192. 0. 2. 9 : 4000', '192.0.2.9', 4000],
  ['１９２。０。２。９：４０００', '192.0.2.9', 4000],
  ['http://192.0.2.9/', '192.0.2.9', 41735],
  ['HTTP://192.0.2.9:80/info', '192.0.2.9', 80],
  ['[::1]:4000', '::1', 4000],
  ['2001:DB8::9', '2001:db8::9', 41735],
  ['Studio-PC.local', 'studio-pc.local', 41735],
])('parses %j', (text, host, port) => {
  expect(parseAddress(text)).toEqual({ address: { host, port, link: 'wifi' } });
});

it.each([
  ['  ', 'empty'],
  ['192.0.2', 'invalidHost'],
  ['192.0.2.300', 'invalidHost'],
  ['Studio PC', 'invalidHost'],
  ['user@studio.local', 'invalidHost'],
  ['192.0.2.9:', 'invalidPort'],
  ['192.0.2.9:0', 'invalidPort'],
  ['192.0.2.9:65536', 'invalidPort'],
  ['192.0.2.9:http', 'invalidPort'],
])('rejects %j as %s', (text, error) => {
  expect(parseAddress(text)).toEqual({ error });
});
