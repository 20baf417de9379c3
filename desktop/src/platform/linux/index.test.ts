import { StartupError } from '../../StartupError';
import { createLinuxPlatform } from '.';

afterEach(() => jest.restoreAllMocks());

it.each([
  [{ XDG_SESSION_TYPE: 'wayland' }, 'choose an X11 (Xorg) session'],
  [{ WAYLAND_DISPLAY: 'wayland-0' }, 'choose an X11 (Xorg) session'],
  [{}, 'DISPLAY is not set. Start it from a terminal on your desktop.'],
])('refuses to start in the environment %j and names the fix', (environment, expectedText) => {
  jest.replaceProperty(process, 'env', environment);
  expect(() => createLinuxPlatform()).toThrow(StartupError);
  expect(() => createLinuxPlatform()).toThrow(expectedText);
});
