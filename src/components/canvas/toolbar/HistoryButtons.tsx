import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistoryCommand } from '@/hooks/canvas/useHistoryCommand';
import type { ToolbarHandle } from '@/hooks/canvas/useToolbarHandle';

import { useCanvasContext } from '../CanvasContext';
import { ToolbarButton } from './ToolbarButton';

const HANDLE_ICONS = {
  left: { fold: 'chevron-back', unfold: 'chevron-forward' },
  right: { fold: 'chevron-forward', unfold: 'chevron-back' },
  top: { fold: 'chevron-up', unfold: 'chevron-down' },
  bottom: { fold: 'chevron-down', unfold: 'chevron-up' },
} as const;

/** The buttons that a folded toolbar keeps: its handle, Undo and Redo. */
export function HistoryButtons({ handle }: { handle: ToolbarHandle }): ReactNode {
  const { t } = useTranslation('canvas');
  const { computer, layout } = useCanvasContext();
  const sendHistoryCommand = useHistoryCommand(computer.os);
  const { edge, folded } = layout.toolbar.position;
  const handleAction = folded ? 'unfold' : 'fold';

  return (
    <>
      <ToolbarButton
        icon={HANDLE_ICONS[edge][handleAction]}
        color="muted"
        label={t(`toolbar.${handleAction}`)}
        onPress={handle.toggleFolded}
        onTouch={handle.handleTouch}
      />
      <ToolbarButton
        icon="arrow-undo"
        label={t('toolbar.undo')}
        onPress={() => sendHistoryCommand('undo')}
      />
      <ToolbarButton
        icon="arrow-redo"
        label={t('toolbar.redo')}
        onPress={() => sendHistoryCommand('redo')}
      />
    </>
  );
}
