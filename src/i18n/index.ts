// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Locale } from '@/api/generated';

import { i18nOptions } from './options';

export function getDeviceLocale(): Locale {
  return getLocales()[0].languageCode === 'fr' ? 'fr-CA' : 'en';
}

export function initializeI18n(): void {
  void createInstance()
    .use(initReactI18next)
    .init({ ...i18nOptions, lng: getDeviceLocale() });
}
