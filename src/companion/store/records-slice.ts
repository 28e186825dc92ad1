import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { entitlementRecord } from '../../core/records/entitlement';
import type { Heartbeat } from '../../core/records/heartbeat';
import type { StoredRecords } from '../../core/records/load-records';
import type { Phrase } from '../../core/records/phrases';
import { DEFAULT_SETTINGS, type Settings } from '../../core/records/settings';

interface RecordsState extends StoredRecords {
  status: 'loading' | 'ready' | 'failed' | 'newerFormat';
  /** The phrase that Undo restores. */
  deletedPhrase: Phrase | null;
}

const initialState: RecordsState = {
  status: 'loading',
  settings: DEFAULT_SETTINGS,
  entitlement: entitlementRecord.defaultValue,
  heartbeat: null,
  phrases: [],
  unknownWords: [],
  unreadableKeys: [],
  deletedPhrase: null,
};

/** Keeps the object of each unchanged phrase, so that it is not indexed or rendered again. */
function reusePhrases(previous: Phrase[], loaded: Phrase[]): Phrase[] {
  const previousById = new Map(previous.map((phrase) => [phrase.id, phrase]));
  return loaded.map((phrase) => {
    const previousPhrase = previousById.get(phrase.id);
    return previousPhrase && shallowEqual(previousPhrase, phrase) ? previousPhrase : phrase;
  });
}

/** A copy of the shared store, which is the source of truth. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    setRecords(state, { payload }: PayloadAction<StoredRecords>) {
      const previous = original(state)!;
      const phrases = reusePhrases(previous.phrases, payload.phrases);
      return { ...previous, ...payload, phrases, status: 'ready' };
    },
    setLoadFailure(state, { payload }: PayloadAction<'failed' | 'newerFormat'>) {
      state.status = payload;
    },
    setHeartbeat(state, { payload }: PayloadAction<Heartbeat | null>) {
      if (state.heartbeat?.lastSeenAt !== payload?.lastSeenAt) state.heartbeat = payload;
    },
    mergeSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.settings, payload);
    },
    setDeletedPhrase(state, { payload }: PayloadAction<Phrase | null>) {
      state.deletedPhrase = payload;
    },
  },
});

export const { setRecords, setLoadFailure, setHeartbeat, mergeSettings, setDeletedPhrase } =
  recordsSlice.actions;
