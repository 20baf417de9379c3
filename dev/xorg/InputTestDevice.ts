// The messages of xf86-input-inputtest-protocol.h: a length, a type, then the fields.

import { execFileSync } from 'node:child_process';
import { closeSync, readSync, writeSync } from 'node:fs';

import type { Point } from '@nibwire/protocol';

import type { GesturePhase } from '../../desktop/src/platform/types';
import { connectSync } from './connectSync';
import { getDeviceIdentifier, getSocketPath, type DeviceName } from './xorgConfiguration';

const MESSAGE_TYPES = { version: 0, sync: 1, motion: 2, proximity: 3, button: 4, touch: 6 };
const TOUCH_TYPES = { begin: 18, update: 19, end: 20 };
const PROTOCOL_VERSION_1_1 = 0x0001_0001;
const HEADER_BYTE_COUNT = 8;
const MAX_RESPONSE_BYTE_COUNT = 12;
const ABSOLUTE_MODE = 1;

/** The size of `xf86ITValuatorData`, and the offsets of its mask and of axes 0, 1 and 4. */
const VALUATORS = { byteCount: 1040, maskOffset: 4, xOffset: 16, yOffset: 24, pressureOffset: 48 };
const VALUATOR_MASK = 0b10011;
const MAX_PRESSURE = 1000;

/** `x` and `y` are axis values; `pressure` is 0–1. */
export interface Valuators extends Point {
  pressure: number;
}

/** A client of one device of Xorg's inputtest driver. */
export class InputTestDevice {
  private readonly fd: number;

  constructor(
    runtimeDirectory: string,
    private readonly deviceName: DeviceName,
  ) {
    // The driver accepts one client each time its device is enabled.
    this.setDeviceState('disable');
    this.setDeviceState('enable');
    this.fd = connectSync(getSocketPath(runtimeDirectory, deviceName));
    this.sendMessage('version', [PROTOCOL_VERSION_1_1]);
    this.readResponse();
  }

  sendMotion(valuators: Valuators): void {
    this.sendMessage('motion', [ABSOLUTE_MODE, 0], valuators);
  }

  sendProximity(isInRange: boolean, valuators: Valuators): void {
    this.sendMessage('proximity', [Number(isInRange), 0], valuators);
  }

  sendButton(button: number, isPress: boolean, valuators: Valuators): void {
    this.sendMessage('button', [ABSOLUTE_MODE, button, Number(isPress), 0], valuators);
  }

  sendTouch(touchId: number, phase: GesturePhase, valuators: Valuators): void {
    this.sendMessage('touch', [touchId, TOUCH_TYPES[phase]], valuators);
  }

  /** Blocks until Xorg has processed every earlier message. */
  synchronize(): void {
    this.sendMessage('sync', []);
    this.readResponse();
  }

  close(): void {
    // Xorg busy-loops while an enabled device has a closed socket.
    this.setDeviceState('disable');
    closeSync(this.fd);
  }

  private readResponse(): void {
    readSync(this.fd, Buffer.alloc(MAX_RESPONSE_BYTE_COUNT));
  }

  private setDeviceState(state: 'enable' | 'disable'): void {
    execFileSync('xinput', [state, getDeviceIdentifier(this.deviceName)]);
  }

  private sendMessage(
    type: keyof typeof MESSAGE_TYPES,
    fields: number[],
    valuators?: Valuators,
  ): void {
    const valuatorsOffset = HEADER_BYTE_COUNT + fields.length * 4;
    const message = Buffer.alloc(valuatorsOffset + (valuators ? VALUATORS.byteCount : 0));
    const words = [message.length, MESSAGE_TYPES[type], ...fields];
    words.forEach((word, index) => message.writeUInt32LE(word, index * 4));
    if (valuators) writeValuators(message.subarray(valuatorsOffset), valuators);
    writeSync(this.fd, message);
  }
}

function writeValuators(block: Buffer, { x, y, pressure }: Valuators): void {
  block.writeUInt8(VALUATOR_MASK, VALUATORS.maskOffset);
  block.writeDoubleLE(x, VALUATORS.xOffset);
  block.writeDoubleLE(y, VALUATORS.yOffset);
  block.writeDoubleLE(pressure * MAX_PRESSURE, VALUATORS.pressureOffset);
}
