import type { HostOs } from '@nibwire/protocol';

import { getPrimaryModifier, type ShortcutProfile } from '@/domain/shortcut';
import { i18n } from '@/i18n';

export function createDefaultProfile(os: HostOs): ShortcutProfile {
  const t = i18n.getFixedT(null, 'shortcuts', 'defaults');
  return {
    shortcuts: [
      { id: 'brush', label: t('brush'), keys: ['B'], mode: 'tap' },
      { id: 'eraser', label: t('eraser'), keys: ['E'], mode: 'tap' },
      { id: 'smaller', label: t('smaller'), keys: ['['], mode: 'tap' },
      { id: 'larger', label: t('larger'), keys: [']'], mode: 'tap' },
      { id: 'pan', label: t('pan'), keys: ['Space'], mode: 'hold' },
      { id: 'save', label: t('save'), keys: [getPrimaryModifier(os), 'S'], mode: 'tap' },
    ],
    penButtons: [
      { button: 1, action: 'eraser', shortcutId: null },
      { button: 2, action: 'rightClick', shortcutId: null },
    ],
  };
}
