import type { Size } from '@nibwire/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Computer } from '@/domain/computer';
import { getCanvasStatus } from '@/hooks/canvas/getCanvasStatus';
import { useCanvasDialog } from '@/hooks/canvas/useCanvasDialog';
import { useCanvasInput } from '@/hooks/canvas/useCanvasInput';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';
import { useViewStore } from '@/hooks/canvas/useViewStore';
import { useSessionStore } from '@/hooks/useStores';

import { CanvasContext } from './CanvasContext';
import { DelayChip } from './DelayChip';
import { DisconnectDialog } from './DisconnectDialog';
import { Notices } from './Notices';
import { QuickSettingsSheet } from './QuickSettingsSheet';
import { StatusOverlay } from './StatusOverlay';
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
  const hasFrame = useStore(viewStore, ({ frame }) => frame !== null);
  const status = useSessionStore((session) => getCanvasStatus(session, hasFrame));
  const { x: left, y: top, width, height } = layout.chipArea;

  return (
    <CanvasContext value={{ computer, layout, viewStore, input, dialog, setDialog }}>
      <View collapsable={false} aria-hidden={status !== null} className="flex-1">
        <StreamView computerName={computer.name} viewStore={viewStore} input={input} />
        <Toolbar />
        <View pointerEvents="box-none" className="absolute" style={{ left, top, width, height }}>
          <View pointerEvents="box-none" className="-mt-2 flex-row flex-wrap gap-x-2">
            <ZoomChip />
            <DelayChip />
          </View>
          <Notices />
        </View>
      </View>
      {status && <StatusOverlay status={status} />}
      <QuickSettingsSheet />
      <TextEntryDialog />
      <DisconnectDialog />
    </CanvasContext>
  );
}
