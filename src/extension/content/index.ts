import { startContentScript } from './content-script';
import { webSpeech } from './web-speech';

startContentScript({
  sendMessage: (request) => chrome.runtime.sendMessage(request),
  addMessageListener: (listener) =>
    chrome.runtime.onMessage.addListener((message, _sender, sendResponse) => {
      listener(message);
      sendResponse(true);
    }),
  getLabel: (key) => chrome.i18n.getMessage(key),
  openUrl: (url) => location.assign(url),
  speech: webSpeech,
  isTopFrame: window === window.top,
});
