import { createScreenUrl, type LinkedScreen } from '../../core/app-links/urls';
import type { TranslationResult } from '../../core/explanation/backend';
import { ExplanationSession, type ExplanationState } from '../../core/explanation/session';
import type { TranslationRequest, WordReference } from '../../core/explanation/view-model';
import type { Selection } from '../../engine/text/selection';
import type { SelectionLookup } from '../protocol';
import type { SendRequest } from './background-client';
import type { ContentServices } from './services';

interface ExtensionState {
  /** The handler's download of its own copy of the model. */
  modelDownload: 'idle' | 'active' | 'failed';
  /** The label of the latest app link's failure. */
  linkFailure: 'askFailed' | 'openAppFailed' | null;
  canSpeak: boolean;
}

export type PanelState = ExplanationState & ExtensionState;

/** An explanation session over messages, with the state that only the extension has. */
export class PanelModel {
  readonly selection: Selection;
  readonly session: ExplanationSession;
  private state: ExtensionState = { modelDownload: 'idle', linkFailure: null, canSpeak: false };
  private listener: (() => void) | null = null;
  private requestedWord: WordReference | null = null;
  private isClosed = false;

  constructor(
    { selection, operationId }: SelectionLookup,
    private readonly sendRequest: SendRequest,
    private readonly services: Pick<ContentServices, 'openUrl' | 'speech'>,
  ) {
    this.selection = selection;
    this.session = new ExplanationSession(
      {
        explainSelection: (payload) => sendRequest('explainSelection', payload),
        describeWord: (payload) => sendRequest('describeWord', payload),
        translateText: (payload) => this.translateText(payload),
        recordLookup: (payload) => sendRequest('recordLookup', payload),
        savePhrase: (payload) => sendRequest('savePhrase', payload),
        fillTranslation: (payload) => sendRequest('fillTranslation', payload),
      },
      { selection, isNewLookup: true, operationId },
    );
    this.session.subscribe(() => this.listener?.());
  }

  getState(): PanelState {
    return { ...this.session.getState(), ...this.state };
  }

  setListener(listener: () => void): void {
    this.listener = listener;
  }

  load(): Promise<void> {
    this.requestedWord = null;
    this.update({ modelDownload: 'idle' });
    return this.session.load();
  }

  /** Drops the messages that sent the user to the app, where their cause may have been removed. */
  resume(): void {
    this.session.clearLimitResult();
    if (this.session.getState().translation.status === 'modelMissing') void this.load();
  }

  close(): void {
    this.isClosed = true;
    this.listener = null;
    this.session.close();
    this.services.speech.stop();
  }

  openWord(reference: WordReference): Promise<void> {
    this.requestedWord = reference;
    return this.session.openWord(reference);
  }

  /** Repeats the dictionary request that failed. */
  retryLoad(): Promise<void> {
    return this.requestedWord ? this.openWord(this.requestedWord) : this.load();
  }

  async detectVoice(): Promise<void> {
    if (await this.services.speech.hasThaiVoice().catch(() => false)) {
      this.update({ canSpeak: true });
    }
  }

  /** Speaks the open word, or the whole selection. */
  speak(): void {
    const detail = this.session.getState().details.at(-1);
    this.services.speech.speak(detail?.speechText ?? this.selection.text);
  }

  openScreen(screen: LinkedScreen): void {
    this.services.openUrl(createScreenUrl(screen));
  }

  async askAi(): Promise<void> {
    const { view } = this.session.getState();
    if (!view) return;
    const question = { text: this.selection.text, language: view.language };
    await this.openLink(this.sendRequest('createAskUrl', question), 'askFailed');
  }

  explainInApp(): Promise<void> {
    return this.openLink(this.sendRequest('createExplainUrl', this.selection), 'openAppFailed');
  }

  private update(changes: Partial<ExtensionState>): void {
    this.state = { ...this.state, ...changes };
    this.listener?.();
  }

  private async openLink(pendingUrl: Promise<string>, failure: ExtensionState['linkFailure']) {
    this.update({ linkFailure: null });
    const url = await pendingUrl.catch(() => null);
    if (!url) this.update({ linkFailure: failure });
    else if (!this.isClosed) this.services.openUrl(url);
  }

  private async translateText(request: TranslationRequest): Promise<TranslationResult> {
    let result = await this.sendRequest('translateText', request);
    if (result.status === 'downloadRequired' && (await this.downloadModel(request))) {
      result = await this.sendRequest('translateText', request);
    }
    return result.status === 'downloadRequired' ? { status: 'failed' } : result;
  }

  /** Resolves to false when the download fails or the panel closes first. */
  private async downloadModel({ to }: TranslationRequest): Promise<boolean> {
    this.update({ modelDownload: 'active' });
    try {
      let isDownloaded = false;
      while (!isDownloaded && !this.isClosed) {
        isDownloaded = await this.sendRequest('downloadModel', to);
      }
      this.update({ modelDownload: 'idle' });
      return isDownloaded;
    } catch {
      this.update({ modelDownload: 'failed' });
      return false;
    }
  }
}
