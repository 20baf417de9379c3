// Lets Expo CLI load the TypeScript import below.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { accentColors, colors } from './src/theme/tokens';

const config: ExpoConfig = {
  name: 'Nibwire',
  slug: 'nibwire',
  scheme: 'nibwire',
  version,
  platforms: ['android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: './assets/icon.png',
  android: {
    package: 'app.nibwire',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: accentColors.sky,
    },
    allowBackup: false,
    // Expo's template and libraries declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Its backup rules also keep the pair keys out of device-to-device transfers.
    'expo-secure-store',
    [
      'expo-splash-screen',
      { image: './assets/icon.png', imageWidth: 112, backgroundColor: colors.background },
    ],
    // The link is ws://; Noise encrypts its payloads.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
  ],
};

export default config;
