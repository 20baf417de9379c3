import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useCanvasContext } from './CanvasContext';
import { Chip } from './Chip';
import { TouchButton } from './TouchButton';

/** Returns a zoomed picture to Fit. On a fitted picture it turns the magnifier off. */
export function ZoomChip(): ReactNode {
  const { t } = useTranslation('canvas');
  const { viewStore } = useCanvasContext();
  const factor = useStore(viewStore, ({ zoom }) =>
    zoom.factor > 1 ? zoom.factor.toFixed(1) : null,
  );
  const isZoomEnabled = useStore(viewStore, (view) => view.isZoomEnabled);
  const { resetZoom, setZoomEnabled } = viewStore.getState();
  if (!factor && !isZoomEnabled) return null;

  return (
    <TouchButton
      label={factor ? t('zoom.fitLabel', { factor }) : t('zoom.turnOff')}
      onPress={factor ? resetZoom : () => setZoomEnabled(false)}
      className="min-h-12 justify-center"
    >
      {(isPressed) => (
        <Chip
          icon={factor ? 'contract-outline' : 'close'}
          text={factor ? t('zoom.fit', { factor }) : t('zoom.hint')}
          isPressed={isPressed}
        />
      )}
    </TouchButton>
  );
}
