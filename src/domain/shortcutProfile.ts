import type { PenButtonMap, Shortcut, ShortcutProfile } from './shortcut';

/** Also unassigns each pen button that used the shortcut. */
export function deleteShortcut(profile: ShortcutProfile, shortcutId: string): ShortcutProfile {
  return {
    shortcuts: profile.shortcuts.filter(({ id }) => id !== shortcutId),
    penButtons: profile.penButtons.map((map) =>
      map.shortcutId === shortcutId ? { ...map, action: 'none', shortcutId: null } : map,
    ),
  };
}

/** Inserts `shortcut` at `index`. It replaces the shortcut with the same id, if there is one. */
export function insertShortcut(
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
  return insertShortcut({ ...profile, penButtons }, shortcut, index);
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
