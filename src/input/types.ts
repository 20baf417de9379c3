import type { GestureMessage, KeyCode, PenSample, Point, Rectangle } from '@nibwire/protocol';
import type { Emitter } from 'nanoevents';

import type { HistoryCommand } from '@/domain/historyKeys';
import type { Settings } from '@/domain/settings';

/** The axes of one pointer at one time. `x` and `y` are dp from the view's top-left corner. */
export interface RawPointerSample extends Point {
  /** `AXIS_PRESSURE`: normally 0–1, but it can exceed 1. */
  pressure: number;
  /** `AXIS_TILT`: radians from perpendicular; 0 when unknown. */
  tilt: number;
  /** `AXIS_ORIENTATION`: radians clockwise from up that the tip points to; 0 when unknown. */
  orientation: number;
  /** Milliseconds on the device's monotonic clock. */
  timestamp: number;
}

export interface RawPointer {
  id: number;
  /** A `ToolType`. */
  toolType: number;
  /** The samples that Android batched since the previous event, oldest first. */
  history: RawPointerSample[];
  current: RawPointerSample;
}

/** The uninterpreted values of an Android `MotionEvent`. motionEvent.ts has its constants. */
export interface RawPointerEvent {
  /** `getActionMasked`: a `MotionAction`. */
  action: number;
  /** The index in `pointers` of the pointer that went down or up. */
  actionIndex: number;
  buttonState: number;
  flags: number;
  hasPressureAxis: boolean;
  hasTiltAxis: boolean;
  pointers: RawPointer[];
}

/** A childless, transparent view that fills its parent. */
export interface PointerViewProps {
  accessibilityLabel: string;
  onPointerEvent: (event: RawPointerEvent) => void;
}

export type PenButtonBinding =
  | { action: 'none' | 'rightClick' | 'eraser' }
  | { action: 'shortcut'; keys: readonly KeyCode[]; mode: 'tap' | 'hold' };

export interface KeySender {
  tapKeys(keys: readonly KeyCode[]): void;
  /** Returns the function that releases the keys. */
  holdKeys(keys: readonly KeyCode[]): () => void;
}

/** The getters are called on every use, so changes apply at once. */
export interface PointerInputOptions {
  getSettings: () => Settings;
  /**
   * The whole source in view coordinates: smaller than the view when letterboxed, larger when
   * zoomed. While it is null, no stroke or gesture starts.
   */
  getSourceBounds: () => Rectangle | null;
  getPenButtonBinding: (button: 1 | 2) => PenButtonBinding;
  /** Read when a gesture begins: true emits `viewGesture`, false emits `gesture`. */
  isLocalZoomEnabled: () => boolean;
  keySender: KeySender;
}

export type SourceGesture = Omit<GestureMessage, 'sourceRevision'>;

/** A two-finger gesture in view coordinates. Each amount is the total since `begin`. */
export interface ViewGesture {
  phase: GestureMessage['phase'];
  /** The midpoint of the two fingers at `begin`. */
  centroid: Point;
  translation: Point;
  scale: number;
  /** Positive clockwise, counted from the rotation threshold; null until that is exceeded. */
  rotationDegrees: number | null;
}

export interface PointerCapabilities {
  kind: 'stylus' | 'finger';
  hasPressure: boolean;
  hasTilt: boolean;
}

export interface PointerInputEvents {
  /** Never empty. */
  pen: (samples: PenSample[]) => void;
  /** Has only the parts that the settings enable. */
  gesture: (gesture: SourceGesture) => void;
  viewGesture: (gesture: ViewGesture) => void;
  /** A two-finger tap is `undo`, a three-finger tap is `redo`. */
  tap: (command: HistoryCommand) => void;
  /** Precedes the samples of each stroke. */
  strokeStart: (capabilities: PointerCapabilities) => void;
  /** Once per `PointerInput`. */
  firstStylusContact: () => void;
  /** A finger keeps trying to draw while palm rejection is on and no stylus was seen. */
  fingerIgnored: () => void;
}

/** What `PointerInput` shares with its parts. */
export interface InputContext extends PointerInputOptions {
  emitter: Emitter<PointerInputEvents>;
}
