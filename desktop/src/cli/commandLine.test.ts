import path from 'node:path';

import { parseCommandLine } from './commandLine';

it('listens on every interface and opens the page by default', () => {
  expect(parseCommandLine([], {})).toMatchObject({
    host: undefined,
    port: 41735,
    adbServerPort: 5037,
    shouldOpenPage: true,
    shouldShowHelp: false,
  });
});

it.each([
  [['--port', '4000'], { port: 4000 }],
  [['--port= 4000 '], { port: 4000 }],
  [['--port', '４０００'], { port: 4000 }],
  [['--port', '0'], { port: 0 }],
  [['--host', ' 192.0.2.9 '], { host: '192.0.2.9' }],
  [['--host', 'LocalHost'], { host: '127.0.0.1' }],
  [['--host', '[2001:DB8:0:0::1]'], { host: '2001:db8::1' }],
  [['--no-open'], { shouldOpenPage: false }],
  [['-h'], { shouldShowHelp: true }],
])('parses %j', (args, expected) => {
  expect(parseCommandLine(args, {})).toMatchObject(expected);
});

it.each([
  [['--port', '65536'], '--port must be a number from 0 to 65535, not "65536".'],
  [['--port', '40.5'], '--port must be a number from 0 to 65535, not "40.5".'],
  [['--port='], '--port must be a number from 0 to 65535, not "".'],
  [['--host', '192.0.2'], '--host must be an IP address of this computer, not "192.0.2".'],
  [['--host='], '--host must be an IP address of this computer, not "".'],
  [['--config-dir='], '--config-dir must name a directory.'],
  [['--port'], /--port.*\nUse --help to list the options/],
  [['--prot', '4000'], /Unknown option '--prot'.*\nUse --help to list the options/],
])('rejects %j', (args, expectedMessage) => {
  expect(() => parseCommandLine(args, {})).toThrow(expectedMessage);
});

it('reads the adb server port from ANDROID_ADB_SERVER_PORT', () => {
  expect(parseCommandLine([], { ANDROID_ADB_SERVER_PORT: '6000' }).adbServerPort).toBe(6000);
});

it('resolves a relative --config-dir against the directory in which npm was run', () => {
  const commandLine = parseCommandLine(['--config-dir', 'pairings'], { INIT_CWD: '/home/ada' });

  expect(commandLine.configurationDirectory).toBe(path.resolve('/home/ada/pairings'));
});
