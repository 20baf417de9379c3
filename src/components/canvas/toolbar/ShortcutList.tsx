import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Shortcut } from '@/domain/shortcut';
import { useSessionStore, useShortcutStore, useStores } from '@/hooks/useStores';
import { formatKeyNames, formatKeySymbols } from '@/i18n/keyNames';

import { useCanvasContext } from '../CanvasContext';
import { HoldButton } from './HoldButton';
import { ToolbarButton } from './ToolbarButton';

const FADING_EDGE_LENGTH_DP = 24;

export function ShortcutList(): ReactNode {
  const { t } = useTranslation('canvas');
  const { computer, layout, input } = useCanvasContext();
  const { isVertical, shortcutLength, hasHiddenShortcuts } = layout.toolbar.layout;
  const shortcuts = useShortcutStore(({ profiles }) => profiles[computer.os].shortcuts);
  const isKeyHeld = useSessionStore(({ heldKeys }) => heldKeys.length > 0);
  const itemStyle = isVertical ? { height: shortcutLength } : { width: shortcutLength };

  return (
    <FlatList
      // A list cannot change its direction.
      key={isVertical ? 'vertical' : 'horizontal'}
      role="group"
      aria-label={t('toolbar.shortcuts')}
      data={shortcuts}
      horizontal={!isVertical}
      // On Android a scroll cancels every touch, so a drifting finger would release its key.
      scrollEnabled={hasHiddenShortcuts && !isKeyHeld}
      fadingEdgeLength={FADING_EDGE_LENGTH_DP}
      windowSize={5}
      getItemLayout={(_, index) => ({
        index,
        length: shortcutLength,
        offset: index * shortcutLength,
      })}
      onScrollBeginDrag={() => input.cancel()}
      renderItem={({ item }) => (
        <View className="grow" style={itemStyle}>
          <ShortcutButton shortcut={item} isInScrollView={hasHiddenShortcuts} />
        </View>
      )}
    />
  );
}

interface ShortcutButtonProps {
  shortcut: Shortcut;
  isInScrollView: boolean;
}

function ShortcutButton({ shortcut, isInScrollView }: ShortcutButtonProps): ReactNode {
  const { sessionController } = useStores();
  const { os } = useCanvasContext().computer;
  const { label, keys, mode } = shortcut;
  const textProps = {
    label,
    title: label,
    caption: formatKeySymbols(keys, os),
    hint: formatKeyNames(keys, os),
  };
  return mode === 'hold' ? (
    <HoldButton {...textProps} keys={keys} isInScrollView={isInScrollView} />
  ) : (
    <ToolbarButton {...textProps} onPress={() => sessionController.tapKeys(keys)} />
  );
}
