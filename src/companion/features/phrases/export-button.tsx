import { useState } from 'react';

import { useAppContext } from '../../app-context';
import { Button } from '../../components/button';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { runWithRetry } from '../../store/run-with-retry';
import { selectLanguage, selectPhrases } from '../../store/selectors';
import { createAnkiExport, EXPORT_FILE_NAME } from './anki-export';

export function ExportButton() {
  const { t, machineLabel } = useLocalization();
  const { loadDictionary, sharing } = useAppContext();
  const dispatch = useAppDispatch();
  const phrases = useAppSelector(selectPhrases);
  const language = useAppSelector(selectLanguage);
  const [isBusy, setIsBusy] = useState(false);

  async function shareExport() {
    const { lexicon } = await loadDictionary(language);
    const content = await createAnkiExport(phrases, lexicon, machineLabel);
    await sharing.shareFile({ name: EXPORT_FILE_NAME, content });
  }

  async function exportPhrases() {
    setIsBusy(true);
    await dispatch(runWithRetry('share', shareExport));
    setIsBusy(false);
  }

  return (
    <Button
      variant="plain"
      icon="share"
      isIconOnly
      isBusy={isBusy}
      label={t('phrases.export')}
      onPress={exportPhrases}
    />
  );
}
