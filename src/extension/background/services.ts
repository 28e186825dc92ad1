import type { Clock, DictionaryFiles } from '../../core/services';
import type { NativeRequest } from '../native-protocol';
import type { TabMessage } from '../protocol';

export type NativeChannel = (request: NativeRequest) => Promise<unknown>;

/** Extension storage, which outlives the background page and does not need the handler. */
export interface ExtensionStorage {
  getValue(key: string): Promise<unknown>;
  setValue(key: string, value: unknown): Promise<void>;
}

/** The tab that sent a request. */
export interface SenderTab {
  isPrivate: boolean;
  sendToTopFrame(message: TabMessage): Promise<unknown>;
  sendToAllFrames(message: TabMessage): Promise<unknown>;
}

export interface BackgroundServices {
  sendNativeMessage: NativeChannel;
  extensionStorage: ExtensionStorage;
  dictionaryFiles: DictionaryFiles;
  clock: Clock;
}
