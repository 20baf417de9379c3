import { MODIFIER_KEYS } from '@nibwire/protocol';

import type { Keyboard } from '../platform/types';

/** Releases the modifiers that a crashed companion may have left down. */
export function releaseModifiers(keyboard: Keyboard): void {
  for (const code of MODIFIER_KEYS) keyboard.releaseKey(code);
}
