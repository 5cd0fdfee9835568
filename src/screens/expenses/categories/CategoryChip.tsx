import Chip from '../../../components/controls/Chip';
import type { StyledCategory } from './useStyledCategories';

interface CategoryChipProps {
  category: StyledCategory;
  isSelected?: boolean;
  onPress: () => void;
}

export default function CategoryChip({
  category,
  ...chipProps
}: CategoryChipProps) {
  return (
    <Chip
      {...chipProps}
      label={category.name}
      icon={category.icon}
      accentColor={category.color}
    />
  );
}
