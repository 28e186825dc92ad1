import { systemClock } from '../../core/services';
import { createDictionaryFiles } from './dictionary-files';
import { createMessageRouter } from './message-router';

/** Safari ignores this name and calls the extension's own handler. */
const NATIVE_APPLICATION_ID = 'thai_reader.handler';
const TOP_FRAME_ID = 0;

const routeMessage = createMessageRouter({
  sendNativeMessage: (request) => chrome.runtime.sendNativeMessage(NATIVE_APPLICATION_ID, request),
  extensionStorage: {
    getValue: async (key) => (await chrome.storage.local.get(key))[key],
    setValue: (key, value) => chrome.storage.local.set({ [key]: value }),
  },
  dictionaryFiles: createDictionaryFiles((path) => chrome.runtime.getURL(path)),
  clock: systemClock,
});

// Registered synchronously, so that the message which wakes the background page is delivered.
chrome.runtime.onMessage.addListener((request, { tab }, sendResponse) => {
  if (tab?.id === undefined) return false;
  const tabId = tab.id;
  void routeMessage(request, {
    isPrivate: tab.incognito,
    sendToTopFrame: (message) => chrome.tabs.sendMessage(tabId, message, { frameId: TOP_FRAME_ID }),
    sendToAllFrames: (message) => chrome.tabs.sendMessage(tabId, message),
  }).then(sendResponse);
  return true;
});
