// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { i18n, resolveInterfaceLanguage } from '../../core/i18n/i18n';
import { LANGUAGES } from '../../engine/language';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { zh } from './locales/zh';

declare global {
  interface LocaleNamespaces {
    app: typeof en;
  }
}

export const APP_LOCALES = { ja, en, zh, ko, fr, de, es };

/** Translates in the interface language, outside components. */
export const translate = i18n.getFixedT(null, 'app');

export function initializeAppLocales(languageTags: string[]): void {
  for (const language of LANGUAGES) i18n.addResourceBundle(language, 'app', APP_LOCALES[language]);
  void i18n.changeLanguage(resolveInterfaceLanguage(languageTags));
}
