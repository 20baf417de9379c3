import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { i18n } from '@/i18n';
import type { DeviceServices } from '@/services/AppServices';
import { NewerDatabaseError } from '@/services/database/Database';
import { createStores, type Stores } from '@/stores/createStores';
import { fontAssets } from '@/theme/fontAssets';

type StartupResult = { stores: Stores } | { failure: 'databaseFailed' | 'databaseNewer' };

interface Startup {
  /** null while the splash screen shows. */
  result: StartupResult | null;
  retryStartup: () => void;
}

/**
 * Android recreates the activity for a new font size, display size or language, which mounts the
 * app again in the same JavaScript runtime. The stores, and with them the session, outlive that.
 */
let storesPromise: Promise<Stores> | null = null;

/** Loads the fonts and the saved data, then hides the splash screen. */
export function useStartup(services: DeviceServices): Startup {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [result, setResult] = useState<StartupResult | null>(null);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  const runStartup = useCallback(() => void loadStores(services).then(setResult), [services]);
  useEffect(runStartup, [runStartup]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return { result: isReady ? result : null, retryStartup: runStartup };
}

async function loadStores(services: DeviceServices): Promise<StartupResult> {
  await i18n.changeLanguage(getLocales()[0].languageTag);
  try {
    storesPromise ??= createStores(services);
    return { stores: await storesPromise };
  } catch (error) {
    storesPromise = null;
    console.warn('opening the database failed', error);
    return { failure: error instanceof NewerDatabaseError ? 'databaseNewer' : 'databaseFailed' };
  }
}
