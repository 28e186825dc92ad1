import type { BillingScenario } from '../test/fakes/billing';
import type { TranslationScenario } from '../test/fakes/translation';

const SCENARIO_KEY = 'dev:scenario';

/** The values of the scenario controls. */
export interface ScenarioControls {
  isOffline: boolean;
  isDownloadFailing: boolean;
  translation: 'normal' | 'slow' | 'timeout' | 'failing';
  purchaseOutcome: BillingScenario['purchaseOutcome'];
  isStorageFailing: boolean;
  /** A BCP 47 tag, or "" for the browser's languages. */
  interfaceLanguage: string;
  systemVersion: string;
}

export type Scenario = ScenarioControls & TranslationScenario & BillingScenario;

const DEFAULT_CONTROLS: ScenarioControls = {
  isOffline: false,
  isDownloadFailing: false,
  translation: 'normal',
  purchaseOutcome: 'success',
  isStorageFailing: false,
  interfaceLanguage: '',
  systemVersion: '26.2',
};

const TRANSLATION_DELAYS_MS = { normal: 150, slow: 4000, timeout: 12_000, failing: 150 };

export function readControls(): ScenarioControls {
  return { ...DEFAULT_CONTROLS, ...JSON.parse(localStorage.getItem(SCENARIO_KEY) ?? '{}') };
}

export function updateControls(changes: Partial<ScenarioControls>): void {
  localStorage.setItem(SCENARIO_KEY, JSON.stringify({ ...readControls(), ...changes }));
}

/** The fakes call this on every request, so a change of controls applies without a reload. */
export function readScenario(): Scenario {
  const controls = readControls();
  return {
    ...controls,
    isDownloadFailing: controls.isDownloadFailing || controls.isOffline,
    isTranslationFailing: controls.translation === 'failing',
    downloadDelayMs: 1500,
    translationDelayMs: TRANSLATION_DELAYS_MS[controls.translation],
    billingDelayMs: 800,
  };
}
