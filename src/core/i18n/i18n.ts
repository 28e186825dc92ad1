import { createInstance } from 'i18next';

import { type Language, LANGUAGES } from '../../engine/language';
import { EXPLANATION_LOCALES } from './explanation';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
  zh: '中文',
  ko: '한국어',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
};

/** Returns the first of the device's BCP 47 `languageTags` that is supported, or English. */
export function resolveInterfaceLanguage(languageTags: readonly string[]): Language {
  const findLanguage = (tag: string) => LANGUAGES.find((code) => code === tag.split(/[-_]/)[0]);
  return languageTags.map(findLanguage).find(Boolean) ?? 'en';
}

/** The process's one i18next instance. The companion app adds its own namespace to it. */
export const i18n = createInstance({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'explanation',
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { explanation: EXPLANATION_LOCALES[language] }]),
  ),
  initAsync: false,
  // Strings are rendered as text, never as markup.
  interpolation: { escapeValue: false },
});

void i18n.init();
