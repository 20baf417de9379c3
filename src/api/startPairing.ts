import {
  initiatePairing,
  PAIRING_TIMEOUT_MS,
  type appPairingEvents,
  type ChannelMessage,
  type companionPairingEvents,
  type CryptoProvider,
  type SendMessage,
} from '@nibwire/protocol';

import type { ComputerAddress } from '@/domain/address';

import { CompanionConnection, type ConnectionFailure } from './CompanionConnection';
import type { PairingAttempt, PairingFailureReason, PairingState } from './types';

interface PairingOptions {
  crypto: CryptoProvider;
  deviceName: string;
  hostId: string;
  address: ComputerAddress;
  /** Called for each state after the initial `connecting`. */
  onStateChange: (state: PairingState) => void;
}

const FAILURE_REASONS: Partial<Record<ConnectionFailure, PairingFailureReason>> = {
  versionMismatch: 'versionMismatch',
  busy: 'busy',
  tooManyPairingRequests: 'tooManyRequests',
  invalidMessage: 'verificationFailed',
};

export function startPairing(options: PairingOptions): PairingAttempt {
  return new PairingClient(options);
}

class PairingClient implements PairingAttempt {
  private state: PairingState = { step: 'connecting' };
  private sendMessage: SendMessage<typeof appPairingEvents> | null = null;
  private readonly connection: CompanionConnection;
  private readonly expiresAtMs = Date.now() + PAIRING_TIMEOUT_MS;
  private readonly timer = setTimeout(() => this.reportFailure('timeout'), PAIRING_TIMEOUT_MS);

  constructor(private readonly options: PairingOptions) {
    const { auth, request, nonce, readResponse } = initiatePairing(options.crypto, options.hostId);
    this.connection = new CompanionConnection(options.address, () => auth);
    this.connection.onFailure = (failure) => {
      this.reportFailure(FAILURE_REASONS[failure] ?? 'unreachable');
    };
    this.connection.sendHandshakeMessage('pair:request', request);
    this.connection.receiveHandshakeMessage('pair:response', readResponse, ({ channel, code }) => {
      this.sendMessage = this.connection.bindChannel(channel, (message) => {
        this.handleMessage(message, code);
      });
      this.sendMessage('pair:reveal', { nonce, deviceName: options.deviceName });
    });
  }

  confirm(): void {
    if (this.state.step !== 'comparing' || !this.sendMessage) return;
    this.sendMessage('pair:confirm', {});
    this.setState({ ...this.state, step: 'confirmed' });
  }

  cancel(): void {
    this.sendMessage = null;
    clearTimeout(this.timer);
    this.connection.close();
  }

  private handleMessage(
    { event, payload }: ChannelMessage<typeof companionPairingEvents>,
    derivedCode: string,
  ): void {
    const { state, expiresAtMs } = this;
    if (event === 'pair:denied') {
      this.reportFailure(payload.reason);
    } else if (
      event === 'pair:code' &&
      state.step === 'connecting' &&
      payload.code === derivedCode
    ) {
      this.connection.completeHandshake();
      this.setState({ step: 'comparing', ...payload, expiresAtMs });
    } else if (event === 'pair:ok' && state.step === 'confirmed') {
      this.cancel();
      const credentials = { hostId: this.options.hostId, ...payload };
      this.setState({ step: 'paired', credentials, computerName: state.computerName });
    } else {
      this.reportFailure('verificationFailed');
    }
  }

  private reportFailure(reason: PairingFailureReason): void {
    this.cancel();
    this.setState({ step: 'failed', reason });
  }

  private setState(state: PairingState): void {
    this.state = state;
    this.options.onStateChange(state);
  }
}
