import type { FrameMessage, Point, Rectangle, Size, Viewport } from '@nibwire/protocol';

/** The rectangle of the desktop that is streamed and that receives input. */
export interface SourceGeometry {
  /** Integers in desktop coordinates, inside the bounding rectangle of the displays. */
  bounds: Rectangle;
  pixelRatio: number;
  sourceRevision: number;
}

export interface PixelGrid {
  size: Size;
  /** 0x__RRGGBB values, row by row. */
  pixels: Int32Array;
}

export interface PenActivity {
  /** In desktop coordinates. */
  position: Point;
  isInContact: boolean;
  /** The `timestamp` of the last injected sample. */
  timestamp: number;
}

export interface FrameStreamListener {
  /** Every message must be sent, and is later passed to `acknowledgeMessage`. */
  onFrameMessage(message: FrameMessage): void;
  /** `errorMessage` is null when capture works again. */
  onCaptureError(errorMessage: string | null): void;
}

/** Produces frames while it has both a source and a viewport. One instance serves all sessions. */
export interface FrameStream {
  /** Forgets the previous session: `listener` receives nothing that was produced for it. */
  startSession(listener: FrameStreamListener): void;
  endSession(): void;
  /** null pauses the stream. */
  setSource(source: SourceGeometry | null): void;
  /** Always followed by a full frame. */
  setViewport(viewport: Viewport): void;
  setPenActivity(activity: PenActivity): void;
  /** A key, text or gesture was injected, so any part of the source may change soon. */
  notifyInput(): void;
  /**
   * Acknowledges the oldest unacknowledged message. The caller reads `receivedAtMs` from
   * `performance.now`, because a capture can block the stream's thread for milliseconds.
   */
  acknowledgeMessage(frameId: number, receivedAtMs: number): void;
  close(): Promise<void>;
}
