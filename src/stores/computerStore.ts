import type { SessionCredentials } from '@nibwire/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { deduplicateAddresses } from '@/domain/address';
import type { Computer } from '@/domain/computer';
import type { ComputerRepository } from '@/services/database/ComputerRepository';

import { OptimisticWriter } from './OptimisticWriter';

const MAX_SAVED_ADDRESS_COUNT = 8;

type ComputerChange = Partial<
  Pick<Computer, 'name' | 'addresses' | 'lastSource' | 'lastUsedAt' | 'toolbarPosition'>
>;

/** A failed write is reverted, reported, and resolves with false or null. */
export interface ComputerState {
  computers: Computer[];
  findComputer: (id: string | null) => Computer | undefined;
  findComputerByHostId: (hostId: string) => Computer | undefined;
  /** Pairing again keeps the computer's name, source and toolbar position. */
  savePairing: (
    host: Pick<Computer, 'name' | 'os' | 'addresses'>,
    credentials: SessionCredentials,
  ) => Promise<Computer | null>;
  updateComputer: (id: string, change: ComputerChange) => Promise<boolean>;
  forgetComputer: (computer: Computer) => Promise<boolean>;
}

export async function createComputerStore(
  repository: ComputerRepository,
  createId: () => string,
  onSaveError: (error: unknown) => void,
): Promise<StoreApi<ComputerState>> {
  const savedComputers = await repository.listComputers();

  return createStore((_set, get, store) => {
    const writer = new OptimisticWriter(store, onSaveError);

    function listOtherComputers({ id }: Computer): Computer[] {
      return get().computers.filter((computer) => computer.id !== id);
    }

    function commitComputers(computers: Computer[], save: () => Promise<void>): Promise<boolean> {
      return writer.commitChange({ computers }, save);
    }

    return {
      computers: savedComputers,

      findComputer: (id) => get().computers.find((computer) => computer.id === id),

      findComputerByHostId: (hostId) =>
        get().computers.find((computer) => computer.hostId === hostId),

      async savePairing({ name, os, addresses }, { hostId, deviceId, pairKey }) {
        const previous = get().findComputerByHostId(hostId);
        const computer: Computer = {
          ...(previous ?? { id: createId(), name, lastSource: null, toolbarPosition: null }),
          hostId,
          deviceId,
          os,
          addresses,
          pairKeyId: createId(),
          lastUsedAt: new Date().toISOString(),
        };
        const isSaved = await commitComputers([...listOtherComputers(computer), computer], () =>
          repository.savePairing(computer, pairKey, previous),
        );
        return isSaved ? computer : null;
      },

      async updateComputer(id, change) {
        const previous = get().findComputer(id);
        if (!previous) return false;
        const addresses = deduplicateAddresses(change.addresses ?? previous.addresses);
        const computer = {
          ...previous,
          ...change,
          addresses: addresses.slice(0, MAX_SAVED_ADDRESS_COUNT),
        };
        return commitComputers([...listOtherComputers(computer), computer], () =>
          repository.saveComputer(computer),
        );
      },

      forgetComputer: (computer) =>
        commitComputers(listOtherComputers(computer), () => repository.deleteComputer(computer)),
    };
  });
}
