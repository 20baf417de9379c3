import type { Size } from '@nibwire/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Computer } from '@/domain/computer';
import { useCanvasDialog } from '@/hooks/canvas/useCanvasDialog';
import { useCanvasInput } from '@/hooks/canvas/useCanvasInput';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';
import { useViewStore } from '@/hooks/canvas/useViewStore';

import { CanvasContext } from './CanvasContext';
import { DelayChip } from './DelayChip';
import { DisconnectDialog } from './DisconnectDialog';
import { Notices } from './Notices';
import { QuickSettingsSheet } from './QuickSettingsSheet';
import { StatusBoundary } from './StatusBoundary';
import { StreamView } from './StreamView';
import { TextEntryDialog } from './TextEntryDialog';
import { Toolbar } from './toolbar/Toolbar';
import { ZoomChip } from './ZoomChip';

interface CanvasSessionProps {
  computer: Computer;
  viewSize: Size;
}

export function CanvasSession({ computer, viewSize }: CanvasSessionProps): ReactNode {
  const layout = useCanvasLayout(computer, viewSize);
  const viewStore = useViewStore(viewSize, layout.fitArea);
  const input = useCanvasInput(viewStore, computer.os);
  const [dialog, setDialog] = useCanvasDialog();
  const { x: left, y: top, width, height } = layout.chipArea;

  return (
    <CanvasContext value={{ computer, layout, viewStore, input, dialog, setDialog }}>
      <StatusBoundary>
        <StreamView computerName={computer.name} viewStore={viewStore} input={input} />
        <Toolbar />
        <View pointerEvents="box-none" className="absolute" style={{ left, top, width, height }}>
          <View pointerEvents="box-none" className="-mt-2 flex-row flex-wrap gap-x-2">
            <ZoomChip />
            <DelayChip />
          </View>
          <Notices />
        </View>
      </StatusBoundary>
      <QuickSettingsSheet />
      <TextEntryDialog />
      <DisconnectDialog />
    </CanvasContext>
  );
}
