import { useCallback, useState } from 'react';

import { useAppContext } from '../../app-context';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { runWithRetry } from '../../store/run-with-retry';
import { selectLanguage, selectPhrases } from '../../store/selectors';
import { createAnkiExport, EXPORT_FILE_NAME } from './anki-export';

/** `isPreparing` ends before the share sheet opens, since sharing may never settle. */
export function useExport() {
  const { machineLabel } = useLocalization();
  const { loadDictionary, sharing } = useAppContext();
  const dispatch = useAppDispatch();
  const phrases = useAppSelector(selectPhrases);
  const language = useAppSelector(selectLanguage);
  const [isPreparing, setIsPreparing] = useState(false);

  const exportPhrases = useCallback(() => {
    async function shareExport() {
      setIsPreparing(true);
      const content = await loadDictionary(language)
        .then(({ lexicon }) => createAnkiExport(phrases, lexicon, machineLabel))
        .finally(() => setIsPreparing(false));
      await sharing.shareFile({ name: EXPORT_FILE_NAME, content });
    }
    void dispatch(runWithRetry('share', shareExport));
  }, [dispatch, language, loadDictionary, machineLabel, phrases, sharing]);

  return { isPreparing, exportPhrases };
}
