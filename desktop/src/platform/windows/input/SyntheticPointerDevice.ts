import type { Point } from '@nibwire/protocol';

import { StartupError } from '../../../StartupError';
import { GetLastError } from '../bindings/processes';
import {
  ERROR_NOT_READY,
  POINTER_FLAG_DOWN,
  POINTER_FLAG_INCONTACT,
  POINTER_FLAG_INRANGE,
  POINTER_FLAG_UPDATE,
  type PenValues,
  type PointerTypeInfo,
  type SyntheticPointerApi,
} from '../bindings/syntheticPointer';
import type { Pointer } from '../bindings/windef';
import { getVirtualScreen } from '../windowSystem/displays';

/** Windows cancels a synthetic pointer after about 1 s without an update. */
const KEEP_ALIVE_INTERVAL_MS = 50;

/** Windows refuses a frame that follows the previous one within 0.1 ms, with ERROR_NOT_READY. */
const RETRY_TIMEOUT_MS = 20;

export const HOVER_FLAGS = POINTER_FLAG_INRANGE | POINTER_FLAG_UPDATE;
export const DOWN_FLAGS = POINTER_FLAG_INRANGE | POINTER_FLAG_INCONTACT | POINTER_FLAG_DOWN;
export const MOVE_FLAGS = POINTER_FLAG_INRANGE | POINTER_FLAG_INCONTACT | POINTER_FLAG_UPDATE;

interface DeviceOptions {
  pointerType: number;
  pointerCount: number;
  feedbackMode: number;
}

/** The state of all the pointers of one device. */
export interface PointerFrame {
  pointerFlags: number;
  /** In desktop coordinates; the index is the pointer id. */
  positions: Point[];
  /** Absent for touch. */
  pen?: PenValues;
}

export class SyntheticPointerDevice {
  private readonly handle: Pointer;
  private keepAliveTimer: NodeJS.Timeout | undefined;
  private lastErrorCode = 0;

  constructor(
    private readonly api: SyntheticPointerApi,
    private readonly options: DeviceOptions,
  ) {
    this.handle = createDevice(api, options);
  }

  /** Injects `frame`, then repeats `keepAliveFrame` until the next call. */
  injectFrame(frame: PointerFrame, keepAliveFrame: PointerFrame | null): void {
    clearInterval(this.keepAliveTimer);
    this.sendFrame(frame);
    if (keepAliveFrame) {
      this.keepAliveTimer = setInterval(
        () => this.sendFrame(keepAliveFrame),
        KEEP_ALIVE_INTERVAL_MS,
      );
    }
  }

  close(): void {
    clearInterval(this.keepAliveTimer);
    this.api.DestroySyntheticPointerDevice(this.handle);
  }

  /** A refused frame must not end the session: the lock screen refuses all of them. */
  private sendFrame(frame: PointerFrame): void {
    const errorCode = this.injectPointers(this.encodeFrame(frame));
    if (errorCode !== 0 && errorCode !== this.lastErrorCode) {
      process.emitWarning(`InjectSyntheticPointerInput failed with Windows error ${errorCode}`);
    }
    this.lastErrorCode = errorCode;
  }

  /** Returns the Windows error code, 0 on success. */
  private injectPointers(pointers: PointerTypeInfo[]): number {
    let deadlineMs: number | undefined;
    while (!this.api.InjectSyntheticPointerInput(this.handle, pointers, pointers.length)) {
      const errorCode = GetLastError();
      const nowMs = performance.now();
      deadlineMs ??= nowMs + RETRY_TIMEOUT_MS;
      if (errorCode !== ERROR_NOT_READY || nowMs > deadlineMs) return errorCode;
    }
    return 0;
  }

  private encodeFrame({ pointerFlags, positions, pen }: PointerFrame): PointerTypeInfo[] {
    const { pointerType } = this.options;
    const origin = getVirtualScreen();
    return positions.map(({ x, y }, pointerId) => {
      const ptPixelLocation = { x: Math.round(x - origin.x), y: Math.round(y - origin.y) };
      const pointerInfo = { pointerType, pointerId, pointerFlags, ptPixelLocation };
      return {
        type: pointerType,
        data: pen ? { penInfo: { pointerInfo, ...pen } } : { touchInfo: { pointerInfo } },
      };
    });
  }
}

function createDevice(api: SyntheticPointerApi, options: DeviceOptions): Pointer {
  let handle: Pointer | null;
  try {
    handle = api.CreateSyntheticPointerDevice(
      options.pointerType,
      options.pointerCount,
      options.feedbackMode,
    );
  } catch (error) {
    throw new StartupError(
      'Nibwire needs Windows 10 version 1809 or later for pen input. Update Windows, then start Nibwire again.',
      { cause: error },
    );
  }
  if (handle) return handle;
  throw new StartupError(
    `Windows refused to add a pen or touch device (error ${GetLastError()}). Start Nibwire from the desktop of the signed-in user.`,
  );
}
