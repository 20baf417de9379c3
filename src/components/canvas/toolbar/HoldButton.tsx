import type { KeyCode } from '@nibwire/protocol';
import type { ReactNode } from 'react';

import { useKeyHold } from '@/hooks/canvas/useKeyHold';

import { useCanvasContext } from '../CanvasContext';
import { ToolbarButton, type ToolbarButtonProps } from './ToolbarButton';

interface HoldButtonProps extends Omit<ToolbarButtonProps, 'isSelected' | 'onPress' | 'onTouch'> {
  /** A new array releases the keys. */
  keys: readonly KeyCode[];
  isInScrollView?: boolean;
}

export function HoldButton({ keys, isInScrollView = false, ...props }: HoldButtonProps): ReactNode {
  const { input } = useCanvasContext();
  const { isHeld, handleTouch, toggleHold } = useKeyHold(keys, input, isInScrollView);
  return (
    <ToolbarButton {...props} isSelected={isHeld} onTouch={handleTouch} onPress={toggleHold} />
  );
}
