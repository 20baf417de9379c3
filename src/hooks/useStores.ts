import { use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { AppContext, type AppDependencies } from '@/providers/AppContext';
import type { AppServices } from '@/services/AppServices';
import type { Stores } from '@/stores/createStores';

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error('AppContext has no provider: render inside AppRoot');
  return dependencies;
}

export function useServices(): AppServices {
  return useAppDependencies().services;
}

/** Returns the stores without subscribing to any of them. */
export function useStores(): Stores {
  return useAppDependencies().stores;
}

function createStoreHook<State>(
  selectStore: (stores: Stores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelectedStore(selector) {
    return useStore(selectStore(useStores()), selector);
  };
}

export const useComputerStore = createStoreHook((stores) => stores.computerStore);
export const useDiscoveryStore = createStoreHook((stores) => stores.discoveryStore);
export const usePairingStore = createStoreHook((stores) => stores.pairingStore);
export const useSessionStore = createStoreHook((stores) => stores.sessionStore);
export const useSettingsStore = createStoreHook((stores) => stores.settingsStore);
export const useShortcutStore = createStoreHook((stores) => stores.shortcutStore);
export const useToastStore = createStoreHook((stores) => stores.toastStore);
