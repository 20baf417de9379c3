import { isModifierKey, MODIFIER_KEYS, type KeyCode } from '@nibwire/protocol';

import type { Shortcut } from './shortcut';
import { foldCase, validateLength, type LengthError } from './text';

export const MAX_LABEL_LENGTH = 12;
export const MAX_KEY_COUNT = 4;

export interface ShortcutErrors {
  label: LengthError | 'duplicate' | null;
  keys: 'empty' | 'tooMany' | 'onlyModifiers' | null;
}

/** Adds or removes `code`. The result has its modifiers first, then at most one other key. */
export function toggleKey(keys: KeyCode[], code: KeyCode): KeyCode[] {
  const toggledKeys = keys.includes(code) ? keys.filter((key) => key !== code) : [...keys, code];
  return [
    ...MODIFIER_KEYS.filter((modifier) => toggledKeys.includes(modifier)),
    ...toggledKeys.filter((key) => !isModifierKey(key)).slice(-1),
  ];
}

/** `savedShortcuts` are those of the same operating system; they can include `draft` itself. */
export function validateShortcut(draft: Shortcut, savedShortcuts: Shortcut[]): ShortcutErrors {
  return { label: validateLabel(draft, savedShortcuts), keys: validateKeys(draft) };
}

function validateLabel(draft: Shortcut, savedShortcuts: Shortcut[]): ShortcutErrors['label'] {
  const isDuplicate = savedShortcuts.some(
    ({ id, label }) => id !== draft.id && foldCase(label) === foldCase(draft.label),
  );
  return isDuplicate ? 'duplicate' : validateLength(draft.label, MAX_LABEL_LENGTH);
}

function validateKeys({ keys, mode }: Shortcut): ShortcutErrors['keys'] {
  if (keys.length === 0) return 'empty';
  if (keys.length > MAX_KEY_COUNT) return 'tooMany';
  return mode === 'tap' && keys.every(isModifierKey) ? 'onlyModifiers' : null;
}
