import * as v from 'valibot';

import type { Language } from '../../engine/language';
import type { RecordStorage } from '../services';
import { languageSchema } from './schemas';
import type { RecordDefinition } from './snapshot';
import { updateRecord } from './transaction';

/**
 * The languages whose translation model the app has. The extension cannot see the app's models,
 * and takes this record as the user's consent to download its own copy.
 */
export const readyLanguagesRecord: RecordDefinition<Language[]> = {
  key: 'readyLanguages',
  schema: v.array(languageSchema),
  defaultValue: [],
};

export function saveReadyLanguages(storage: RecordStorage, languages: Language[]) {
  return updateRecord(storage, readyLanguagesRecord, () => languages);
}
