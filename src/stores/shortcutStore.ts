import type { HostOs } from '@nibwire/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ShortcutProfile } from '@/domain/shortcut';
import type { ShortcutRepository } from '@/services/database/ShortcutRepository';

import { createDefaultProfile } from './defaultShortcuts';
import { OptimisticWriter } from './OptimisticWriter';

export interface ShortcutState {
  profiles: Record<HostOs, ShortcutProfile>;
  /** Resolves with whether the change was saved. */
  updateProfile: (
    os: HostOs,
    update: (profile: ShortcutProfile) => ShortcutProfile,
  ) => Promise<boolean>;
}

export async function createShortcutStore(
  repository: ShortcutRepository,
  onSaveError: (error: unknown) => void,
): Promise<StoreApi<ShortcutState>> {
  async function loadProfile(os: HostOs): Promise<ShortcutProfile> {
    return (await repository.loadProfile(os)) ?? createDefaultProfile(os);
  }

  const savedProfiles = {
    windows: await loadProfile('windows'),
    mac: await loadProfile('mac'),
    linux: await loadProfile('linux'),
  };

  return createStore((_set, get, store) => {
    const writer = new OptimisticWriter(store, onSaveError);

    return {
      profiles: savedProfiles,

      updateProfile(os, update) {
        const { profiles } = get();
        const profile = update(profiles[os]);
        return writer.commitChange({ profiles: { ...profiles, [os]: profile } }, () =>
          repository.saveProfile(os, profile),
        );
      },
    };
  });
}
