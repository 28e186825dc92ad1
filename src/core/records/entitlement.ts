import * as v from 'valibot';

import type { Language } from '../../engine/language';
import type { RecordStorage } from '../services';
import { timestampSchema } from './schemas';
import type { RecordDefinition } from './snapshot';
import { updateRecord } from './transaction';

const entitlementSchema = v.object({
  plusOwned: v.boolean(),
  verifiedAt: v.nullable(timestampSchema),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const entitlementRecord: RecordDefinition<Entitlement> = {
  key: 'entitlement',
  schema: entitlementSchema,
  defaultValue: { plusOwned: false, verifiedAt: null },
};

export const FREE_LIMITS = { phraseLimit: 20, unknownWordLimit: 30 };
export const PLUS_LIMITS = { phraseLimit: 1000, unknownWordLimit: 1000 };
const FREE_LANGUAGES: Language[] = ['ja', 'en'];

export function getLimits({ plusOwned }: Entitlement) {
  return plusOwned ? PLUS_LIMITS : FREE_LIMITS;
}

export function isLanguageUnlocked(language: Language, { plusOwned }: Entitlement): boolean {
  return plusOwned || FREE_LANGUAGES.includes(language);
}

/** Stores the App Store's answer. Call it only when the store did answer. */
export function saveEntitlement(storage: RecordStorage, plusOwned: boolean, date: Date) {
  return updateRecord(storage, entitlementRecord, () => ({
    plusOwned,
    verifiedAt: date.toISOString(),
  }));
}
