import { getHistoryKeys } from './historyKeys';

it.each([
  ['windows', ['Control', 'Z']],
  ['mac', ['Meta', 'Z']],
] as const)('undoes on %s with %j', (os, expectedKeys) => {
  expect(getHistoryKeys('undo', os, 'Krita')).toEqual(expectedKeys);
});

it.each([
  ['Krita', 'windows', ['Control', 'Shift', 'Z']],
  ['Adobe Photoshop 2026', 'windows', ['Control', 'Shift', 'Z']],
  ['ONENOTE', 'windows', ['Control', 'Y']],
  ['GNU Image Manipulation Program', 'linux', ['Control', 'Y']],
  ['Xournalpp', 'linux', ['Control', 'Y']],
  ['Microsoft OneNote', 'mac', ['Meta', 'Y']],
  ['1Password', 'mac', ['Meta', 'Shift', 'Z']],
  [null, 'windows', ['Control', 'Y']],
  [null, 'linux', ['Control', 'Shift', 'Z']],
] as const)('redoes in %s on %s with %j', (applicationName, os, expectedKeys) => {
  expect(getHistoryKeys('redo', os, applicationName)).toEqual(expectedKeys);
});
