import * as v from 'valibot';

import {
  DEFAULT_SETTINGS,
  readEffectiveSettings,
  type Settings,
  settingsSchema,
} from '../../core/records/settings';
import type { RecordStorage } from '../../core/services';
import type { ExtensionStorage } from './services';

const SETTINGS_KEY = 'settings';

/** A copy of the effective settings, so that an explanation never waits for the handler. */
export function createSettingsCache(storage: RecordStorage, extensionStorage: ExtensionStorage) {
  let cachedSettings: Promise<Settings> | undefined;

  async function readCopy(): Promise<Settings> {
    const copy = await extensionStorage.getValue(SETTINGS_KEY).catch(() => null);
    return v.is(settingsSchema, copy) ? copy : DEFAULT_SETTINGS;
  }

  const getSettings = () => (cachedSettings ??= readCopy());

  /** Resolves to true when the shared store held different settings. */
  async function refreshSettings(): Promise<boolean> {
    const settings = await readEffectiveSettings(storage);
    if (JSON.stringify(settings) === JSON.stringify(await getSettings())) return false;
    cachedSettings = Promise.resolve(settings);
    // Without the copy, the next background page repeats this refresh.
    await extensionStorage.setValue(SETTINGS_KEY, settings).catch(() => {});
    return true;
  }

  return { getSettings, refreshSettings };
}
