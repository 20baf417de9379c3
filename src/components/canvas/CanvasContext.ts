import { createContext, use } from 'react';

import type { Computer } from '@/domain/computer';
import type { CanvasDialog } from '@/hooks/canvas/useCanvasDialog';
import type { CanvasLayoutControls } from '@/hooks/canvas/useCanvasLayout';
import type { PointerInput } from '@/input/PointerInput';
import type { ViewStore } from '@/stores/viewStore';

interface CanvasContextValue {
  computer: Computer;
  layout: CanvasLayoutControls;
  viewStore: ViewStore;
  input: PointerInput;
  dialog: CanvasDialog | null;
  setDialog: (dialog: CanvasDialog | null) => void;
}

export const CanvasContext = createContext<CanvasContextValue | null>(null);

export function useCanvasContext(): CanvasContextValue {
  const value = use(CanvasContext);
  if (!value) throw new Error('CanvasContext has no provider: render inside CanvasSession');
  return value;
}
