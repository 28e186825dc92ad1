import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveInterfaceLanguage } from '../../core/i18n/i18n';
import { getInterfaceLabels } from '../../core/i18n/labels';
import type { Language } from '../../engine/language';
import { useAppContext } from '../app-context';

const getSharedLabels = lruMemoize((language: Language) => {
  const labels = getInterfaceLabels(language);
  return { labels, machineLabel: `${labels.machineTranslationNote}\n${labels.googleAttribution}` };
});

/** `t` reads the app's strings. `labels` holds those that the app shares with the panel. */
export function useLocalization() {
  const { t } = useTranslation('app');
  const language = resolveInterfaceLanguage(useAppContext().languageTags);
  return useMemo(() => ({ t, language, ...getSharedLabels(language) }), [t, language]);
}
