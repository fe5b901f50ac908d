import type { Language } from '@modem/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { type Preferences, usePreferences } from '@/stores/preferences.store';
import { resources } from './resources';

function languageFor({ language }: Preferences): Language {
  if (language !== 'system') return language;
  const spoken = getLocales().map(({ languageCode }) => languageCode ?? '');
  return spoken.find((code): code is Language => code in resources) ?? 'en';
}

/** For code outside React. Components call `useTranslation`. */
export const i18n = i18next;

export const currentLanguage = (): Language => i18n.language as Language;

void i18n.use(initReactI18next).init({
  resources,
  lng: languageFor(usePreferences.getState()),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes on its own, and a name such as "{{x}}" must stay text.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

usePreferences.subscribe((now, before) => {
  if (now.language !== before.language) void i18n.changeLanguage(languageFor(now));
});
