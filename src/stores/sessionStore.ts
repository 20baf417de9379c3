import type { SourceRef } from '@nibwire/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionController, SessionSnapshot } from '@/api/types';
import type { Computer } from '@/domain/computer';
import type { ComputerRepository } from '@/services/database/ComputerRepository';
import type { Unsubscribe } from '@/services/types';

import type { ComputerState } from './computerStore';
import type { DiscoveryState } from './discoveryStore';

export interface SessionState extends SessionSnapshot {
  /** Opens the last source of `computer`. A missing key ends the session as `keyRefused`. */
  connect: (computer: Computer) => void;
  disconnect: () => void;
  /** Streams `source` and saves it as the computer's last source. */
  selectSource: (source: SourceRef) => void;
}

interface SessionStoreDependencies {
  controller: SessionController;
  repository: ComputerRepository;
  computerStore: StoreApi<ComputerState>;
  discoveryStore: StoreApi<DiscoveryState>;
}

/** Mirrors the controller, and connects it to the saved and discovered computers. */
export function createSessionStore({
  controller,
  repository,
  computerStore,
  discoveryStore,
}: SessionStoreDependencies): StoreApi<SessionState> {
  const { findComputer, updateComputer } = computerStore.getState();
  const { listAddresses, requestDiscovery } = discoveryStore.getState();
  let stopDiscovery: Unsubscribe | null = null;

  const store = createStore<SessionState>((set, get) => ({
    ...controller.getSnapshot(),

    connect(computer) {
      set({ state: 'connecting', endReason: null, computerId: computer.id });
      void connectWithSavedKey(computer);
    },

    disconnect() {
      controller.disconnect();
      set(controller.getSnapshot());
    },

    selectSource(source) {
      const { computerId } = get();
      controller.setSource(source);
      if (computerId) void updateComputer(computerId, { lastSource: source });
    },
  }));

  async function connectWithSavedKey(computer: Computer): Promise<void> {
    // Android rejects the read when its keystore can no longer decrypt the key.
    const pairKey = await repository.loadPairKey(computer).catch(() => null);
    const isCancelled = store.getState().computerId !== computer.id;
    if (isCancelled) return;
    if (!pairKey) {
      store.setState({ state: 'ended', endReason: 'keyRefused' });
      return;
    }
    controller.connect({
      computerId: computer.id,
      credentials: { hostId: computer.hostId, deviceId: computer.deviceId, pairKey },
      source: computer.lastSource,
      getAddresses: () => listAddresses(findComputer(computer.id) ?? computer),
    });
  }

  function saveLastUse({ computerId, address }: SessionSnapshot): void {
    const computer = findComputer(computerId);
    if (!computer || !address) return;
    void updateComputer(computer.id, {
      lastUsedAt: new Date().toISOString(),
      addresses: [address, ...listAddresses(computer)],
    });
  }

  controller.events.on('change', (snapshot) => store.setState(snapshot));

  store.subscribe((session, previous) => {
    if (session.state === previous.state) return;
    if (session.state === 'streaming') saveLastUse(session);
    if (previous.state === 'streaming') saveLastUse(previous);

    // The computer may have a new address, which only discovery can find.
    const isConnecting = session.state === 'connecting' || session.state === 'reconnecting';
    stopDiscovery?.();
    stopDiscovery = isConnecting ? requestDiscovery() : null;
  });

  return store;
}
