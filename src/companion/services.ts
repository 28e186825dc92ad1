import type {
  Clock,
  DictionaryFiles,
  RecordStorage,
  SpeechService,
  TranslationService,
} from '../core/services';

export type PurchaseOutcome = 'success' | 'pending' | 'cancelled' | 'failed';

/** The one-time upgrade. A method rejects when the App Store gave no reliable answer. */
export interface BillingService {
  /** The store's localized price. */
  getPrice(): Promise<string>;
  /** Never rejects. The outcome goes to the `onPurchaseUpdated` listener, once. */
  requestPurchase(): Promise<void>;
  /**
   * Also reports a pending purchase that is approved later. A successful transaction is finished
   * only after `listener` resolves, so the listener must persist the entitlement. Returns a function that unsubscribes.
   */
  onPurchaseUpdated(listener: (outcome: PurchaseOutcome) => Promise<void>): () => void;
  /** Resolves to whether the upgrade is owned. It may ask the user to sign in. */
  restorePurchase(): Promise<boolean>;
  /** Resolves to whether the upgrade is owned, without any prompt. */
  verifyOwnership(): Promise<boolean>;
}

/**
 * The system share sheet. A method rejects when sharing fails. It never settles when the user
 * cancels inside the chosen app, so no control may wait for it.
 */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: { name: string; content: string }): Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DialogService {
  confirm(confirmation: Confirmation): Promise<boolean>;
}

export interface ExtensionStatusService {
  /** The iOS version, such as "26.2". The path to the extension's settings depends on it. */
  systemVersion: string;
  /** Resolves to null where iOS does not report the extension's state. */
  isEnabled(): Promise<boolean | null>;
  /** Opens the extension's own settings page where iOS can, otherwise the app's. */
  openSettings(): Promise<void>;
}

/** What an entry point passes to the app root. */
export interface Services {
  storage: RecordStorage;
  translation: TranslationService;
  dictionaryFiles: DictionaryFiles;
  billing: BillingService;
  sharing: SharingService;
  dialogs: DialogService;
  speech: SpeechService;
  extensionStatus: ExtensionStatusService;
  clock: Clock;
  /** The device's preferred languages, as BCP 47 tags. */
  languageTags: string[];
}
