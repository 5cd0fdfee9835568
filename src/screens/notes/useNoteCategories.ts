import { useMemo } from 'react';
import { useAppStore } from '../../context/StoreContext';
import { sortNoteCategories } from '../../domain/notes/noteList';
import type { NoteCategory } from '../../domain/notes/schemas';

/** Returns the note categories in display order. */
export function useNoteCategories(): NoteCategory[] {
  const categories = useAppStore(state => state.noteCategories);
  return useMemo(() => sortNoteCategories(categories), [categories]);
}
