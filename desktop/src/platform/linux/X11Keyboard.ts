import type { KeyCode } from '@nibwire/protocol';

import type { Keyboard } from '../types';
import { getKeyKeysym, getTextKeysyms, NO_SYMBOL } from './keysyms';
import { listInputDevices } from './listInputDevices';
import { listSpareKeycodes } from './listSpareKeycodes';
import { CAPS_LOCK_MASK, readLayout, XKB_USE_CORE_KEYBOARD, type Layout } from './readLayout';
import type { XConnection } from './XConnection';
import { XTestFakeKeyEvent } from './xExtensions';
import { XChangeKeyboardMapping, XkbLockModifiers } from './xlib';

// An application looks a keycode up when it handles the event, so a binding must outlast the key
// press: briefly while more text waits for a spare keycode, otherwise longer.
const REBIND_DELAY_MS = 500;
const UNBIND_DELAY_MS = 10_000;

const XTEST_KEYBOARD_NAME = 'Virtual core XTEST keyboard';

interface KeyOperation {
  action: 'press' | 'release' | 'type';
  keysym: number;
}

/** Injects keys through XTest. A keysym that the layout lacks is bound to a spare keycode. */
export class X11Keyboard implements Keyboard {
  /** Not empty only while its first operation waits for a spare keycode. */
  private readonly queue: KeyOperation[] = [];
  private readonly pressedChords = new Map<number, number[]>();
  private readonly boundKeycodes = new Set<number>();
  private readonly deviceId: number;
  /** null until the current pass over the queue needs one. */
  private spareKeycodes: number[] | null = null;
  private unbindTimer: NodeJS.Timeout | undefined;

  constructor(private readonly connection: XConnection) {
    this.deviceId = findXTestKeyboardId(connection);
  }

  pressKey(code: KeyCode): void {
    this.enqueueOperations([{ action: 'press', keysym: getKeyKeysym(code) }]);
  }

  releaseKey(code: KeyCode): void {
    this.enqueueOperations([{ action: 'release', keysym: getKeyKeysym(code) }]);
  }

  typeText(text: string): void {
    this.enqueueOperations(getTextKeysyms(text).map((keysym) => ({ action: 'type', keysym })));
  }

  close(): void {
    clearTimeout(this.unbindTimer);
    for (const [keysym, chord] of this.pressedChords) this.releaseChord(keysym, chord);
    this.unbindKeycodes();
  }

  private enqueueOperations(operations: KeyOperation[]): void {
    const isWaiting = this.queue.length > 0;
    this.queue.push(...operations);
    if (!isWaiting) this.processQueue();
  }

  private processQueue(): void {
    const layout = readLayout(this.connection.display, this.deviceId);
    this.spareKeycodes = null;
    while (this.queue[0] && this.tryOperation(this.queue[0], layout)) this.queue.shift();
    // The pen reaches the server through a driver, and must not overtake a key that modifies it.
    this.connection.synchronize();

    clearTimeout(this.unbindTimer);
    if (this.listIdleBindings().length === 0) return;
    const delayMs = this.queue.length > 0 ? REBIND_DELAY_MS : UNBIND_DELAY_MS;
    this.unbindTimer = setTimeout(() => {
      this.unbindKeycodes();
      this.processQueue();
    }, delayMs);
  }

  /** Returns false when the operation has to wait for a spare keycode. */
  private tryOperation({ action, keysym }: KeyOperation, layout: Layout): boolean {
    if (action === 'release') {
      this.releaseChord(keysym, this.pressedChords.get(keysym) ?? layout.chords.get(keysym) ?? []);
      return true;
    }
    const chord = layout.chords.get(keysym) ?? this.bindKeysym(keysym, layout);
    // Without a binding to free, waiting would block every later key-up.
    if (!chord) return this.listIdleBindings().length === 0;
    if (action === 'press') this.pressChord(keysym, chord);
    else this.typeChord(keysym, chord, layout);
    return true;
  }

  private typeChord(keysym: number, chord: number[], { isCapsLockOn }: Layout): void {
    if (isCapsLockOn) this.setCapsLock(false);
    this.pressChord(keysym, chord);
    this.releaseChord(keysym, chord);
    if (isCapsLockOn) this.setCapsLock(true);
  }

  private pressChord(keysym: number, chord: number[]): void {
    this.sendKeyEvents(this.omitPressedKeycodes(chord), true);
    this.pressedChords.set(keysym, chord);
  }

  private releaseChord(keysym: number, chord: number[]): void {
    this.pressedChords.delete(keysym);
    this.sendKeyEvents(this.omitPressedKeycodes(chord).reverse(), false);
  }

  /** Chords share modifiers: on AZERTY, releasing a digit must not release a held Shift. */
  private omitPressedKeycodes(keycodes: number[]): number[] {
    const pressedKeycodes = [...this.pressedChords.values()].flat();
    return keycodes.filter((keycode) => !pressedKeycodes.includes(keycode));
  }

  private bindKeysym(keysym: number, layout: Layout): number[] | undefined {
    this.spareKeycodes ??= listSpareKeycodes(this.connection.display);
    const keycode = this.spareKeycodes.shift();
    if (keycode === undefined) return undefined;
    this.mapKeycode(keycode, keysym);
    this.boundKeycodes.add(keycode);
    layout.chords.set(keysym, [keycode]);
    return [keycode];
  }

  private listIdleBindings(): number[] {
    return this.omitPressedKeycodes([...this.boundKeycodes]);
  }

  private unbindKeycodes(): void {
    for (const keycode of this.listIdleBindings()) {
      this.mapKeycode(keycode, NO_SYMBOL);
      this.boundKeycodes.delete(keycode);
    }
  }

  /** Sets both shift levels: the server would expand a single letter to lower and upper case. */
  private mapKeycode(keycode: number, keysym: number): void {
    XChangeKeyboardMapping(this.connection.display, keycode, 2, [keysym, keysym], 1);
  }

  private sendKeyEvents(keycodes: number[], isPress: boolean): void {
    const { display } = this.connection;
    for (const keycode of keycodes) XTestFakeKeyEvent(display, keycode, Number(isPress), 0);
  }

  private setCapsLock(isOn: boolean): void {
    const { display } = this.connection;
    XkbLockModifiers(display, XKB_USE_CORE_KEYBOARD, CAPS_LOCK_MASK, isOn ? CAPS_LOCK_MASK : 0);
  }
}

/**
 * Each keyboard has its own keymap, and the core keyboard copies that of the last one used. So an
 * injected key is looked up in the XTest keyboard's, which can differ from a physical keyboard's.
 */
function findXTestKeyboardId({ display }: XConnection): number {
  const device = listInputDevices(display).find(({ name }) => name === XTEST_KEYBOARD_NAME);
  return device?.deviceid ?? XKB_USE_CORE_KEYBOARD;
}
