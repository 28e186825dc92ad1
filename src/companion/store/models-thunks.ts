import { saveReadyLanguages } from '../../core/records/ready-languages';
import { type Language, LANGUAGES } from '../../engine/language';
import { translate } from '../i18n/app-locales';
import { getMaxDownloadMegabytes } from '../model-size';
import { type ModelState, setDownloadedLanguages, setModel } from './models-slice';
import { changeSettings } from './records-thunks';
import { confirmRemoval, runWithRetry } from './run-with-retry';
import { selectReadyLanguages } from './selectors';
import type { AppThunk } from './store';

/** Derives the model states from the device, and publishes them to the extension. May reject. */
export const syncModels =
  (): AppThunk =>
  async (dispatch, _getState, { translation, storage }) => {
    const flags = await Promise.all(LANGUAGES.map((code) => translation.isModelDownloaded(code)));
    const languages = LANGUAGES.filter((_, index) => flags[index]);
    dispatch(setDownloadedLanguages(languages));
    await saveReadyLanguages(storage, languages);
  };

/** Call it only with the user's consent, which also covers Retry. */
export const downloadModel =
  (language: Language): AppThunk =>
  async (dispatch, getState, { translation }) => {
    if (getState().models[language].status === 'downloading') return;
    const setState = (model: ModelState) => void dispatch(setModel({ language, model }));
    setState({ status: 'downloading', progress: null });
    try {
      await translation.downloadModel(language, (progress) =>
        setState({ status: 'downloading', progress }),
      );
    } catch {
      return setState({ status: 'failed' });
    }
    setState({ status: 'ready' });
    await dispatch(runWithRetry('write', () => dispatch(syncModels())));
  };

/** Asks for consent when the model of `language` is missing, then downloads it. */
export const offerModelDownload =
  (language: Language): AppThunk =>
  async (dispatch, getState, { dialogs }) => {
    const { status } = getState().models[language];
    if (status === 'ready' || status === 'downloading') return;
    const hasConsent = await dialogs.confirm({
      title: translate('model.consentTitle', { language: translate(`languages.${language}`) }),
      message: translate('model.consentMessage', { size: getMaxDownloadMegabytes(language) }),
      confirmLabel: translate('model.consent'),
      cancelLabel: translate('model.notNow'),
      isDestructive: false,
    });
    if (hasConsent) await dispatch(downloadModel(language));
  };

export const chooseLanguage =
  (language: Language): AppThunk =>
  async (dispatch) => {
    const isSaved = await dispatch(changeSettings({ explanationLang: language }));
    if (isSaved) await dispatch(offerModelDownload(language));
  };

/** Deletes the model of every language, since they share files. */
export const deleteModels =
  (): AppThunk =>
  async (dispatch, getState, { translation }) => {
    const languages = selectReadyLanguages(getState());
    const names = languages.map((language) => translate(`languages.${language}`));
    const isConfirmed = await dispatch(
      confirmRemoval({
        title: translate('model.deleteTitle'),
        message: translate('model.deleteMessage', { languages: names.join(', ') }),
        confirmLabel: translate('common.delete'),
      }),
    );
    if (!isConfirmed) return;
    await dispatch(
      runWithRetry('deleteModel', async () => {
        // The paid languages go first, since they retain the Japanese and Thai models.
        for (const language of [...languages].reverse()) await translation.deleteModel(language);
      }),
    );
    await dispatch(runWithRetry('write', () => dispatch(syncModels())));
  };
