import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useCanvasContext } from '../CanvasContext';
import { ToolbarButton } from './ToolbarButton';

export function SessionButtons(): ReactNode {
  const { t } = useTranslation('canvas');
  const { layout, viewStore, setDialog } = useCanvasContext();
  const isZoomEnabled = useStore(viewStore, (view) => view.isZoomEnabled);

  return (
    <>
      {layout.toolbar.layout.hasUtilityButtons && (
        <>
          <ToolbarButton
            icon={isZoomEnabled ? 'search' : 'search-outline'}
            label={t('toolbar.zoom')}
            hint={t('quickSettings.zoomHint')}
            isSelected={isZoomEnabled}
            onPress={() => viewStore.getState().setZoomEnabled(!isZoomEnabled)}
          />
          <ToolbarButton
            icon="text-outline"
            label={t('text.title')}
            onPress={() => setDialog('text')}
          />
        </>
      )}
      <ToolbarButton
        icon="browsers-outline"
        label={t('actions.switchSource')}
        onPress={() => router.navigate('/sources')}
      />
      <ToolbarButton
        icon="options-outline"
        label={t('toolbar.settings')}
        onPress={() => setDialog('settings')}
      />
      <ToolbarButton
        icon="power-outline"
        color="danger"
        label={t('actions.disconnect')}
        onPress={() => setDialog('disconnect')}
      />
    </>
  );
}
