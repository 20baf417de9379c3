import type { Shortcut, ShortcutProfile } from './shortcut';
import {
  assignPenButton,
  deleteShortcut,
  insertShortcut,
  restoreShortcut,
} from './shortcutProfile';

const BRUSH: Shortcut = { id: 'brush', label: 'Brush', keys: ['B'], mode: 'tap' };
const PAN: Shortcut = { id: 'pan', label: 'Pan', keys: ['Space'], mode: 'hold' };
const PROFILE: ShortcutProfile = {
  shortcuts: [BRUSH, PAN],
  penButtons: [
    { button: 1, action: 'shortcut', shortcutId: 'brush' },
    { button: 2, action: 'eraser', shortcutId: null },
  ],
};

it('moves a shortcut that is inserted again', () => {
  expect(insertShortcut(PROFILE, BRUSH, 1).shortcuts).toEqual([PAN, BRUSH]);
});

it('unassigns the pen button of a deleted shortcut', () => {
  expect(deleteShortcut(PROFILE, 'brush').penButtons).toEqual([
    { button: 1, action: 'none', shortcutId: null },
    { button: 2, action: 'eraser', shortcutId: null },
  ]);
});

it('restores a deleted shortcut to its index and its pen button', () => {
  expect(restoreShortcut(deleteShortcut(PROFILE, 'brush'), BRUSH, PROFILE)).toEqual(PROFILE);
});

it('keeps a pen button that was reassigned before the restore', () => {
  const reassigned = assignPenButton(deleteShortcut(PROFILE, 'brush'), {
    button: 1,
    action: 'rightClick',
    shortcutId: null,
  });

  expect(restoreShortcut(reassigned, BRUSH, PROFILE).penButtons[0].action).toBe('rightClick');
});
