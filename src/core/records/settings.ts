import * as v from 'valibot';

import type { RecordStorage } from '../services';
import { type Entitlement, entitlementRecord, isLanguageUnlocked } from './entitlement';
import { languageSchema } from './schemas';
import { readSnapshot, type RecordDefinition } from './snapshot';
import { updateRecord } from './transaction';

export const settingsSchema = v.object({
  explanationLang: languageSchema,
  showKatakana: v.boolean(),
  showIpa: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  explanationLang: 'ja',
  showKatakana: true,
  showIpa: true,
};

export const settingsRecord: RecordDefinition<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
};

/** Without the upgrade, as after a refund, a paid explanation language falls back to Japanese. */
export function getEffectiveSettings(settings: Settings, entitlement: Entitlement): Settings {
  if (isLanguageUnlocked(settings.explanationLang, entitlement)) return settings;
  return { ...settings, explanationLang: DEFAULT_SETTINGS.explanationLang };
}

export async function readEffectiveSettings(storage: RecordStorage): Promise<Settings> {
  const snapshot = await readSnapshot(storage, [settingsRecord, entitlementRecord]);
  return getEffectiveSettings(snapshot.get(settingsRecord), snapshot.get(entitlementRecord));
}

export function updateSettings(storage: RecordStorage, changes: Partial<Settings>) {
  return updateRecord(storage, settingsRecord, (settings) => ({ ...settings, ...changes }));
}
