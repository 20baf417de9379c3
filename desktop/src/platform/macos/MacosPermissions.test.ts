import { createFakeMac } from '../../../../dev/macos/createFakeMac';

let mac;

beforeEach(() => {
  mac = createFakeMac({ windows: [{ id: 1 }] });
});

afterEach(() => mac.close());

function listMissingPermissions() {
  const states = mac.platform.permissions.listPermissions();
  return states.filter(({ isGranted }) => !isGranted).map(({ permission }) => permission);
}

it('lists both permissions', () => {
  expect(mac.platform.permissions.listPermissions()).toEqual([
    { permission: 'screenRecording', isGranted: true },
    { permission: 'accessibility', isGranted: true },
  ]);
});

describe.each(['screenRecording', 'accessibility'])('%s', (permission) => {
  it('is missing when it is denied', () => {
    mac[permission] = 'denied';
    expect(listMissingPermissions()).toEqual([permission]);
  });

  it('is missing when it is denied and no window is on screen', () => {
    mac[permission] = 'denied';
    mac.windows = [];
    expect(listMissingPermissions()).toEqual([permission]);
  });

  it('is granted while macOS still returns its cached denial', () => {
    mac[permission] = 'grantedSinceStart';
    expect(listMissingPermissions()).toEqual([]);
  });

  it('stays granted after the last window is minimised', () => {
    mac[permission] = 'grantedSinceStart';
    listMissingPermissions();
    mac.windows = [{ id: 1, state: 'minimized' }];
    expect(listMissingPermissions()).toEqual([]);
  });
});

it('notices an Accessibility grant that the run loop delivers', () => {
  mac.accessibility = 'denied';
  mac.pendingNotifications = [() => (mac.accessibility = 'granted')];
  expect(listMissingPermissions()).toEqual([]);
});

it.each([
  ['screenRecording', 'screen recording prompt', 'Privacy_ScreenCapture'],
  ['accessibility', 'accessibility prompt', 'Privacy_Accessibility'],
])('requests %s and opens its page in Settings', (permission, prompt, anchor) => {
  mac.platform.permissions.requestPermission(permission);
  expect(mac.userPrompts).toEqual([
    prompt,
    `x-apple.systempreferences:com.apple.preference.security?${anchor}`,
  ]);
});
