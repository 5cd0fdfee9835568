import CategoryChipField from '../../../components/fields/CategoryChipField';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import CategoryChip from '../categories/CategoryChip';
import ExpenseCategorySheet from '../categories/ExpenseCategorySheet';
import { useStyledCategories } from '../categories/useStyledCategories';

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
  return (
    <CategoryChipField
      selectedIndex={categories.findIndex(({ id }) => id === categoryId)}
      onCreate={() => openSheet(<ExpenseCategorySheet onSaved={onChange} />)}
    >
      {categories.map(category => (
        <CategoryChip
          key={category.id}
          category={category}
          isSelected={category.id === categoryId}
          onPress={() => onChange(category.id)}
        />
      ))}
    </CategoryChipField>
  );
}
