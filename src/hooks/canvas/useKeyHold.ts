import type { KeyCode } from '@nibwire/protocol';
import { useEffect, useMemo } from 'react';

import { useSessionStore, useStores } from '@/hooks/useStores';
import { KeyHold } from '@/input/KeyHold';
import type { PointerInput } from '@/input/PointerInput';

import type { Touch } from './useTouchGesture';

/** Android's own delay before a touch in a scrolling list counts as a press. */
const SCROLL_TIMEOUT_MS = 100;

interface KeyHoldControls {
  isHeld: boolean;
  handleTouch: (touch: Touch) => void;
  /** For a screen reader, which cannot keep a button pressed. */
  toggleHold: () => void;
}

/** Holds `keys` while a button is touched. They are released when the button unmounts. */
export function useKeyHold(
  keys: readonly KeyCode[],
  input: PointerInput,
  isInScrollView: boolean,
): KeyHoldControls {
  const { sessionController } = useStores();
  const isHeld = useSessionStore(({ heldKeys }) => keys.every((code) => heldKeys.includes(code)));
  const hold = useMemo(() => new KeyHold(sessionController, keys), [sessionController, keys]);
  useEffect(() => () => hold.abort(), [hold]);

  function handleTouch({ phase }: Touch): void {
    if (phase === 'down') {
      if (isInScrollView) hold.pressAfter(SCROLL_TIMEOUT_MS);
      else hold.press();
    } else if (phase === 'up') {
      hold.release();
    } else if (phase === 'cancel') {
      const releaseKeys = hold.detach();
      if (releaseKeys) input.deferHoldRelease(releaseKeys);
    }
  }

  return { isHeld, handleTouch, toggleHold: () => (isHeld ? hold.release() : hold.press()) };
}
