import type { InitOptions } from 'i18next';

import * as en from './en';
import * as fr from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18nOptions: InitOptions = {
  resources: { en: { translation: en }, 'fr-CA': { translation: fr satisfies typeof en } },
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`Missing translation: ${key}`),
};
