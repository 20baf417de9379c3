import type { Point } from '@nibwire/protocol';
import { Gesture, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Positions are in dp from the window's top-left corner. */
export interface Touch {
  phase: 'down' | 'move' | 'up' | 'cancel';
  origin: Point;
  position: Point;
}

/**
 * Reports the first pointer on a control, from `down` to exactly one `up` or `cancel`.
 *
 * It works while the picture is touched. On Android, a `Pressable` then misses the press, and an
 * activated gesture takes every pointer from the pointer view, so this gesture never activates.
 */
export function useTouchGesture(onTouch: (touch: Touch) => void): ManualGesture {
  const activePointer = useSharedValue<{ id: number; origin: Point } | null>(null);

  function reportTouch(phase: Touch['phase'], { changedTouches }: GestureTouchEvent): void {
    'worklet';
    for (const { id, absoluteX, absoluteY } of changedTouches) {
      const position = { x: absoluteX, y: absoluteY };
      if (phase === 'down' && !activePointer.get()) activePointer.set({ id, origin: position });
      const pointer = activePointer.get();
      if (pointer?.id !== id) continue;
      if (phase === 'up' || phase === 'cancel') activePointer.set(null);
      scheduleOnRN(onTouch, { phase, origin: pointer.origin, position });
    }
  }

  return Gesture.Manual()
    .onTouchesDown((event) => reportTouch('down', event))
    .onTouchesMove((event) => reportTouch('move', event))
    .onTouchesCancelled((event) => reportTouch('cancel', event))
    .onTouchesUp((event, manager) => {
      reportTouch('up', event);
      if (event.numberOfTouches === 0) manager.fail();
    });
}
