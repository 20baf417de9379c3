import { formatApplicationName } from './formatApplicationName';

it.each([
  ['krita', 'Krita'],
  ['Gimp-2.10', 'Gimp'],
  ['com.github.xournalpp.xournalpp', 'Xournalpp'],
  ['libreoffice-draw', 'Libreoffice Draw'],
  ['photoshop.exe', 'Photoshop'],
])('names the window class %s "%s"', (windowClass, expectedName) => {
  expect(formatApplicationName(windowClass)).toBe(expectedName);
});
