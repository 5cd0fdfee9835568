import { useEffect, useMemo } from 'react';
import { useAppStore } from '../../../context/StoreContext';
import {
  filterNotes,
  resolveNoteFilter,
  sortNotes,
} from '../../../domain/notes/noteList';
import type { Note } from '../../../domain/notes/schemas';
import {
  buildSearchIndex,
  searchNotes,
} from '../../../domain/notes/search/searchIndex';
import { parseSearchTerms } from '../../../utils/folding';

/** Returns the `notes` that the selected chip and `query` leave, in display order. */
export function useNoteResults(notes: readonly Note[], query: string) {
  const filter = useAppStore(state =>
    resolveNoteFilter(state.noteFilter, state.noteCategories),
  );
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const sortedNotes = useMemo(() => sortNotes(notes), [notes]);
  const results = useMemo(
    () => searchNotes(filterNotes(sortedNotes, filter), terms),
    [sortedNotes, filter, terms],
  );

  useEffect(() => {
    const controller = new AbortController();
    const frame = requestAnimationFrame(
      () => void buildSearchIndex(notes, controller.signal),
    );
    return () => {
      cancelAnimationFrame(frame);
      controller.abort();
    };
  }, [notes]);

  return { filter, terms, results };
}
