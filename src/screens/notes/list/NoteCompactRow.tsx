import { memo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/display/AppText';
import ColorDot from '../../../components/display/ColorDot';
import GroupedRow from '../../../components/layout/GroupedRow';
import type { Note } from '../../../domain/notes/schemas';
import { sizes, spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import HighlightedText from './HighlightedText';
import StarMark from './StarMark';
import { useNoteItem } from './useNoteItem';

interface NoteCompactRowProps {
  note: Note;
  terms: readonly string[];
  isFirst: boolean;
  isLast: boolean;
}

function NoteCompactRow({ note, terms, isFirst, isLast }: NoteCompactRowProps) {
  const { colors } = useTheme();
  const { isSingleColumn } = useLayout();
  const { summary, passage, category, dateText, touchableProps } = useNoteItem(
    note,
    terms,
  );
  const subtitle = passage ?? category?.name;
  const date = (
    <AppText variant="caption" font="regular" color="onSurfaceVariant">
      {dateText}
    </AppText>
  );
  return (
    <GroupedRow $isFirst={isFirst} $isLast={isLast}>
      <Target {...touchableProps}>
        <ColorDot color={category?.color ?? colors.outlineVariant} />
        <Texts>
          <HighlightedText terms={terms} font="medium" numberOfLines={2}>
            {summary.title}
          </HighlightedText>
          {subtitle !== undefined && (
            <HighlightedText
              terms={passage === undefined ? [] : terms}
              variant="caption"
              font="regular"
              color="onSurfaceVariant"
              numberOfLines={2}
            >
              {subtitle}
            </HighlightedText>
          )}
          {isSingleColumn && date}
        </Texts>
        {note.starred && <StarMark />}
        {!isSingleColumn && date}
      </Target>
    </GroupedRow>
  );
}

export default memo(NoteCompactRow);

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${sizes.row}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

const Texts = styled.View`
  flex: 1;
  gap: ${spacing.xxs}px;
`;
