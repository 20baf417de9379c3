import { findWindowsInkTip } from './windowsInk';

it.each([
  ['Krita', 'krita'],
  ['krita.exe', 'krita'],
  ['CLIP STUDIO PAINT', 'clipStudio'],
  ['CLIPStudioPaint', 'clipStudio'],
  ['GNU Image Manipulation Program', 'gimp'],
])('finds the tip of "%s"', (applicationName, expectedId) => {
  expect(findWindowsInkTip(applicationName)?.id).toBe(expectedId);
});

it.each(['Adobe Photoshop 2026', 'OneNote'])(
  'finds no tip for "%s", which needs no setup',
  (name) => {
    expect(findWindowsInkTip(name)).toBeNull();
  },
);
