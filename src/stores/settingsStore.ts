import { createStore, type StoreApi } from 'zustand/vanilla';

import { settingsSchema, type Settings } from '@/domain/settings';
import type { SettingsRepository } from '@/services/database/SettingsRepository';

import { OptimisticWriter } from './OptimisticWriter';

export interface SettingsState {
  settings: Settings;
  updateSettings: (change: Partial<Settings>) => void;
}

export async function createSettingsStore(
  repository: SettingsRepository,
  onSaveError: (error: unknown) => void,
): Promise<StoreApi<SettingsState>> {
  const savedSettings = await repository.loadSettings();
  return createStore((_set, get, store) => {
    const writer = new OptimisticWriter(store, onSaveError);

    return {
      settings: savedSettings,

      updateSettings(change) {
        const current = get().settings;
        const isPalmRejectionSet = current.isPalmRejectionSet || 'palmRejection' in change;
        const settings = settingsSchema.parse({ ...current, ...change, isPalmRejectionSet });
        void writer.commitChange({ settings }, () => repository.saveSettings(settings));
      },
    };
  });
}
