import type { HostInfo, PenSample } from '@nibwire/protocol';

import type { DiscoveryState } from '../discovery/types';
import type { CompanionState } from '../types';

/** Everything that the control page displays. */
export interface ControlState extends CompanionState, DiscoveryState {
  hostInfo: HostInfo;
  /** The port that devices connect to. */
  port: number;
}

/** The Socket.IO events that the control page receives. */
export interface ControlEvents {
  /** Sent on connection and after every change. */
  state: (state: ControlState) => void;
  penSamples: (samples: PenSample[]) => void;
}

export interface ControlAccess {
  /** `http://127.0.0.1:<port>`. */
  origin: string;
  /** Valid for one run. Never write it to a log or a command line. */
  token: string;
}
