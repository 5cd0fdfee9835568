import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import styled from 'styled-components/native';
import EmptyState from '../../../components/display/EmptyState';
import { spacing } from '../../../theme/tokens';
import CategoryChip from '../categories/CategoryChip';
import { useStyledCategories } from '../categories/useStyledCategories';

const MAX_SUGGESTION_COUNT = 8;

interface SearchHintProps {
  hasQuery: boolean;
  onSuggest: (query: string) => void;
}

/** Shown while nothing matches. Its chips search for a category. */
export default function SearchHint({ hasQuery, onSuggest }: SearchHintProps) {
  const categories = useStyledCategories().slice(0, MAX_SUGGESTION_COUNT);
  return (
    <EmptyState
      icon={hasQuery ? SearchX : Search}
      title={hasQuery ? 'No matches' : 'Search every month'}
      message={
        hasQuery
          ? 'Try fewer words, an amount or a category.'
          : 'Find expenses by note, category or amount.'
      }
      isCompact
    >
      <Suggestions>
        {categories.map(category => (
          <CategoryChip
            key={category.id}
            category={category}
            onPress={() => onSuggest(category.name)}
          />
        ))}
      </Suggestions>
    </EmptyState>
  );
}

const Suggestions = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: ${spacing.sm}px;
`;
