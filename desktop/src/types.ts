import type { AppSessionMessage, HostInfo, Permission } from '@nibwire/protocol';
import type { Emitter } from 'nanoevents';
import type { Logger } from 'pino';

import type { PermissionState, Platform } from './platform/types';
import type { FrameStream } from './stream/types';

export interface CompanionOptions {
  platform: Platform;
  frameStream: FrameStream;
  /** Holds the `hostId` and the paired devices. */
  configurationDirectory: string;
  /** The address to listen on; undefined listens on every interface. */
  host: string | undefined;
  /** 0 selects a free port. */
  port: number;
  /** Accepted in addition to APP_ORIGIN. */
  additionalOrigins: string[];
  logger: Logger;
}

export interface PendingPairing {
  pairingId: string;
  deviceName: string;
  remoteAddress: string;
  code: string;
  /** true after Allow, while the device has not confirmed yet. */
  isAllowed: boolean;
}

export interface PairedDeviceSummary {
  deviceId: string;
  name: string;
  /** ISO 8601. */
  lastUsedAt: string;
}

export interface ConnectedDevice {
  deviceId: string;
  name: string;
  remoteAddress: string;
}

export interface CompanionState {
  pendingPairing: PendingPairing | null;
  connectedDevice: ConnectedDevice | null;
  pairedDevices: PairedDeviceSummary[];
  permissions: PermissionState[];
}

export type InputMessage = Extract<
  AppSessionMessage,
  { event: 'pen' | 'gesture' | 'key' | 'text' }
>;

export interface CompanionEvents {
  stateChange: (state: CompanionState) => void;
  /** Each valid input message of the session, after its injection. */
  input: (message: InputMessage) => void;
}

export interface Companion {
  hostInfo: HostInfo;
  port: number;
  events: Emitter<CompanionEvents>;
  getState(): CompanionState;
  /** Does nothing unless `pairingId` is the pending pairing. */
  allowPairing(pairingId: string): void;
  denyPairing(pairingId: string): void;
  disconnectDevice(): void;
  /** Throws when the change cannot be saved. */
  removeDevice(deviceId: string): void;
  requestPermission(permission: Permission): void;
  /** Releases all input, then closes the server, the stream and the platform. */
  close(): Promise<void>;
}
