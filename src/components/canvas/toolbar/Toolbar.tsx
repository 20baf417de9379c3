import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ToolbarGroup } from '@/domain/toolbarLayout';
import { useToolbarHandle } from '@/hooks/canvas/useToolbarHandle';

import { useCanvasContext } from '../CanvasContext';
import { HistoryButtons } from './HistoryButtons';
import { ModifierButtons } from './ModifierButtons';
import { SessionButtons } from './SessionButtons';
import { ShortcutList } from './ShortcutList';
import { ToolbarPanel } from './ToolbarPanel';

// Dividers are positioned absolutely, so that they take no room from the 48 dp buttons.
const HORIZONTAL_CLASSES = {
  lanes: 'flex-col',
  lane: 'flex-row',
  laneDivider: 'inset-x-3 top-0 h-px',
  groupDivider: 'inset-y-3 left-0 w-px',
};
const VERTICAL_CLASSES = {
  lanes: 'flex-row',
  lane: 'flex-col',
  laneDivider: HORIZONTAL_CLASSES.groupDivider,
  groupDivider: HORIZONTAL_CLASSES.laneDivider,
};

export function Toolbar(): ReactNode {
  const { layout, input } = useCanvasContext();
  const { lanes, isVertical } = layout.toolbar.layout;
  const handle = useToolbarHandle(layout, input);
  const classes = isVertical ? VERTICAL_CLASSES : HORIZONTAL_CLASSES;

  const buttonsByGroup: Record<ToolbarGroup['name'], ReactNode> = {
    history: <HistoryButtons handle={handle} />,
    modifiers: <ModifierButtons />,
    shortcuts: <ShortcutList />,
    session: <SessionButtons />,
  };

  return (
    <ToolbarPanel bounds={layout.toolbar.bounds} drag={handle.drag} className={classes.lanes}>
      {lanes.map((groups, laneIndex) => (
        <View key={laneIndex} className={`flex-1 ${classes.lane}`}>
          {laneIndex > 0 && <View className={`absolute bg-hairline ${classes.laneDivider}`} />}
          {groups.map(({ name, length, minLength }, groupIndex) => (
            <View
              key={name}
              className={classes.lane}
              style={{ flexBasis: length, flexGrow: length, flexShrink: length - minLength }}
            >
              {groupIndex > 0 && <View className={`absolute bg-outline ${classes.groupDivider}`} />}
              {buttonsByGroup[name]}
            </View>
          ))}
        </View>
      ))}
    </ToolbarPanel>
  );
}
