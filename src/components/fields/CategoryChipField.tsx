import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import Chip from '../controls/Chip';
import ChipField from './ChipField';

/** Further categories are behind a chip, so that the fields below stay within reach. */
const COLLAPSED_CATEGORY_COUNT = 9;

interface CategoryChipFieldProps {
  /** One chip for each category, with keys. */
  children: ReactElement[];
  /** The index of the selected chip, which is always shown, or -1. */
  selectedIndex: number;
  onCreate: () => void;
}

export default function CategoryChipField({
  children,
  selectedIndex,
  onCreate,
}: CategoryChipFieldProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownChips = children.filter(
    (_chip, index) =>
      isExpanded || index < COLLAPSED_CATEGORY_COUNT || index === selectedIndex,
  );
  const hiddenCount = children.length - shownChips.length;
  return (
    <ChipField label="Category">
      {shownChips}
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
        onPress={onCreate}
      />
    </ChipField>
  );
}
