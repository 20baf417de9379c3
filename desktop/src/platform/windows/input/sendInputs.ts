import { INPUT, SendInput, type Input } from '../bindings/keyboard';

/**
 * Sends `inputs` with no other input between them. Windows discards them on the secure desktop and
 * for an elevated window; the user sees those states as a stalled capture and a notice.
 */
export function sendInputs(inputs: Input[]): void {
  SendInput(inputs.length, inputs, INPUT.size);
}
