import Plus from 'lucide-react-native/icons/plus';
import styled, { useTheme } from 'styled-components/native';
import Button from '../../../components/controls/Button';
import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import { spacing } from '../../../theme/tokens';
import { findRecord } from '../../../utils/records';
import { useNoteCategories } from '../useNoteCategories';
import { useNoteCategoryColor } from '../useNoteCategoryColor';
import CategoryOption from './CategoryOption';
import NoteCategorySheet from './NoteCategorySheet';

interface CategoryPickerSheetProps {
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
}

export default function CategoryPickerSheet({
  selectedId,
  onSelect,
}: CategoryPickerSheetProps) {
  const { colors } = useTheme();
  const categories = useNoteCategories();
  const getColor = useNoteCategoryColor();
  const { openSheet } = useOverlays();
  const closeSheet = useCloseSheet();

  function selectCategory(categoryId: string | null) {
    closeSheet();
    onSelect(categoryId);
  }

  return (
    <Sheet
      title="Category"
      footer={
        <Button
          label="New category"
          variant="tonal"
          icon={Plus}
          onPress={() =>
            openSheet(<NoteCategorySheet onSaved={selectCategory} />)
          }
        />
      }
    >
      <Options role="radiogroup" aria-label="Categories">
        <CategoryOption
          name="No category"
          color={colors.outlineVariant}
          isSelected={!findRecord(categories, selectedId)}
          onSelect={() => selectCategory(null)}
        />
        {categories.map(category => (
          <CategoryOption
            key={category.id}
            name={category.name}
            color={getColor(category.colour)}
            isSelected={category.id === selectedId}
            onSelect={() => selectCategory(category.id)}
            onEdit={() => openSheet(<NoteCategorySheet category={category} />)}
          />
        ))}
      </Options>
    </Sheet>
  );
}

const Options = styled.View`
  gap: ${spacing.xxs}px;
`;
