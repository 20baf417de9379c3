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

it('reports that Screen Recording is denied', () => {
  mac.screenRecording = 'denied';
  expect(listMissingPermissions()).toEqual(['screenRecording']);
});

it('reports that Accessibility is denied', () => {
  mac.isAccessibilityGranted = false;
  expect(listMissingPermissions()).toEqual(['accessibility']);
});

it('notices a Screen Recording grant that the preflight check misses', () => {
  mac.screenRecording = 'grantedSinceStart';
  expect(listMissingPermissions()).toEqual([]);
});

it('notices an Accessibility grant that the run loop delivers', () => {
  mac.isAccessibilityGranted = false;
  mac.pendingNotifications = [() => (mac.isAccessibilityGranted = true)];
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
