import type {
  ActiveSource,
  CompanionStatus,
  FrameMessage,
  GestureMessage,
  KeyCode,
  PenMessage,
  SessionCredentials,
  SourceList,
  SourceRef,
  Viewport,
} from '@nibwire/protocol';
import type { Emitter } from 'nanoevents';

import type { ComputerAddress, PreferredLink } from '@/domain/address';

export interface SessionTarget {
  computerId: string;
  credentials: SessionCredentials;
  /** null selects the primary display. */
  source: SourceRef | null;
  /** Read before each connection attempt. */
  getAddresses: () => ComputerAddress[];
}

export type SessionEndReason =
  'unreachable' | 'versionMismatch' | 'keyRefused' | 'replaced' | 'removed' | 'disconnected';

export interface SessionSnapshot {
  /** `disconnect` leads to `idle`; `ended` always has an `endReason` to show. */
  state: 'idle' | 'connecting' | 'streaming' | 'reconnecting' | 'ended';
  endReason: SessionEndReason | null;
  computerId: string | null;
  /** The address of the current or last connection. */
  address: ComputerAddress | null;
  /** Half the median ping round trip, rounded to 5 ms; null before the first pong. */
  delayMs: number | null;
  heldKeys: KeyCode[];
  source: ActiveSource | null;
  status: CompanionStatus | null;
}

export interface SessionEvents {
  /** Fields that did not change keep their identity. */
  change: (snapshot: SessionSnapshot) => void;
  sourceClosed: (source: SourceRef) => void;
  /** The link was lost or the app lost the focus: abandon any open stroke or gesture. */
  inputInterrupted: () => void;
}

export interface FrameSink {
  /** Resolves when the message is decoded; the controller then acknowledges it. */
  handleFrameMessage(message: FrameMessage): Promise<void>;
}

/** Sole owner of the socket, its timers and retries, and the held keys. It outlives routes. */
export interface SessionController {
  events: Emitter<SessionEvents>;
  getSnapshot(): SessionSnapshot;
  /** Ends any current session first. */
  connect(target: SessionTarget): void;
  disconnect(): void;
  /** Reconnects when the current link is no longer allowed. */
  setPreferredLink(preferredLink: PreferredLink): void;

  /** Input is dropped unless the state is `streaming`. A long batch is split. */
  sendPenSamples(message: PenMessage): void;
  sendGesture(message: GestureMessage): void;
  /** Returns false when there is no connection and nothing was sent. */
  typeText(text: string): boolean;
  tapKeys(keys: readonly KeyCode[]): void;
  /**
   * Keys are reference-counted. The returned function releases this hold; it does nothing when
   * called again, or after the controller released every key (background, lost focus, disconnect).
   */
  holdKeys(keys: readonly KeyCode[]): () => void;

  /** Rejects when there is no connection or it is lost before the answer. */
  listSources(): Promise<SourceList>;
  /** Also raises the source on the computer. */
  setSource(source: SourceRef): void;
  /** Remembered and sent again after a reconnection. Each call causes a full frame. */
  setViewport(viewport: Viewport): void;
  /** Without a sink, frames are acknowledged and discarded. */
  setFrameSink(sink: FrameSink | null): void;
}

export type PairingFailureReason =
  | 'unreachable'
  | 'versionMismatch'
  | 'busy'
  | 'tooManyRequests'
  | 'denied'
  | 'timeout'
  | 'verificationFailed';

export type PairingState =
  | { step: 'connecting' }
  /** `confirmed` waits for Allow on the computer. `expiresAtMs` is on the clock of `Date.now`. */
  | { step: 'comparing' | 'confirmed'; code: string; computerName: string; expiresAtMs: number }
  | { step: 'paired'; credentials: SessionCredentials; computerName: string }
  | { step: 'failed'; reason: PairingFailureReason };

export interface PairingAttempt {
  /** The user confirmed that both codes match. */
  confirm(): void;
  /** No state is reported afterwards. */
  cancel(): void;
}
