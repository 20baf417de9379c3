import type { Point } from '@nibwire/protocol';

import type { GesturePhase, TouchscreenDevice } from '../../types';
import {
  POINTER_FEEDBACK_NONE,
  POINTER_FLAG_UP,
  PT_TOUCH,
  type SyntheticPointerApi,
} from '../bindings/syntheticPointer';
import { DOWN_FLAGS, MOVE_FLAGS, SyntheticPointerDevice } from './SyntheticPointerDevice';

const POINTER_FLAGS: Record<GesturePhase, number> = {
  begin: DOWN_FLAGS,
  update: MOVE_FLAGS,
  end: POINTER_FLAG_UP,
};

export class WindowsTouchscreen implements TouchscreenDevice {
  readonly kind = 'touchscreen';
  private readonly device: SyntheticPointerDevice;

  constructor(api: SyntheticPointerApi) {
    this.device = new SyntheticPointerDevice(api, {
      pointerType: PT_TOUCH,
      pointerCount: 2,
      // The contacts are not under the user's fingers, so circles around them would mislead.
      feedbackMode: POINTER_FEEDBACK_NONE,
    });
  }

  injectContacts(phase: GesturePhase, positions: [Point, Point]): void {
    this.device.injectFrame(
      { pointerFlags: POINTER_FLAGS[phase], positions },
      phase === 'end' ? null : { pointerFlags: MOVE_FLAGS, positions },
    );
  }

  close(): void {
    this.device.close();
  }
}
