import {
  acceptSession,
  type AppSessionMessage,
  type companionSessionEvents,
  type SendMessage,
  type SessionAuth,
  type SessionEndMessage,
  type SessionStartMessage,
} from '@nibwire/protocol';

import type { ConnectedDevice } from '../../types';
import type { DeviceConnection } from '../DeviceConnection';
import type { ServerContext } from '../types';
import { Session } from './Session';

/** A connection that has been sent `session:accept`. */
interface AcceptedConnection {
  connection: DeviceConnection;
  device: ConnectedDevice;
  sendMessage: SendMessage<typeof companionSessionEvents>;
  /** Increases with each handshake. */
  sequenceNumber: number;
}

/** Authenticates devices and decides which one streams. */
export class SessionManager {
  private current: (AcceptedConnection & { session: Session }) | null = null;
  private handshakeCount = 0;

  constructor(private readonly context: ServerContext) {}

  acceptConnection(connection: DeviceConnection, { deviceId, proof }: SessionAuth): void {
    const { configuration, crypto } = this.context;
    const pairedDevice = configuration.findDevice(deviceId);
    const handshake = pairedDevice && acceptSession(crypto, pairedDevice.credentials, proof);
    if (!handshake) return connection.refuse({ reason: 'keyRefused' });

    connection.sendHandshakeMessage('session:accept', handshake.response);
    this.handshakeCount += 1;
    const accepted: AcceptedConnection = {
      connection,
      device: { deviceId, name: pairedDevice.name, remoteAddress: connection.remoteAddress },
      sequenceNumber: this.handshakeCount,
      sendMessage: connection.bindChannel(handshake.channel, (message) =>
        this.routeMessage(accepted, message),
      ),
    };
  }

  getConnectedDevice(): ConnectedDevice | null {
    return this.current?.device ?? null;
  }

  endSession(reason: SessionEndMessage['reason']): void {
    if (this.current) endConnection(this.current, reason);
  }

  /** Sends no `session:end`, so the device reconnects when the companion starts again. */
  close(): void {
    this.current?.connection.close();
  }

  private routeMessage(accepted: AcceptedConnection, message: AppSessionMessage): void {
    if (this.current?.connection === accepted.connection) {
      this.current.session.handleMessage(message);
    } else if (message.event === 'session:start') {
      this.startSession(accepted, message.payload);
    } else {
      accepted.connection.refuse({ reason: 'invalidMessage' });
    }
  }

  private startSession(
    accepted: AcceptedConnection,
    { isReconnection, lastSourceRevision }: SessionStartMessage,
  ): void {
    const { connection, device, sendMessage } = accepted;
    const { configuration, logger, onStateChange } = this.context;
    if (!configuration.findDevice(device.deviceId)) return endConnection(accepted, 'removed');
    if (!this.canReplaceSession(accepted, isReconnection)) {
      return endConnection(accepted, 'replaced');
    }

    this.endSession('replaced');
    connection.completeHandshake();
    const session = new Session(this.context, connection, sendMessage, lastSourceRevision);
    this.current = { ...accepted, session };
    connection.onClose = () => this.handleSessionEnd(session, device);
    logger.info(
      { deviceName: device.name, remoteAddress: device.remoteAddress },
      'session started',
    );
    onStateChange();
  }

  private canReplaceSession(accepted: AcceptedConnection, isReconnection: boolean): boolean {
    if (!this.current) return true;
    if (this.current.device.deviceId !== accepted.device.deviceId) return !isReconnection;
    // A `session:start` that stalled in the network must not end the session that followed it.
    return accepted.sequenceNumber > this.current.sequenceNumber;
  }

  private handleSessionEnd(session: Session, { deviceId, name }: ConnectedDevice): void {
    const { configuration, logger, runGuarded, onStateChange } = this.context;
    session.close();
    this.current = null;
    runGuarded('saving the last use', () => configuration.recordDeviceUse(deviceId));
    logger.info({ deviceName: name }, 'session ended');
    onStateChange();
  }
}

function endConnection(
  { connection, sendMessage }: AcceptedConnection,
  reason: SessionEndMessage['reason'],
): void {
  sendMessage('session:end', { reason });
  connection.close();
}
