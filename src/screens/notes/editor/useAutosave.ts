import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useAppStore, useStoreApi } from '../../../context/StoreContext';
import {
  applyDraft,
  isBlankDraft,
  type NoteDraft,
} from '../../../domain/notes/noteDraft';
import type { Note } from '../../../domain/notes/schemas';
import { getCurrentTimestamp } from '../../../utils/dates';
import { findRecord } from '../../../utils/records';

const AUTOSAVE_DELAY_MS = 500;

export type SaveStatus = 'blank' | 'pending' | 'saved' | 'failed';

interface AutosaveOptions {
  initialNote: Note;
  /** A new note exists only while it has text. */
  isNew: boolean;
  /** A new object on each change. */
  draft: NoteDraft;
}

/** Saves `draft` after a pause in typing, on leaving the foreground and on unmounting. */
export function useAutosave({
  initialNote,
  isNew,
  draft,
}: AutosaveOptions): SaveStatus {
  const store = useStoreApi();
  const [dataRevision] = useState(store.getState().dataRevision);
  const [writtenDraft, setWrittenDraft] = useState(draft);
  const isStorageWorking = useAppStore(
    state => state.storageStatus === 'ready' && !state.hasWriteFailure,
  );
  const isDiscarded = isNew && isBlankDraft(draft);

  const saveDraft = useEffectEvent(() => {
    const state = store.getState();
    if (state.dataRevision !== dataRevision) {
      return;
    }
    const storedNote = findRecord(state.notes, initialNote.id);
    const note = applyDraft(
      storedNote ?? initialNote,
      draft,
      getCurrentTimestamp(),
    );
    if (isDiscarded && storedNote) {
      state.removeNote(note.id);
    } else if (!isDiscarded && note !== storedNote) {
      state.saveNote(note);
    }
    void state.flushWrites().then(() => setWrittenDraft(draft));
  });

  const isPending = draft !== writtenDraft;
  useEffect(() => {
    const timer = setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') {
        saveDraft();
      }
    });
    return () => {
      subscription.remove();
      saveDraft();
    };
  }, []);

  if (isDiscarded) {
    return 'blank';
  }
  if (!isStorageWorking) {
    return 'failed';
  }
  return isPending ? 'pending' : 'saved';
}
