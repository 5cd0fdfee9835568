import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Tag from 'lucide-react-native/icons/tag';
import { memo, type Dispatch, type RefObject } from 'react';
import type { TextInputInstance } from 'react-native';
import styled from 'styled-components/native';
import Chip from '../../../components/controls/Chip';
import AppTextInput from '../../../components/fields/AppTextInput';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import type { EditorAction } from '../../../domain/notes/editing/editorState';
import type { NoteCategory } from '../../../domain/notes/schemas';
import { sizes, spacing } from '../../../theme/tokens';
import { typography } from '../../../theme/typography';
import { useLayout } from '../../../theme/useLayout';
import CategoryPickerSheet from '../categories/CategoryPickerSheet';
import { useNoteCategoryColor } from '../useNoteCategoryColor';

interface NoteDetailsProps {
  title: string;
  category: NoteCategory | undefined;
  bodyRef: RefObject<TextInputInstance | null>;
  dispatch: Dispatch<EditorAction>;
  onSelectCategory: (categoryId: string | null) => void;
}

/** The title field and the category picker. */
function NoteDetails({
  title,
  category,
  bodyRef,
  dispatch,
  onSelectCategory,
}: NoteDetailsProps) {
  const { openSheet } = useOverlays();
  const { isSingleColumn } = useLayout();
  const getColor = useNoteCategoryColor();
  const variant = isSingleColumn ? 'section' : 'pageTitle';

  function openCategoryPicker() {
    openSheet(
      <CategoryPickerSheet
        selectedId={category?.id ?? null}
        onSelect={onSelectCategory}
      />,
    );
  }

  return (
    <Container>
      <TitleInput
        label="Title"
        placeholder="Title"
        variant={variant}
        value={title}
        onChangeText={text =>
          dispatch({ type: 'changeTitle', text, timeMs: Date.now() })
        }
        multiline
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
        $lineHeight={typography[variant].lineHeight}
      />
      <ChipRow>
        <Chip
          label={category?.name ?? 'No category'}
          accessibilityLabel={`Category: ${category?.name ?? 'none'}`}
          icon={category ? undefined : Tag}
          accentColor={category && getColor(category.colour)}
          trailingIcon={ChevronDown}
          onPress={openCategoryPicker}
        />
      </ChipRow>
    </Container>
  );
}

export default memo(NoteDetails);

const Container = styled.View`
  padding: 0 ${spacing.xl}px;
`;

// Grows to two lines, then scrolls.
const TitleInput = styled(AppTextInput)<{ $lineHeight: number }>`
  min-height: ${sizes.touchTarget}px;
  max-height: ${({ theme, $lineHeight }) =>
    2 * $lineHeight * theme.fontScale + spacing.sm}px;
  padding-top: ${spacing.sm}px;
`;

const ChipRow = styled.View`
  flex-direction: row;
`;
