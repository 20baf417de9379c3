import { getApplicationName } from './getApplicationName';

const UWP_HOST_PATH = 'C:\\Windows\\System32\\ApplicationFrameHost.exe';

it.each([
  ['Calculator', 'Calculator'],
  ['Week 3 - Algebra \u200e- OneNote for Windows 10', 'OneNote for Windows 10'],
])('names the UWP application of the window "%s"', (title, expectedName) => {
  expect(getApplicationName(UWP_HOST_PATH, title)).toBe(expectedName);
});

it('names an inaccessible process after the end of its window title', () => {
  expect(getApplicationName(null, 'hosts - Notepad')).toBe('Notepad');
});
