import type { Language } from '../engine/language';

export interface RecordWrite {
  key: string;
  /** A JSON string, or null to delete the record. */
  value: string | null;
}

interface RecordSnapshot {
  /** 0 in a new store. */
  revision: number;
  /** One value for each requested key, in the same order. Null for an absent record. */
  values: (string | null)[];
}

/** The store that the app and the extension share. Both calls run under the same file lock. */
export interface RecordStorage {
  readRecords(keys: string[]): Promise<RecordSnapshot>;
  /**
   * Resolves to false, writing nothing, when the revision is not `expectedRevision`.
   * Otherwise increments the revision first, then applies `writes` in order.
   */
  commitWrites(expectedRevision: number, writes: RecordWrite[]): Promise<boolean>;
}

/** Thai for selections and words, Japanese for glosses. */
export type SourceLanguage = 'th' | 'ja';

export interface ModelProgress {
  completedModelCount: number;
  requiredModelCount: number;
}

/** On-device translation. A language's "model" is everything that explanations in it require. */
export interface TranslationService {
  /** Has no timeout. Rejects when the download fails. */
  downloadModel(language: Language, onProgress: (progress: ModelProgress) => void): Promise<void>;
  isModelDownloaded(language: Language): Promise<boolean>;
  translate(text: string, from: SourceLanguage, to: Language): Promise<string>;
  /** Keeps what other downloaded languages still require. */
  deleteModel(language: Language): Promise<void>;
}

/** The built dictionary that each bundle carries. */
export interface DictionaryFiles {
  loadLexicon(): Promise<Uint8Array>;
  loadGlossary(language: Language): Promise<Uint8Array>;
}

export interface Clock {
  getDate(): Date;
}

export const systemClock: Clock = { getDate: () => new Date() };

/** Speaks Thai with an on-device voice. */
export interface SpeechService {
  hasThaiVoice(): Promise<boolean>;
  /** Interrupts any earlier speech. */
  speak(text: string): void;
  stop(): void;
}
