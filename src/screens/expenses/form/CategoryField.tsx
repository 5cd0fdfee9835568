import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import Chip from '../../../components/controls/Chip';
import ChipField from '../../../components/fields/ChipField';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import CategoryChip from '../categories/CategoryChip';
import ExpenseCategorySheet from '../categories/ExpenseCategorySheet';
import { useStyledCategories } from '../categories/useStyledCategories';

/** Further categories are behind a chip, so that the date and the note stay within reach. */
const COLLAPSED_CATEGORY_COUNT = 9;

interface CategoryFieldProps {
  categoryId: string;
  onChange: (categoryId: string) => void;
}

export default function CategoryField({
  categoryId,
  onChange,
}: CategoryFieldProps) {
  const { openSheet } = useOverlays();
  const categories = useStyledCategories();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownCategories = categories.filter(
    ({ id }, index) =>
      isExpanded || index < COLLAPSED_CATEGORY_COUNT || id === categoryId,
  );
  const hiddenCount = categories.length - shownCategories.length;
  return (
    <ChipField label="Category">
      {shownCategories.map(category => (
        <CategoryChip
          key={category.id}
          category={category}
          isSelected={category.id === categoryId}
          onPress={() => onChange(category.id)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={`${hiddenCount} more`}
          trailingIcon={ChevronDown}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Chip
        label="New"
        accessibilityLabel="New category"
        icon={Plus}
        onPress={() => openSheet(<ExpenseCategorySheet onSaved={onChange} />)}
      />
    </ChipField>
  );
}
