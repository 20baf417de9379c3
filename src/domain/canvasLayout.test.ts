import { layOutCanvas } from './canvasLayout';
import type { ToolbarPosition } from './computer';

const SAFE_AREA = { x: 0, y: 0, width: 1280, height: 800 };

function layOutTablet(position: Partial<ToolbarPosition>, safeArea = SAFE_AREA) {
  return layOutCanvas({
    safeArea,
    content: { shortcutCount: 6, isTablet: true },
    toolbarPosition: { edge: 'left', offset: 0.5, folded: false, ...position },
    fitBesideToolbar: true,
  });
}

it.each([
  ['left', { x: 84, y: 0, width: 1196, height: 800 }],
  ['right', { x: 0, y: 0, width: 1196, height: 800 }],
  ['top', { x: 0, y: 72, width: 1280, height: 728 }],
  ['bottom', { x: 0, y: 0, width: 1280, height: 728 }],
] as const)('fits the picture beside a toolbar on the %s edge', (edge, expectedArea) => {
  expect(layOutTablet({ edge }).fitArea).toEqual(expectedArea);
});

it('gives the picture the whole screen when the toolbar is folded', () => {
  expect(layOutTablet({ folded: true }).fitArea).toEqual(SAFE_AREA);
});

it('keeps the toolbar clear of a cutout', () => {
  expect(layOutTablet({}, { ...SAFE_AREA, x: 40, width: 1240 }).toolbar.bounds.x).toBe(48);
});

it('moves the chips out from under a toolbar in their corner', () => {
  expect(layOutTablet({ edge: 'top', offset: 1, folded: true }).chipArea.y).toBe(72);
});

it('leaves the chips in their corners when the toolbar is between them', () => {
  expect(layOutTablet({ edge: 'top', folded: true }).chipArea.y).toBe(8);
});
