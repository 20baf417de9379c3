import { MotionButton } from './motionEvent';
import type { InputContext, PenButtonBinding } from './types';

// Some styluses report their side buttons as mouse buttons.
const SIDE_BUTTONS = [
  { button: 1, mask: MotionButton.STYLUS_PRIMARY | MotionButton.SECONDARY },
  { button: 2, mask: MotionButton.STYLUS_SECONDARY | MotionButton.TERTIARY },
] as const;

interface ButtonPress {
  action: PenButtonBinding['action'];
  releaseKeys?: () => void;
}

/** Tracks the two side buttons and sends the keys of their shortcuts. */
export class PenButtons {
  private readonly presses = new Map<number, ButtonPress>();

  constructor(private readonly context: InputContext) {}

  setButtonState(buttonState: number): void {
    for (const { button, mask } of SIDE_BUTTONS) {
      const isPressed = (buttonState & mask) !== 0;
      const press = this.presses.get(button);
      if (isPressed && !press) {
        this.presses.set(button, this.startPress(this.context.getPenButtonBinding(button)));
      } else if (!isPressed && press) {
        this.presses.delete(button);
        press.releaseKeys?.();
      }
    }
  }

  isActionActive(action: 'eraser' | 'rightClick'): boolean {
    return [...this.presses.values()].some((press) => press.action === action);
  }

  /** A button that is still down has no effect until it is pressed again. */
  cancelPresses(): void {
    for (const [button, press] of this.presses) {
      this.presses.set(button, { action: 'none' });
      press.releaseKeys?.();
    }
  }

  private startPress(binding: PenButtonBinding): ButtonPress {
    const { action } = binding;
    if (action !== 'shortcut') return { action };
    if (binding.mode === 'hold') {
      return { action, releaseKeys: this.context.keySender.holdKeys(binding.keys) };
    }
    this.context.keySender.tapKeys(binding.keys);
    return { action };
  }
}
