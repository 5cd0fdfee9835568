import { useMemo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import ColorDot from '../../../components/display/ColorDot';
import { useServices } from '../../../context/ServicesContext';
import {
  UNTITLED,
  type DisplayTitle,
} from '../../../domain/notes/displayTitle';
import type { Note } from '../../../domain/notes/schemas';
import { spacing } from '../../../theme/tokens';
import { findRecord } from '../../../utils/records';
import { useFocusedStore } from '../useFocusedStore';
import { useNoteCategoryColor } from '../useNoteCategoryColor';
import { createTimeFormat, formatEditTime } from './formatEditTime';
import { TEXT_GUTTER } from './markdown/metrics';

const MAX_TITLE_SCALE = 1.3;
const MAX_DETAIL_SCALE = 1.5;
/** The width of "Edited yesterday, 10:00 AM" at a font scale of 1. */
const EDIT_TIME_WIDTH = 172;

interface NoteHeadingProps {
  note: Note;
  title: DisplayTitle;
  /** True if the body starts with the heading that stands in for the title. */
  isTitleHidden: boolean;
}

export default function NoteHeading({
  note,
  title,
  isTitleHidden,
}: NoteHeadingProps) {
  const { locale } = useServices();
  const { fontScale } = useTheme();
  const getCategoryColor = useNoteCategoryColor();
  const today = useFocusedStore(state => state.today);
  const category = useFocusedStore(state =>
    findRecord(state.noteCategories, note.categoryId),
  );
  const timeFormat = useMemo(() => createTimeFormat(locale), [locale]);

  return (
    <Container>
      {!isTitleHidden && (
        <AppText
          role="heading"
          variant="pageTitle"
          color={title.isInBody ? 'onSurfaceVariant' : 'onSurface'}
          maxScale={MAX_TITLE_SCALE}
          selectable
        >
          {title.isInBody ? UNTITLED : title.text}
        </AppText>
      )}
      <Details>
        {category && (
          <Category>
            <ColorDot color={getCategoryColor(category.colour)} />
            <CategoryName
              variant="secondary"
              font="medium"
              maxScale={MAX_DETAIL_SCALE}
            >
              {category.name}
            </CategoryName>
          </Category>
        )}
        <EditTime
          variant="secondary"
          color="onSurfaceVariant"
          maxScale={MAX_DETAIL_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
          $width={EDIT_TIME_WIDTH * Math.min(fontScale, MAX_DETAIL_SCALE)}
        >
          {formatEditTime(note.updatedAt, today, timeFormat)}
        </EditTime>
      </Details>
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.md}px;
  padding: 0 ${TEXT_GUTTER}px;
`;

const Details = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${spacing.md}px;
  row-gap: ${spacing.xs}px;
`;

const Category = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  max-width: 100%;
`;

const CategoryName = styled(AppText)`
  flex-shrink: 1;
`;

// A checkbox changes this text. With a fixed basis it cannot wrap differently and move the note.
const EditTime = styled(AppText)<{ $width: number }>`
  flex-grow: 1;
  flex-basis: ${({ $width }) => $width}px;
`;
