import type { CryptoProvider, HostInfo } from '@nibwire/protocol';
import type { Logger } from 'pino';

import type { ConfigurationStore } from '../configuration/ConfigurationStore';
import type { Platform } from '../platform/types';
import type { FrameStream } from '../stream/types';
import type { InputMessage } from '../types';
import type { RunGuarded } from './createErrorGuard';
import type { PermissionMonitor } from './PermissionMonitor';

/** What pairing and sessions share for the lifetime of the companion. */
export interface ServerContext {
  platform: Platform;
  frameStream: FrameStream;
  configuration: ConfigurationStore;
  hostInfo: HostInfo;
  permissions: PermissionMonitor;
  crypto: CryptoProvider;
  logger: Logger;
  runGuarded: RunGuarded;
  onStateChange: () => void;
  onInput: (message: InputMessage) => void;
}
