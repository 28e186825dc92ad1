import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveInterfaceLanguage } from '../../core/i18n/i18n';
import { getInterfaceLabels } from '../../core/i18n/labels';
import type { Language } from '../../engine/language';
import { useAppContext } from '../app-context';

const getSharedLabels = lruMemoize((language: Language) => {
  const labels = getInterfaceLabels(language);
  // The attribution wraps as a whole.
  const attribution = labels.googleAttribution.replaceAll(' ', '\u00A0');
  return { labels, machineLabel: `${labels.machineTranslationNote}\u2003${attribution}` };
});

/** `t` reads the app's strings. `labels` holds those that the app shares with the panel. */
export function useLocalization() {
  const { t } = useTranslation('app');
  const language = resolveInterfaceLanguage(useAppContext().languageTags);
  return useMemo(() => ({ t, language, ...getSharedLabels(language) }), [t, language]);
}
