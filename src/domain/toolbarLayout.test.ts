import { layOutToolbar } from './toolbarLayout';

const PHONE = { shortcutCount: 6, isTablet: false, isVertical: false, isFolded: false };
const TABLET = { ...PHONE, isTablet: true };

function listLanes(constraints: Parameters<typeof layOutToolbar>[0]) {
  return layOutToolbar(constraints).lanes.map((lane) => lane.map(({ name }) => name));
}

it('uses one row on a phone in landscape', () => {
  expect(listLanes({ ...PHONE, maxLength: 828 })).toEqual([
    ['history', 'modifiers', 'shortcuts', 'session'],
  ]);
});

it('wraps into three rows on a 360 dp phone', () => {
  expect(listLanes({ ...PHONE, maxLength: 344 })).toEqual([
    ['history', 'modifiers'],
    ['shortcuts'],
    ['session'],
  ]);
});

it('has no row for an empty shortcut list', () => {
  expect(listLanes({ ...PHONE, maxLength: 344, shortcutCount: 0 })).toEqual([
    ['history', 'modifiers'],
    ['session'],
  ]);
});

it('keeps only the handle, Undo and Redo when folded', () => {
  expect(listLanes({ ...PHONE, maxLength: 828, isFolded: true })).toEqual([['history']]);
});

it('scrolls 200 shortcuts within one row', () => {
  const layout = layOutToolbar({ ...PHONE, maxLength: 828, shortcutCount: 200 });

  expect(layout).toMatchObject({ length: 828, thickness: 56, hasHiddenShortcuts: true });
});

it('shows three and a half shortcuts where exactly four would hide that they scroll', () => {
  expect(layOutToolbar({ ...PHONE, maxLength: 829 }).shortcutLength).toBe(70);
});

it('prefers shortcuts to the utility buttons on the short edge of a tablet', () => {
  const layout = layOutToolbar({ ...TABLET, maxLength: 784, isVertical: true });

  expect(layout).toMatchObject({ hasUtilityButtons: false, hasHiddenShortcuts: false });
});

it('adds the utility buttons on the long edge of a tablet', () => {
  expect(layOutToolbar({ ...TABLET, maxLength: 1264 }).hasUtilityButtons).toBe(true);
});
