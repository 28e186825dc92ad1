import { builtDictionaryFiles } from '../../scripts/built-dictionary';
import { systemClock } from '../../src/core/services';
import type { BackgroundServices, SenderTab } from '../../src/extension/background/services';
import { createFakeExtensionStorage } from '../fakes/extension-storage';
import { handleNativeRequest, type HandlerServices } from '../fakes/native-handler';

/** The background page's services, over an in-process fake of the native handler. */
export function createBackgroundServices(handlerServices: HandlerServices): BackgroundServices {
  return {
    sendNativeMessage: (request) => handleNativeRequest(request, handlerServices),
    extensionStorage: createFakeExtensionStorage(),
    dictionaryFiles: builtDictionaryFiles,
    clock: systemClock,
  };
}

export function createTab(overrides?: Partial<SenderTab>): SenderTab {
  const sendMessage = async () => true;
  return {
    isPrivate: false,
    sendToTopFrame: sendMessage,
    sendToAllFrames: sendMessage,
    ...overrides,
  };
}
