import { createContext } from 'react';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

/** Has a default, so that the primitives also work on the screens shown without a database. */
export const AppearanceContext =
  createContext<Pick<Settings, 'accent' | 'haptics'>>(DEFAULT_SETTINGS);
