import { localeSchema, type Locale } from '@analyser/contract/schemas/enums';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import en from './en/common.json';
import fr from './fr/common.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: 'en',
  initAsync: false,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});

/** The first of the device's languages that the app speaks. */
export function preferredLocale(languages: (string | null)[]): Locale {
  return languages.map(language => localeSchema.safeParse(language).data).find(Boolean) ?? 'en';
}

export function applyLanguage(locale: Locale): void {
  void i18next.changeLanguage(locale);
  if (Platform.OS === 'web') document.documentElement.lang = locale;
}
