import { useState } from 'react';
import styled from 'styled-components/native';
import SearchField from '../../../components/fields/SearchField';
import type { Note } from '../../../domain/notes/schemas';
import { PAGE_GUTTER, spacing } from '../../../theme/tokens';
import NoResults from './NoResults';
import NoteFilterChips from './NoteFilterChips';
import NoteList from './NoteList';
import { useNoteResults } from './useNoteResults';

/** The search field, the filter chips and the notes that they select. */
export default function NoteBrowser({ notes }: { notes: readonly Note[] }) {
  const [query, setQuery] = useState('');
  const { filter, terms, results } = useNoteResults(notes, query);
  return (
    <>
      <SearchArea>
        <SearchField
          label="Search notes"
          value={query}
          onChangeText={setQuery}
        />
      </SearchArea>
      <NoteFilterChips filter={filter} />
      {results.length > 0 ? (
        <NoteList notes={results} filter={filter} terms={terms} />
      ) : (
        <NoResults
          filter={filter}
          isSearching={terms.length > 0}
          onClearSearch={() => setQuery('')}
        />
      )}
    </>
  );
}

const SearchArea = styled.View`
  padding: 0 ${PAGE_GUTTER}px ${spacing.sm - spacing.xxs}px;
`;
