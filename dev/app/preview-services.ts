import type { Services } from '../../src/companion/services';
import { systemClock } from '../../src/core/services';
import { webSpeech } from '../../src/extension/content/web-speech';
import { createFakeBilling } from '../../test/fakes/billing';
import { createFakeStorage, failWritesWhile } from '../../test/fakes/storage';
import { createFakeTranslation } from '../../test/fakes/translation';
import { articleDictionaryFiles } from '../article/dictionary-files';
import { readScenario } from '../scenario';
import { previewDialogs, previewSharing, showSettingsStandIn } from './overlays';

export function createPreviewServices(): Services {
  const { interfaceLanguage, systemVersion } = readScenario();
  return {
    storage: failWritesWhile(
      createFakeStorage(localStorage),
      () => readScenario().isStorageFailing,
    ),
    translation: createFakeTranslation(localStorage, readScenario),
    billing: createFakeBilling(localStorage, readScenario),
    dictionaryFiles: articleDictionaryFiles,
    sharing: previewSharing,
    dialogs: previewDialogs,
    speech: webSpeech,
    extensionStatus: {
      systemVersion,
      isEnabled: async () => null,
      openSettings: showSettingsStandIn,
    },
    clock: systemClock,
    languageTags: interfaceLanguage ? [interfaceLanguage] : [...navigator.languages],
  };
}
