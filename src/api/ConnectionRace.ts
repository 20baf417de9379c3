import {
  initiateSession,
  type AppSessionChannel,
  type CryptoProvider,
  type InitiatedSession,
  type SessionCredentials,
} from '@nibwire/protocol';

import type { ComputerAddress } from '@/domain/address';

import { CompanionConnection, type ConnectionFailure } from './CompanionConnection';

/** How long an accepted Wi-Fi connection waits for a pending USB attempt. */
const USB_GRACE_MS = 150;

/** How long a refusal, which anyone can forge, waits for another address to accept. */
const REFUSAL_GRACE_MS = 800;

export interface AcceptedConnection {
  connection: CompanionConnection;
  channel: AppSessionChannel;
}

type FinalRefusal = 'versionMismatch' | 'keyRefused';

interface RaceOptions {
  crypto: CryptoProvider;
  credentials: SessionCredentials;
  onAccepted: (accepted: AcceptedConnection) => void;
  onRefused: (reason: FinalRefusal) => void;
}

/** Runs session handshakes in parallel, keeps one and closes the others. It can be reused. */
export class ConnectionRace {
  private readonly pendingConnections = new Set<CompanionConnection>();
  private accepted: AcceptedConnection | null = null;
  private refusal: FinalRefusal | null = null;
  private graceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RaceOptions) {}

  addAttempt(address: ComputerAddress): void {
    // Generating a key blocks Hermes for 20 ms, so it waits until the address has answered.
    let handshake: InitiatedSession | undefined;
    const getHandshake = (): InitiatedSession =>
      (handshake ??= initiateSession(this.options.crypto, this.options.credentials));

    const connection = new CompanionConnection(address, () => getHandshake().auth);
    this.pendingConnections.add(connection);
    connection.onFailure = (failure) => this.handleFailure(connection, failure);
    connection.receiveHandshakeMessage(
      'session:accept',
      (response) => getHandshake().readResponse(response),
      (channel) => this.handleAcceptance({ connection, channel }),
    );
  }

  cancel(): void {
    this.pendingConnections.forEach((connection) => connection.close());
    this.pendingConnections.clear();
    this.accepted?.connection.close();
    this.accepted = null;
    this.refusal = null;
    clearTimeout(this.graceTimer);
    this.graceTimer = undefined;
  }

  private handleAcceptance(accepted: AcceptedConnection): void {
    const { connection } = accepted;
    this.pendingConnections.delete(connection);
    connection.completeHandshake();
    if (this.accepted && !isUsbConnection(connection)) {
      connection.close();
    } else {
      this.accepted?.connection.close();
      this.accepted = accepted;
    }
    this.scheduleResult();
  }

  private handleFailure(connection: CompanionConnection, failure: ConnectionFailure): void {
    this.pendingConnections.delete(connection);
    if (this.accepted?.connection === connection) this.accepted = null;
    if (failure === 'versionMismatch' || failure === 'keyRefused') this.refusal = failure;
    this.scheduleResult();
  }

  private scheduleResult(): void {
    if (!this.accepted && !this.refusal) return;
    if (!this.canResultImprove()) {
      this.reportResult();
      return;
    }
    const graceMs = this.accepted ? USB_GRACE_MS : REFUSAL_GRACE_MS;
    this.graceTimer ??= setTimeout(() => {
      this.graceTimer = undefined;
      this.reportResult();
    }, graceMs);
  }

  private canResultImprove(): boolean {
    const pending = [...this.pendingConnections];
    if (!this.accepted) return pending.length > 0;
    return !isUsbConnection(this.accepted.connection) && pending.some(isUsbConnection);
  }

  private reportResult(): void {
    const { accepted, refusal } = this;
    if (accepted) {
      this.accepted = null;
      this.cancel();
      this.options.onAccepted(accepted);
    } else if (refusal) {
      this.cancel();
      this.options.onRefused(refusal);
    }
  }
}

function isUsbConnection(connection: CompanionConnection): boolean {
  return connection.address.link === 'usb';
}
