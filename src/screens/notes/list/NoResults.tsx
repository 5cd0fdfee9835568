import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/display/EmptyState';
import ScrollBody from '../../../components/layout/ScrollBody';
import { useAppStore } from '../../../context/StoreContext';
import { ALL_NOTES, type NoteFilter } from '../../../domain/notes/noteList';
import CreateNoteButton from './CreateNoteButton';

const NO_MATCH_MESSAGES = {
  all: 'Check the spelling or try fewer words.',
  starred: 'None of your starred notes has these words.',
  category: 'No note in this category has these words.',
};

interface NoResultsProps {
  filter: NoteFilter;
  isSearching: boolean;
  onClearSearch: () => void;
}

/** Explains why the search or the selected chip leaves no notes, and offers the next action. */
export default function NoResults({
  filter,
  isSearching,
  onClearSearch,
}: NoResultsProps) {
  const setNoteFilter = useAppStore(state => state.setNoteFilter);
  const clearFilter = () => setNoteFilter(ALL_NOTES);
  const isFiltered = filter.kind !== 'all';
  return (
    <ScrollBody isUnderDock>
      {isSearching && (
        <EmptyState
          icon={SearchX}
          title="No matches"
          message={NO_MATCH_MESSAGES[filter.kind]}
          isCompact
        >
          <Button
            label={isFiltered ? 'Search all notes' : 'Show all notes'}
            variant="tonal"
            onPress={isFiltered ? clearFilter : onClearSearch}
          />
        </EmptyState>
      )}
      {!isSearching && filter.kind === 'starred' && (
        <EmptyState
          icon={Star}
          title="No starred notes"
          message="Touch and hold a note to star it."
          isCompact
        >
          <Button
            label="Show all notes"
            variant="tonal"
            onPress={clearFilter}
          />
        </EmptyState>
      )}
      {!isSearching && filter.kind === 'category' && (
        <EmptyState
          icon={Tag}
          title="No notes in this category"
          message="A note that you create now goes here."
          isCompact
        >
          <CreateNoteButton />
        </EmptyState>
      )}
    </ScrollBody>
  );
}
