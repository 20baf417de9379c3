import { randomUUID } from 'node:crypto';

import {
  PAIRING_TIMEOUT_MS,
  type AcceptedPairing,
  type appPairingEvents,
  type ChannelMessage,
  type companionPairingEvents,
  type SendMessage,
} from '@nibwire/protocol';

import type { PendingPairing } from '../../types';
import type { DeviceConnection } from '../DeviceConnection';
import type { ServerContext } from '../types';
import { getNextPairingStep, type PairingAction, type PairingStep } from './getNextPairingStep';

/** One pairing, from `pair:response` until its connection closes. */
export class Pairing {
  readonly pairingId = randomUUID();
  private step: PairingStep = 'awaitingReveal';
  private revealed: { code: string; deviceName: string } | null = null;
  private readonly sendMessage: SendMessage<typeof companionPairingEvents>;

  constructor(
    private readonly context: ServerContext,
    private readonly connection: DeviceConnection,
    private readonly handshake: AcceptedPairing,
    onEnd: () => void,
  ) {
    const timer = setTimeout(() => this.deny('timeout'), PAIRING_TIMEOUT_MS);
    connection.onClose = () => {
      clearTimeout(timer);
      onEnd();
    };
    connection.sendHandshakeMessage('pair:response', handshake.response);
    this.sendMessage = connection.bindChannel(handshake.channel, (message) => {
      if (!this.applyMessage(message)) connection.refuse({ reason: 'invalidMessage' });
    });
  }

  /** Returns null until there is a code to compare. */
  getSummary(): PendingPairing | null {
    if (!this.revealed) return null;
    return {
      pairingId: this.pairingId,
      ...this.revealed,
      remoteAddress: this.connection.remoteAddress,
      isAllowed: this.step === 'allowed',
    };
  }

  allow(): void {
    this.applyAction('allow');
  }

  deny(reason: 'denied' | 'timeout'): void {
    this.sendMessage('pair:denied', { reason });
    this.connection.close();
  }

  /** Returns false when the message is invalid. */
  private applyMessage({ event, payload }: ChannelMessage<typeof appPairingEvents>): boolean {
    if (event === 'pair:confirm') return this.applyAction('confirm');
    const code = this.handshake.deriveCode(payload.nonce);
    if (code === null || this.revealed) return false;
    this.revealed = { code, deviceName: payload.deviceName };
    this.connection.completeHandshake();
    this.sendMessage('pair:code', { code, computerName: this.context.hostInfo.name });
    return this.applyAction('reveal');
  }

  /** Returns false when `action` is invalid in the current step. */
  private applyAction(action: PairingAction): boolean {
    const step = getNextPairingStep(this.step, action);
    if (!step) return false;
    this.step = step;
    if (step === 'approved' && this.revealed) this.saveDevice(this.revealed.deviceName);
    else this.context.onStateChange();
    return true;
  }

  /** The device gets its key only after the key is on disk. */
  private saveDevice(deviceName: string): void {
    const { configuration, logger, runGuarded } = this.context;
    const credentials = runGuarded('saving the device', () => configuration.addDevice(deviceName));
    if (!credentials) return this.deny('denied');
    logger.info({ deviceName }, 'device paired');
    this.sendMessage('pair:ok', { deviceId: credentials.deviceId, pairKey: credentials.pairKey });
    this.connection.close();
  }
}
