import { hostname } from 'node:os';

import { createFakeMac } from '../../../../dev/macos/createFakeMac';

let mac;

afterEach(() => mac.close());

it('has the name that the user gave the computer', () => {
  mac = createFakeMac({ computerName: 'Zoë’s MacBook 🎨' });
  expect(mac.platform.computerName).toBe('Zoë’s MacBook 🎨');
});

it('uses the host name when the computer has no name', () => {
  mac = createFakeMac({ computerName: null });
  expect(mac.platform.computerName).toBe(hostname());
});

it('wakes the display and keeps it awake', () => {
  mac = createFakeMac();
  mac.platform.preventIdleSleep();
  expect([...mac.powerAssertions.values()]).toEqual([
    'PreventUserIdleDisplaySleep',
    'UserIsActive',
  ]);
});

it('releases only its own assertions when idle sleep is allowed again', () => {
  mac = createFakeMac();
  const allowIdleSleep = mac.platform.preventIdleSleep();
  mac.platform.preventIdleSleep();
  allowIdleSleep();
  expect([...mac.powerAssertions.keys()]).toEqual([3, 4]);
});

it('refuses input after close, instead of using the released event source', () => {
  mac = createFakeMac();
  mac.platform.close();
  expect(() => mac.platform.keyboard.releaseKey('Shift')).toThrow('the CGEventSource is released');
});
