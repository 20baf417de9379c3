import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import canvas from './locales/en/canvas.json';
import common from './locales/en/common.json';
import connect from './locales/en/connect.json';
import keys from './locales/en/keys.json';
import pairing from './locales/en/pairing.json';
import settings from './locales/en/settings.json';
import shortcuts from './locales/en/shortcuts.json';
import sources from './locales/en/sources.json';

const en = { canvas, common, connect, keys, pairing, settings, shortcuts, sources };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders every string as text.
  interpolation: { escapeValue: false },
});
