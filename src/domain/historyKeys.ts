import type { HostOs, KeyCode } from '@nibwire/protocol';

import { getPrimaryModifier } from './shortcut';

export type HistoryCommand = 'undo' | 'redo';

/** Each is pressed with Ctrl or Command. */
const REDO_WITH_Y: KeyCode[] = ['Y'];
const REDO_WITH_SHIFT_Z: KeyCode[] = ['Shift', 'Z'];

const REDO_KEYS_BY_APPLICATION = [
  { namePattern: /krita|photoshop|illustrator|acrobat|blender/i, keys: REDO_WITH_SHIFT_Z },
  { namePattern: /gimp|gnu image|clip\s*studio|libreoffice|xournal/i, keys: REDO_WITH_Y },
  { namePattern: /onenote|powerpoint|\bword\b|\bexcel\b/i, keys: REDO_WITH_Y },
];

/** An unknown application gets the redo keys that are usual on `os`. */
export function getHistoryKeys(
  command: HistoryCommand,
  os: HostOs,
  applicationName: string | null,
): KeyCode[] {
  const modifier = getPrimaryModifier(os);
  if (command === 'undo') return [modifier, 'Z'];
  const entry = REDO_KEYS_BY_APPLICATION.find(({ namePattern }) =>
    namePattern.test(applicationName ?? ''),
  );
  const defaultKeys = os === 'windows' ? REDO_WITH_Y : REDO_WITH_SHIFT_Z;
  return [modifier, ...(entry?.keys ?? defaultKeys)];
}
