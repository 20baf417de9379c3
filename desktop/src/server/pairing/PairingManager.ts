import { acceptPairing, type AcceptedPairing, type Refusal } from '@nibwire/protocol';

import type { PendingPairing } from '../../types';
import type { DeviceConnection } from '../DeviceConnection';
import { RateLimiter } from '../RateLimiter';
import type { ServerContext } from '../types';
import { Pairing } from './Pairing';

const MAX_REQUESTS_PER_MINUTE = 10;

/** Admits one pairing at a time. Every request, from any address, counts against one rate limit. */
export class PairingManager {
  private pairing: Pairing | null = null;
  private readonly requestLimiter = new RateLimiter(MAX_REQUESTS_PER_MINUTE, 60_000);

  constructor(private readonly context: ServerContext) {}

  acceptConnection(connection: DeviceConnection): void {
    connection.receiveHandshakeMessage(
      'pair:request',
      (request) => this.readRequest(request),
      (result) => {
        if ('reason' in result) return connection.refuse(result);
        this.pairing = new Pairing(this.context, connection, result, () => this.clearPairing());
      },
    );
  }

  getPendingPairing(): PendingPairing | null {
    return this.pairing?.getSummary() ?? null;
  }

  allowPairing(pairingId: string): void {
    if (this.pairing?.pairingId === pairingId) this.pairing.allow();
  }

  denyPairing(pairingId: string): void {
    if (this.pairing?.pairingId === pairingId) this.pairing.deny('denied');
  }

  private readRequest(request: Uint8Array): AcceptedPairing | Refusal {
    if (!this.requestLimiter.tryAcquire()) return { reason: 'tooManyPairingRequests' };
    if (this.pairing) return { reason: 'busy' };
    return acceptPairing(this.context.crypto, this.context.hostInfo.hostId, request);
  }

  private clearPairing(): void {
    this.pairing = null;
    this.context.onStateChange();
  }
}
