import { v4 as createUuid } from 'uuid';

import type { Language } from '../../engine/language';
import type { Selection } from '../../engine/text/selection';
import type { SaveResult } from '../records/phrases';
import type { ExplanationBackend, TranslationResult } from './backend';
import {
  createMachineMeaningMapper,
  listDetailMeanings,
  listViewMeanings,
  mapDetailMeanings,
  mapViewMeanings,
} from './machine-meanings';
import type {
  ExplanationView,
  TranslationRequest,
  WordDetailView,
  WordReference,
} from './view-model';

type TranslationState =
  | { status: 'loading' | 'modelMissing' | 'failed' }
  | { status: 'ok'; text: string; language: Language };

export type SaveState = { status: 'idle' | 'saving' | 'failed' } | SaveResult;

export interface ExplanationState {
  /** Null until the dictionary data arrives. */
  view: ExplanationView | null;
  /** True when the dictionary data or a word's detail could not be loaded. */
  hasLoadFailed: boolean;
  translation: TranslationState;
  save: SaveState;
  /** The open word details, outermost first. */
  details: WordDetailView[];
  hasHistoryFailed: boolean;
}

export interface SessionOptions {
  selection: Selection;
  /** True for a new selection or Try it submission, whose unknown words count once. */
  isNewLookup: boolean;
  /** Sessions that share this id count their unknown words once. The default is a new id. */
  operationId?: string;
  /** The translation of a saved phrase that is being reopened. Its text may be empty. */
  savedTranslation?: { text: string; language: Language };
}

/** The state of one open explanation, shared by the panel and the app. No method rejects. */
export class ExplanationSession {
  private state: ExplanationState = {
    view: null,
    hasLoadFailed: false,
    translation: { status: 'loading' },
    save: { status: 'idle' },
    details: [],
    hasHistoryFailed: false,
  };
  private readonly listeners = new Set<() => void>();
  private readonly operationId: string;
  private readonly phraseId = createUuid();
  private readonly machineMeanings = new Map<string, string>();
  private isLookupPending: boolean;
  private isSaved: boolean;
  /** Incremented by each load and by `close`, so that late replies are dropped. */
  private generation = 0;
  /** Incremented by `openWord` and `closeWord`, so that only the latest of them takes effect. */
  private navigationCount = 0;

  constructor(
    private readonly backend: ExplanationBackend,
    private readonly options: SessionOptions,
  ) {
    this.operationId = options.operationId ?? createUuid();
    this.isLookupPending = options.isNewLookup;
    this.isSaved = options.savedTranslation !== undefined;
  }

  getState = (): ExplanationState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Loads the explanation. Call it again to retry, or after a change of settings or model. */
  async load(): Promise<void> {
    const generation = ++this.generation;
    this.update({ hasLoadFailed: false, translation: { status: 'loading' } });
    const view = await this.backend.explainSelection(this.options.selection).catch(() => null);
    if (generation !== this.generation) return;
    if (!view) return this.update({ hasLoadFailed: true, translation: { status: 'failed' } });
    this.machineMeanings.clear();
    this.update({ view, details: [] });
    await Promise.all([this.recordLookup(), this.translateSelection(view.language, generation)]);
  }

  /** Stops translating. A save or history write that has started still completes. */
  close(): void {
    this.generation++;
  }

  async savePhrase(): Promise<void> {
    const { view, translation, save } = this.state;
    if (!view || save.status === 'saving') return;
    this.update({ save: { status: 'saving' } });
    const isTranslated = translation.status === 'ok';
    try {
      const result = await this.backend.savePhrase({
        id: this.phraseId,
        thai: view.selection.text,
        translation: isTranslated ? translation.text : '',
        lang: isTranslated ? translation.language : view.language,
      });
      this.isSaved = result.status !== 'limitReached';
      this.update({ save: result });
    } catch {
      return this.update({ save: { status: 'failed' } });
    }
    if (!isTranslated) await this.fillSavedTranslation();
  }

  /** For when phrases may have been deleted, or the upgrade bought, since the refused save. */
  clearLimitResult(): void {
    if (this.state.save.status === 'limitReached') this.update({ save: { status: 'idle' } });
  }

  async openWord(reference: WordReference): Promise<void> {
    const { generation } = this;
    const navigationCount = ++this.navigationCount;
    const detail = await this.backend.describeWord(reference).catch(() => null);
    if (generation !== this.generation || navigationCount !== this.navigationCount) return;
    if (!detail) return this.update({ hasLoadFailed: true });
    this.update({ hasLoadFailed: false, details: [...this.state.details, detail] });
    if (this.state.translation.status === 'ok') await this.translateMeanings(generation);
  }

  closeWord(): void {
    this.navigationCount++;
    this.update({ details: this.state.details.slice(0, -1) });
  }

  private update(changes: Partial<ExplanationState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  private async recordLookup(): Promise<void> {
    if (!this.isLookupPending) return;
    this.isLookupPending = false;
    try {
      const { selection } = this.options;
      await this.backend.recordLookup({ selection, operationId: this.operationId });
      if (this.state.hasHistoryFailed) this.update({ hasHistoryFailed: false });
    } catch {
      this.isLookupPending = true;
      this.update({ hasHistoryFailed: true });
    }
  }

  private translateText(request: TranslationRequest): Promise<TranslationResult> {
    return this.backend.translateText(request).catch(() => ({ status: 'failed' }));
  }

  /** A saved translation is used when it is in `language`, or when the model gives none. */
  private async getTranslation(language: Language): Promise<TranslationState> {
    const { selection, savedTranslation } = this.options;
    const saved = savedTranslation?.text ? ({ status: 'ok', ...savedTranslation } as const) : null;
    if (saved?.language === language) return saved;
    const result = await this.translateText({ text: selection.text, from: 'th', to: language });
    return result.status === 'ok' ? { ...result, language } : (saved ?? result);
  }

  private async translateSelection(language: Language, generation: number): Promise<void> {
    const translation = await this.getTranslation(language);
    if (generation !== this.generation) return;
    this.update({ translation });
    if (translation.status !== 'ok') return;
    await Promise.all([this.fillSavedTranslation(), this.translateMeanings(generation)]);
  }

  private async fillSavedTranslation(): Promise<void> {
    const { translation } = this.state;
    if (!this.isSaved || translation.status !== 'ok' || this.options.savedTranslation?.text) return;
    const { text: thai } = this.options.selection;
    // After a failure, the phrase gains its translation when it is next opened.
    await this.backend
      .fillTranslation({ thai, translation: translation.text, lang: translation.language })
      .catch(() => {});
  }

  /** Updates the state once, after the last word, so that the chips move at most once. */
  private async translateMeanings(generation: number): Promise<void> {
    const { view, details } = this.state;
    const requests = [...details.flatMap(listDetailMeanings), ...listViewMeanings(view!)].flatMap(
      ({ machineRequest }) => machineRequest ?? [],
    );
    if (requests.length === 0) return;
    for (const request of requests) {
      if (this.machineMeanings.has(request.text)) continue;
      const result = await this.translateText(request);
      if (generation !== this.generation) return;
      if (result.status !== 'ok') break;
      this.machineMeanings.set(request.text, result.text);
    }
    const mapMeaning = createMachineMeaningMapper(this.machineMeanings, view!.machineNote);
    this.update({
      view: mapViewMeanings(view!, mapMeaning),
      details: this.state.details.map((detail) => mapDetailMeanings(detail, mapMeaning)),
    });
  }
}
