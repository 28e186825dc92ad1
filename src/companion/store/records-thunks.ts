import { heartbeatRecord } from '../../core/records/heartbeat';
import { archiveRecords, loadRecords } from '../../core/records/load-records';
import { deletePhrase, type Phrase, restorePhrase, updateNote } from '../../core/records/phrases';
import { type Settings, updateSettings } from '../../core/records/settings';
import { NewerFormatError, readRecord } from '../../core/records/snapshot';
import { deleteUnknownWords } from '../../core/records/unknown-words';
import type { RecordStorage } from '../../core/services';
import { translate } from '../i18n/app-locales';
import {
  mergeSettings,
  setDeletedPhrase,
  setHeartbeat,
  setLoadFailure,
  setRecords,
} from './records-slice';
import { confirmRemoval, runWithRetry } from './run-with-retry';
import type { AppThunk } from './store';

export const reloadRecords =
  (): AppThunk =>
  async (dispatch, _getState, { storage }) => {
    try {
      dispatch(setRecords(await loadRecords(storage)));
    } catch (error) {
      dispatch(setLoadFailure(error instanceof NewerFormatError ? 'newerFormat' : 'failed'));
    }
  };

export const reloadHeartbeat =
  (): AppThunk =>
  async (dispatch, _getState, { storage }) => {
    // reloadRecords reports an unreadable store. A failed poll keeps the last value.
    await readRecord(storage, heartbeatRecord).then(
      (heartbeat) => dispatch(setHeartbeat(heartbeat)),
      () => {},
    );
  };

/** Applies `write`, then shows what the store holds. Resolves to whether the write succeeded. */
const writeRecords =
  (write: (storage: RecordStorage, date: Date) => Promise<unknown>): AppThunk<boolean> =>
  async (dispatch, _getState, { storage, clock }) => {
    const isWritten = await dispatch(runWithRetry('write', () => write(storage, clock.getDate())));
    await dispatch(reloadRecords());
    return isWritten;
  };

export const changeSettings =
  (changes: Partial<Settings>): AppThunk<boolean> =>
  (dispatch) => {
    // A switch springs back unless its value changes at once. The reload reverts a failed write.
    dispatch(mergeSettings(changes));
    return dispatch(writeRecords((storage) => updateSettings(storage, changes)));
  };

export const saveNote = (digest: string, note: string) =>
  writeRecords((storage, date) => updateNote(storage, digest, note, date));

export const removePhrase =
  (phrase: Phrase): AppThunk<boolean> =>
  async (dispatch) => {
    const isDeleted = await dispatch(
      writeRecords((storage) => deletePhrase(storage, phrase.digest)),
    );
    if (isDeleted) dispatch(setDeletedPhrase(phrase));
    return isDeleted;
  };

export const undoPhraseRemoval =
  (phrase: Phrase): AppThunk =>
  async (dispatch) => {
    dispatch(setDeletedPhrase(null));
    await dispatch(writeRecords((storage) => restorePhrase(storage, phrase)));
  };

export const removeUnknownWords = (words: string[]) =>
  writeRecords((storage) => deleteUnknownWords(storage, words));

export const clearUnknownWords = (): AppThunk => async (dispatch, getState) => {
  const words = getState().records.unknownWords.map(({ word }) => word);
  const isConfirmed = await dispatch(
    confirmRemoval({
      title: translate('unknownWords.clearTitle'),
      message: translate('unknownWords.clearMessage', { count: words.length }),
      confirmLabel: translate('unknownWords.clearAll'),
    }),
  );
  if (isConfirmed) await dispatch(removeUnknownWords(words));
};

export const archiveUnreadableRecords = (): AppThunk => async (dispatch, getState) => {
  const isConfirmed = await dispatch(
    confirmRemoval({
      title: translate('errors.setAsideTitle'),
      message: translate('errors.setAsideMessage'),
      confirmLabel: translate('errors.setAside'),
    }),
  );
  if (!isConfirmed) return;
  const keys = getState().records.unreadableKeys;
  await dispatch(writeRecords((storage, date) => archiveRecords(storage, keys, date)));
};
