import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef } from 'react';
import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import VirtualList, {
  FIXED_SCROLL_OFFSET,
} from '../../../components/layout/VirtualList';
import { useAppStore } from '../../../context/StoreContext';
import type { NoteFilter } from '../../../domain/notes/noteList';
import type { Note } from '../../../domain/notes/schemas';
import { CARD_GAP, PAGE_GUTTER, spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { formatCount } from '../../../utils/text';
import NoteCompactRow from './NoteCompactRow';
import NoteTile from './NoteTile';

/** Each keystroke of a search renders all mounted cards, so only about one row is mounted beyond the viewport. */
const DRAW_DISTANCE = 160;

interface NoteListProps {
  notes: readonly Note[];
  filter: NoteFilter;
  /** The folded search terms to highlight. */
  terms: readonly string[];
}

function NoteList({ notes, filter, terms }: NoteListProps) {
  const layout = useAppStore(state => state.settings.notesLayout);
  const { isSingleColumn, dockClearance } = useLayout();
  const listRef = useRef<FlashListRef<Note>>(null);
  const isGrid = layout === 'grid' && !isSingleColumn;
  const isCompact = layout === 'compact';
  const previewLineCount = isGrid || isSingleColumn ? 4 : 2;
  // A tile's margin is half of the gap between tiles.
  const itemMargin = isCompact ? 0 : CARD_GAP / 2;

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, terms]);

  function renderNote({ item, index }: ListRenderItemInfo<Note>) {
    return isCompact ? (
      <NoteCompactRow
        note={item}
        terms={terms}
        isFirst={index === 0}
        isLast={index === notes.length - 1}
      />
    ) : (
      <NoteTile note={item} terms={terms} previewLineCount={previewLineCount} />
    );
  }

  return (
    <>
      {terms.length > 0 && (
        <ResultCount
          aria-live="polite"
          variant="secondary"
          font="semibold"
          color="onSurfaceVariant"
        >
          {formatCount(notes.length, 'note')}
        </ResultCount>
      )}
      <VirtualList
        // Measured heights are valid for one layout only.
        key={`${layout}-${isGrid}`}
        ref={listRef}
        data={notes}
        renderItem={renderNote}
        keyExtractor={note => note.id}
        drawDistance={DRAW_DISTANCE}
        masonry={isGrid}
        numColumns={isGrid ? 2 : 1}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingTop: CARD_GAP / 2 - itemMargin,
          paddingHorizontal: PAGE_GUTTER - itemMargin,
          paddingBottom: dockClearance,
        }}
      />
    </>
  );
}

export default memo(NoteList);

const ResultCount = styled(AppText)`
  padding: ${spacing.sm}px ${PAGE_GUTTER + spacing.xs}px ${spacing.xs}px;
`;
