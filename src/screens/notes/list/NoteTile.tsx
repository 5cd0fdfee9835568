import { memo } from 'react';
import styled from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/display/AppText';
import ColorDot from '../../../components/display/ColorDot';
import { glassSurface } from '../../../components/layout/Card';
import type { Note } from '../../../domain/notes/schemas';
import { CARD_GAP, spacing } from '../../../theme/tokens';
import HighlightedText from './HighlightedText';
import NoteBadges from './NoteBadges';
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
      <Footer>
        {category && (
          <Category>
            <ColorDot color={category.color} />
            <CategoryName
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={2}
            >
              {category.name}
            </CategoryName>
          </Category>
        )}
        <AppText variant="caption" color="onSurfaceVariant">
          {dateText}
        </AppText>
      </Footer>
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

const Footer = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
  row-gap: ${spacing.xs}px;
  padding-top: ${spacing.xxs}px;
`;

const Category = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm - spacing.xxs}px;
  max-width: 100%;
`;

const CategoryName = styled(AppText)`
  flex-shrink: 1;
`;
