import { createContext } from 'react';

import type { AppServices } from '@/services/AppServices';
import type { Stores } from '@/stores/createStores';

export interface AppDependencies {
  services: AppServices;
  stores: Stores;
}

export const AppContext = createContext<AppDependencies | null>(null);
