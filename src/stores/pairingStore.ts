import { createStore, type StoreApi } from 'zustand/vanilla';

import { startPairing } from '@/api/startPairing';
import type { PairingAttempt, PairingFailureReason, PairingState } from '@/api/types';
import type { Computer } from '@/domain/computer';
import type { DeviceServices } from '@/services/AppServices';
import { findReachableAddress } from '@/services/findReachableAddress';

import type { ComputerState } from './computerStore';
import type { DiscoveryState } from './discoveryStore';

/** A discovered computer, one added by address, or a saved one that pairs again. */
export type PairingTarget = Pick<Computer, 'hostId' | 'name' | 'os' | 'addresses'>;

export type PairingProgress =
  | Exclude<PairingState, { step: 'paired' | 'failed' }>
  | { step: 'failed'; reason: PairingFailureReason | 'saveFailed' }
  | { step: 'saved'; computer: Computer };

export interface PairingStoreState {
  target: PairingTarget | null;
  progress: PairingProgress;
  /** Cancels any attempt in progress. */
  beginPairing: (target: PairingTarget) => void;
  confirmPairing: () => void;
  cancelPairing: () => void;
}

export function createPairingStore(
  { crypto, deviceName }: Pick<DeviceServices, 'crypto' | 'deviceName'>,
  computerStore: StoreApi<ComputerState>,
  discoveryStore: StoreApi<DiscoveryState>,
): StoreApi<PairingStoreState> {
  let attempt: PairingAttempt | null = null;
  let cancellation = new AbortController();

  const store = createStore<PairingStoreState>((set, get) => ({
    target: null,
    progress: { step: 'connecting' },

    beginPairing(target) {
      get().cancelPairing();
      cancellation = new AbortController();
      set({ target, progress: { step: 'connecting' } });
      const addresses = discoveryStore.getState().listAddresses(target);
      void runAttempt({ ...target, addresses }, cancellation.signal);
    },

    confirmPairing: () => attempt?.confirm(),

    cancelPairing() {
      cancellation.abort();
      attempt?.cancel();
      attempt = null;
      set({ target: null, progress: { step: 'connecting' } });
    },
  }));

  async function runAttempt(target: PairingTarget, signal: AbortSignal): Promise<void> {
    function setProgress(progress: PairingProgress): void {
      if (!signal.aborted) store.setState({ progress });
    }

    async function handleState(state: PairingState): Promise<void> {
      if (state.step !== 'paired') return setProgress(state);
      const host = { ...target, name: state.computerName };
      const computer = await computerStore.getState().savePairing(host, state.credentials);
      setProgress(
        computer ? { step: 'saved', computer } : { step: 'failed', reason: 'saveFailed' },
      );
    }

    const { hostId, addresses } = target;
    const address = await findReachableAddress(hostId, addresses);
    if (signal.aborted) return;
    if (!address) return setProgress({ step: 'failed', reason: 'unreachable' });
    attempt = startPairing({
      crypto,
      deviceName,
      hostId,
      address,
      onStateChange: (state) => void handleState(state),
    });
  }

  return store;
}
