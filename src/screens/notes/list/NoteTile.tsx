import { memo } from 'react';
import styled from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import { glassSurface } from '../../../components/layout/Card';
import type { Note } from '../../../domain/notes/schemas';
import { CARD_GAP, spacing } from '../../../theme/tokens';
import HighlightedText from './HighlightedText';
import NoteBadges from './NoteBadges';
import NoteTileFooter from './NoteTileFooter';
import StarMark from './StarMark';
import { useNoteItem } from './useNoteItem';

interface NoteTileProps {
  note: Note;
  terms: readonly string[];
  previewLineCount: number;
}

/** The card of a note in the grid and list layouts. */
function NoteTile({ note, terms, previewLineCount }: NoteTileProps) {
  const { summary, passage, category, dateText, touchableProps } = useNoteItem(
    note,
    terms,
  );
  const preview = passage ?? summary.preview;
  return (
    <Surface {...touchableProps}>
      <TitleRow>
        <TitleArea>
          <HighlightedText terms={terms} variant="itemTitle" numberOfLines={2}>
            {summary.title}
          </HighlightedText>
        </TitleArea>
        {note.starred && (
          <StarArea>
            <StarMark />
          </StarArea>
        )}
      </TitleRow>
      {preview !== '' && (
        <HighlightedText
          terms={terms}
          variant="control"
          font="regular"
          color="onSurfaceVariant"
          numberOfLines={previewLineCount}
        >
          {preview}
        </HighlightedText>
      )}
      <NoteBadges summary={summary} />
      <NoteTileFooter
        categoryName={category?.name}
        categoryColor={category?.color}
        dateText={dateText}
      />
    </Surface>
  );
}

export default memo(NoteTile);

const Surface = styled(Touchable)`
  ${glassSurface}
  gap: ${spacing.sm}px;
  margin: ${CARD_GAP / 2}px;
  padding: ${spacing.lg}px;
`;

const TitleRow = styled.View`
  flex-direction: row;
  gap: ${spacing.xs}px;
`;

const TitleArea = styled.View`
  flex: 1;
`;

const StarArea = styled.View`
  padding-top: ${({ theme }) => spacing.xs * theme.fontScale - 1}px;
`;
