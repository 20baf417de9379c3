import { keyCodeSchema, type HostOs, type ModifierKey } from '@nibwire/protocol';
import * as z from 'zod';

export const SHORTCUT_MODES = ['tap', 'hold'] as const;

export const shortcutSchema = z.object({
  id: z.string(),
  label: z.string(),
  /** Pressed in this order: modifiers first. */
  keys: z.array(keyCodeSchema),
  mode: z.enum(SHORTCUT_MODES),
});
export type Shortcut = z.infer<typeof shortcutSchema>;

export const penButtonMapSchema = z.object({
  button: z.literal([1, 2]),
  action: z.enum(['none', 'rightClick', 'eraser', 'shortcut']),
  /** Set only when `action` is `shortcut`. */
  shortcutId: z.string().nullable(),
});
export type PenButtonMap = z.infer<typeof penButtonMapSchema>;

/** The shortcuts, in toolbar order, and both pen buttons of one operating system. */
export interface ShortcutProfile {
  shortcuts: Shortcut[];
  penButtons: PenButtonMap[];
}

/** In the order that the toolbar and the key picker show them. */
export function getModifierKeys(os: HostOs): ModifierKey[] {
  return os === 'mac' ? ['Meta', 'Alt', 'Shift', 'Control'] : ['Control', 'Alt', 'Shift', 'Meta'];
}

/** The modifier of Undo and Save. */
export function getPrimaryModifier(os: HostOs): ModifierKey {
  return os === 'mac' ? 'Meta' : 'Control';
}
