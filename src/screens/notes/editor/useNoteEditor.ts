import { useMemo, useReducer, useState } from 'react';
import { useAppStore, useStoreApi } from '../../../context/StoreContext';
import {
  createEditorState,
  reduceEditorState,
} from '../../../domain/notes/editing/editorState';
import { createBlankNote } from '../../../domain/notes/noteDraft';
import { resolveNoteFilter } from '../../../domain/notes/noteList';
import type { StoreState } from '../../../store/types';
import { getCurrentTimestamp } from '../../../utils/dates';
import { findRecord } from '../../../utils/records';
import { useAutosave } from './useAutosave';

function getInitialNote(state: StoreState, noteId: string | undefined) {
  const storedNote = findRecord(state.notes, noteId);
  const filter = resolveNoteFilter(state.noteFilter, state.noteCategories);
  return {
    initialNote: storedNote ?? createBlankNote(filter, getCurrentTimestamp()),
    isNew: storedNote === undefined,
  };
}

/** Holds the note being edited outside the store, which only autosave changes. */
export function useNoteEditor(noteId: string | undefined) {
  const store = useStoreApi();
  const [{ initialNote, isNew }] = useState(() =>
    getInitialNote(store.getState(), noteId),
  );
  const [state, dispatch] = useReducer(
    reduceEditorState,
    initialNote,
    createEditorState,
  );
  const [selectedCategoryId, setSelectedCategoryId] = useState(
    initialNote.categoryId,
  );
  // The selected category can be deleted from the picker.
  const category = useAppStore(({ noteCategories }) =>
    findRecord(noteCategories, selectedCategoryId),
  );

  const { title, body } = state.history.present;
  const categoryId = category?.id ?? null;
  const draft = useMemo(
    () => ({ title, body: body.text, categoryId }),
    [title, body.text, categoryId],
  );
  const saveStatus = useAutosave({ initialNote, isNew, draft });

  return {
    state,
    dispatch,
    category,
    setSelectedCategoryId,
    saveStatus,
    isNew,
  };
}
