import { encryptLinkPayload, type LinkPayload } from '../../core/app-links/encryption';
import { createEncryptedUrl } from '../../core/app-links/urls';
import { createExplanationBackend } from '../../core/explanation/backend';
import { createDictionaryLoader } from '../../core/explanation/dictionary-loader';
import { createAiQuestion } from '../../core/i18n/labels';
import type { Payload, RequestType, Results } from '../protocol';
import { writeThrottledHeartbeat } from './heartbeat';
import { createModelDownloader } from './model-downloader';
import { createNativeStorage, createNativeTranslator } from './native-client';
import type { BackgroundServices, SenderTab } from './services';
import { createSettingsCache } from './settings-cache';

/** Explained and discarded while the button shows, so that the tap finds the engine compiled. */
const WARM_UP_SELECTION = { text: 'วันนี้เขาไม่ได้ไปทำงานที่กรุงเทพฯ', isShortened: false };

type RequestHandlers = {
  [Type in RequestType]: (payload: Payload<Type>, tab: SenderTab) => Promise<Results[Type]>;
};

export function createRequestHandlers(services: BackgroundServices): RequestHandlers {
  const { sendNativeMessage, extensionStorage, dictionaryFiles, clock } = services;
  const storage = createNativeStorage(sendNativeMessage);
  const translation = createNativeTranslator(sendNativeMessage);
  const { getSettings, refreshSettings } = createSettingsCache(storage, extensionStorage);
  const { hasConsent, pollDownload } = createModelDownloader(storage, translation.downloadModel);
  const backend = createExplanationBackend({
    storage,
    translation,
    clock,
    getSettings,
    loadDictionary: createDictionaryLoader(dictionaryFiles),
  });

  const createLinkUrl = async (payload: LinkPayload) =>
    createEncryptedUrl(await encryptLinkPayload(storage, payload, clock.getDate()));

  return {
    explainSelection: backend.explainSelection,
    describeWord: backend.describeWord,
    savePhrase: backend.savePhrase,
    fillTranslation: backend.fillTranslation,
    downloadModel: pollDownload,
    writeHeartbeat: (_, tab) => writeThrottledHeartbeat(storage, services, tab.isPrivate),
    createExplainUrl: (selection) => createLinkUrl({ type: 'explain', selection }),
    createAskUrl: ({ text, language }) =>
      createLinkUrl({ type: 'ask', question: createAiQuestion(text, language) }),

    async preloadDictionary(_, tab) {
      await backend.explainSelection(WARM_UP_SELECTION);
      if (!(await refreshSettings())) return;
      // A panel that opened before the refresh finished shows the previous settings.
      await Promise.all([
        tab.sendToAllFrames({ type: 'reloadExplanation' }),
        backend.explainSelection(WARM_UP_SELECTION),
      ]);
    },

    async forwardSelection(lookup, tab) {
      const reply = await tab.sendToTopFrame({ type: 'openPanel', lookup }).catch(() => false);
      return reply === true;
    },

    async translateText(request) {
      const result = await backend.translateText(request);
      const canDownload = result.status === 'modelMissing' && (await hasConsent(request.to));
      return canDownload ? { status: 'downloadRequired' } : result;
    },

    async recordLookup(lookup, tab) {
      if (!tab.isPrivate) await backend.recordLookup(lookup);
    },
  };
}
