import nodeCrypto from 'node:crypto';

import {
  createNodeCryptoProvider,
  peerNameSchema,
  PROTOCOL_VERSION,
  type HostInfo,
} from '@nibwire/protocol';
import { createNanoEvents } from 'nanoevents';

import { ConfigurationStore } from './configuration/ConfigurationStore';
import { releaseModifiers } from './input/releaseModifiers';
import { createErrorGuard } from './server/createErrorGuard';
import { LinkServer } from './server/LinkServer';
import { PairingManager } from './server/pairing/PairingManager';
import { parseConnectionAuth } from './server/parseConnectionAuth';
import { PermissionMonitor } from './server/PermissionMonitor';
import { SessionManager } from './server/session/SessionManager';
import type { ServerContext } from './server/types';
import type { Companion, CompanionEvents, CompanionOptions, CompanionState } from './types';

/** Takes ownership of `platform` and `frameStream`: it closes them also when it fails to start. */
export async function startCompanion(options: CompanionOptions): Promise<Companion> {
  try {
    return await startServer(options);
  } catch (error) {
    await closeResources(options);
    throw error;
  }
}

async function startServer(options: CompanionOptions): Promise<Companion> {
  const { platform, additionalOrigins, logger } = options;
  const events = createNanoEvents<CompanionEvents>();
  const context = createContext(options, {
    onStateChange: () => events.emit('stateChange', getState()),
    onInput: (message) => events.emit('input', message),
  });
  const { configuration, hostInfo, permissions, runGuarded, onStateChange } = context;
  const pairings = new PairingManager(context);
  const sessions = new SessionManager(context);
  const server = new LinkServer({
    hostInfo,
    additionalOrigins,
    logger,
    onConnection(connection, auth) {
      const result = parseConnectionAuth(auth, hostInfo.hostId);
      if ('reason' in result) connection.refuse(result);
      else if (result.purpose === 'pairing') pairings.acceptConnection(connection);
      else sessions.acceptConnection(connection, result);
    },
  });

  function getState(): CompanionState {
    return {
      pendingPairing: pairings.getPendingPairing(),
      connectedDevice: sessions.getConnectedDevice(),
      pairedDevices: configuration.listDevices(),
      permissions: permissions.getStates(),
    };
  }

  async function closeCompanion(): Promise<void> {
    sessions.close();
    permissions.stop();
    await server.close();
    await closeResources(options);
  }

  const port = await server.listen(options.host, options.port);
  // After `listen`, so that a second instance does not release the keys that the first one holds.
  runGuarded('releasing the modifiers', () => releaseModifiers(platform.keyboard));
  permissions.start(onStateChange);
  let closePromise: Promise<void> | undefined;

  return {
    hostInfo,
    port,
    events,
    getState,
    allowPairing: (pairingId) => pairings.allowPairing(pairingId),
    denyPairing: (pairingId) => pairings.denyPairing(pairingId),
    disconnectDevice: () => sessions.endSession('disconnected'),
    removeDevice(deviceId) {
      if (sessions.getConnectedDevice()?.deviceId === deviceId) sessions.endSession('removed');
      configuration.removeDevice(deviceId);
      onStateChange();
    },
    requestPermission(permission) {
      runGuarded('requesting a permission', () =>
        platform.permissions.requestPermission(permission),
      );
    },
    close: () => (closePromise ??= closeCompanion()),
  };
}

function createContext(
  { platform, frameStream, configurationDirectory, logger }: CompanionOptions,
  listener: Pick<ServerContext, 'onStateChange' | 'onInput'>,
): ServerContext {
  const configuration = new ConfigurationStore(configurationDirectory);
  const hostInfo: HostInfo = {
    hostId: configuration.hostId,
    name: peerNameSchema.catch('Computer').parse(platform.computerName),
    os: platform.os,
    protocolVersion: PROTOCOL_VERSION,
  };
  const runGuarded = createErrorGuard(logger);
  const permissions = new PermissionMonitor(platform.permissions, runGuarded);
  const crypto = createNodeCryptoProvider(nodeCrypto);
  return {
    platform,
    frameStream,
    configuration,
    hostInfo,
    permissions,
    crypto,
    logger,
    runGuarded,
    ...listener,
  };
}

async function closeResources({ frameStream, platform }: CompanionOptions): Promise<void> {
  await frameStream.close();
  platform.close();
}
