import { useEffect, useRef, useState } from 'react';

import { MAX_NOTE_LENGTH, type Phrase, updateNote } from '../../../core/records/phrases';
import { findCodePointsEnd } from '../../../engine/text/selection';
import { useAppContext } from '../../app-context';
import { useAppDispatch } from '../../store/hooks';
import { reloadRecords, saveNote } from '../../store/records-thunks';

/** Holds the note of `phrase` and writes every change, so that termination loses nothing. */
export function useNote({ digest, note: storedNote }: Phrase) {
  const { storage, clock } = useAppContext();
  const dispatch = useAppDispatch();
  const [note, setNote] = useState(storedNote);
  const [hasFailed, setHasFailed] = useState(false);
  /** The queue of writes, which keeps them in order. It resolves to the note if the last failed. */
  const writeQueue = useRef(Promise.resolve<string | null>(null));

  function changeNote(text: string) {
    const newNote = text.slice(0, findCodePointsEnd(text, MAX_NOTE_LENGTH));
    setNote(newNote);
    writeQueue.current = writeQueue.current.then(async () => {
      const unsavedNote = await updateNote(storage, digest, newNote, clock.getDate()).then(
        () => null,
        () => newNote,
      );
      setHasFailed(unsavedNote !== null);
      return unsavedNote;
    });
  }

  // Leaving the screen with an unsaved note tries once more, and then asks.
  useEffect(
    () => () => {
      void writeQueue.current.then((unsavedNote) => {
        void (unsavedNote === null
          ? dispatch(reloadRecords())
          : dispatch(saveNote(digest, unsavedNote)));
      });
    },
    [digest, dispatch],
  );

  return { note, hasFailed, changeNote };
}
