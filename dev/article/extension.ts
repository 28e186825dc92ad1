// Runs the real content script and background code in one page, over a fake native handler.
import { URL_SCHEME } from '../../src/core/app-links/urls';
import { resolveInterfaceLanguage } from '../../src/core/i18n/i18n';
import { getInterfaceLabels } from '../../src/core/i18n/labels';
import { systemClock } from '../../src/core/services';
import { createMessageRouter } from '../../src/extension/background/message-router';
import { startContentScript } from '../../src/extension/content/content-script';
import type { LabelKey } from '../../src/extension/content/services';
import { webSpeech } from '../../src/extension/content/web-speech';
import type { NativeRequest } from '../../src/extension/native-protocol';
import type { TabMessage } from '../../src/extension/protocol';
import { createFakeExtensionStorage } from '../../test/fakes/extension-storage';
import { handleNativeRequest } from '../../test/fakes/native-handler';
import { createFakeStorage } from '../../test/fakes/storage';
import { createFakeTranslation } from '../../test/fakes/translation';
import { readScenario } from '../scenario';
import { articleDictionaryFiles } from './dictionary-files';

const handlerServices = {
  storage: createFakeStorage(localStorage),
  translation: createFakeTranslation(localStorage, readScenario),
};

async function sendNativeMessage(request: NativeRequest) {
  const isFailing = request.type === 'commitWrites' && readScenario().isStorageFailing;
  return isFailing
    ? { error: 'the store is failing' }
    : handleNativeRequest(request, handlerServices);
}

const routeMessage = createMessageRouter({
  sendNativeMessage,
  extensionStorage: createFakeExtensionStorage(),
  dictionaryFiles: articleDictionaryFiles,
  clock: systemClock,
});

const tabListeners: ((message: TabMessage) => void)[] = [];
const sendToTab = async (message: TabMessage) =>
  tabListeners.forEach((listener) => listener(message));
const tab = { isPrivate: false, sendToTopFrame: sendToTab, sendToAllFrames: sendToTab };

function getLabel(key: LabelKey): string {
  const language = resolveInterfaceLanguage([
    readScenario().interfaceLanguage,
    ...navigator.languages,
  ]);
  return key === 'languageCode' ? language : getInterfaceLabels(language)[key];
}

startContentScript({
  sendMessage: (request) => routeMessage(request, tab),
  addMessageListener: (listener) => tabListeners.push(listener),
  getLabel,
  openUrl: (url) => window.open(url.replace(`${URL_SCHEME}://`, '/'), 'app'),
  speech: webSpeech,
  // The preview embeds this page in a frame that stands for the whole Safari tab.
  isTopFrame: true,
});
