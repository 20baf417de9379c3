import type { StoreApi } from 'zustand/vanilla';

import { createSessionController } from '@/api/createSessionController';
import type { SessionController } from '@/api/types';
import { i18n } from '@/i18n';
import type { DeviceServices } from '@/services/AppServices';
import { ComputerRepository } from '@/services/database/ComputerRepository';
import { Database } from '@/services/database/Database';
import { SettingsRepository } from '@/services/database/SettingsRepository';
import { ShortcutRepository } from '@/services/database/ShortcutRepository';

import { createComputerStore, type ComputerState } from './computerStore';
import { createDiscoveryStore, type DiscoveryState } from './discoveryStore';
import { createPairingStore, type PairingStoreState } from './pairingStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createShortcutStore, type ShortcutState } from './shortcutStore';
import { createToastStore, type ToastState } from './toastStore';

export interface Stores {
  computerStore: StoreApi<ComputerState>;
  discoveryStore: StoreApi<DiscoveryState>;
  pairingStore: StoreApi<PairingStoreState>;
  sessionStore: StoreApi<SessionState>;
  settingsStore: StoreApi<SettingsState>;
  shortcutStore: StoreApi<ShortcutState>;
  toastStore: StoreApi<ToastState>;
  /** For input and frames, which bypass React state. */
  sessionController: SessionController;
}

/** Opens the database and loads every saved record. Rejects when that fails. */
export async function createStores(services: DeviceServices): Promise<Stores> {
  const database = new Database(await services.openDatabase());
  await database.migrateSchema();

  const toastStore = createToastStore();
  function reportSaveError(error: unknown): void {
    console.warn('write to local storage failed', error);
    toastStore.getState().showToast({ message: i18n.t('saveFailed') });
  }

  const repository = new ComputerRepository(database, services.secureStorage);
  const computerStore = await createComputerStore(repository, services.createId, reportSaveError);
  const settingsStore = await createSettingsStore(
    new SettingsRepository(database),
    reportSaveError,
  );
  const shortcutStore = await createShortcutStore(
    new ShortcutRepository(database),
    reportSaveError,
  );
  const discoveryStore = createDiscoveryStore(services);

  const controller = createSessionController(services);
  controller.setPreferredLink(settingsStore.getState().settings.preferredLink);
  settingsStore.subscribe(({ settings }) => controller.setPreferredLink(settings.preferredLink));

  return {
    computerStore,
    discoveryStore,
    pairingStore: createPairingStore(services, computerStore, discoveryStore),
    sessionStore: createSessionStore({ controller, repository, computerStore, discoveryStore }),
    settingsStore,
    shortcutStore,
    toastStore,
    sessionController: controller,
  };
}
