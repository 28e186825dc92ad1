import type { InterfaceLabels } from '../../core/i18n/labels';
import type { SpeechService } from '../../core/services';
import type { Request, TabMessage } from '../protocol';

/** `languageCode` is the code of the interface language itself. */
export type LabelKey = keyof InterfaceLabels | 'languageCode';

export type GetLabel = (key: LabelKey) => string;

export type MessageChannel = (request: Request) => Promise<unknown>;

export interface ContentServices {
  sendMessage: MessageChannel;
  addMessageListener(listener: (message: TabMessage) => void): void;
  /** Does not need the background page, so the panel can report that page's failure. */
  getLabel: GetLabel;
  openUrl(url: string): void;
  speech: SpeechService;
  /** False in an iframe, whose selections the top frame explains. */
  isTopFrame: boolean;
}
