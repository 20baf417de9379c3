import type { PenButtonMap, Shortcut, ShortcutProfile } from './shortcut';

/** Replaces the shortcut with the same id, or appends a new one. */
export function putShortcut(profile: ShortcutProfile, shortcut: Shortcut): ShortcutProfile {
  const isNew = profile.shortcuts.every(({ id }) => id !== shortcut.id);
  const shortcuts = isNew
    ? [...profile.shortcuts, shortcut]
    : profile.shortcuts.map((existing) => (existing.id === shortcut.id ? shortcut : existing));
  return { ...profile, shortcuts };
}

/** Also unassigns each pen button that used the shortcut. */
export function deleteShortcut(profile: ShortcutProfile, shortcutId: string): ShortcutProfile {
  return {
    shortcuts: profile.shortcuts.filter(({ id }) => id !== shortcutId),
    penButtons: profile.penButtons.map((map) =>
      map.shortcutId === shortcutId ? { ...map, action: 'none', shortcutId: null } : map,
    ),
  };
}

/** Inserts `shortcut` at `index`, removing it from its current position if it has one. */
export function moveShortcut(
  profile: ShortcutProfile,
  shortcut: Shortcut,
  index: number,
): ShortcutProfile {
  const shortcuts = profile.shortcuts.filter(({ id }) => id !== shortcut.id);
  shortcuts.splice(index, 0, shortcut);
  return { ...profile, shortcuts };
}

/** Reverts the deletion of `shortcut` from `original`, and keeps the changes made since. */
export function restoreShortcut(
  profile: ShortcutProfile,
  shortcut: Shortcut,
  original: ShortcutProfile,
): ShortcutProfile {
  const index = original.shortcuts.findIndex(({ id }) => id === shortcut.id);
  const penButtons = profile.penButtons.map((map) => {
    const originalMap = original.penButtons.find(({ button }) => button === map.button);
    return map.action === 'none' && originalMap?.shortcutId === shortcut.id ? originalMap : map;
  });
  return moveShortcut({ ...profile, penButtons }, shortcut, index);
}

export function assignPenButton(
  profile: ShortcutProfile,
  assignment: PenButtonMap,
): ShortcutProfile {
  const penButtons = profile.penButtons.map((map) =>
    map.button === assignment.button ? assignment : map,
  );
  return { ...profile, penButtons };
}
