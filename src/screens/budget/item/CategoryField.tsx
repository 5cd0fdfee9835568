import { useTheme } from 'styled-components/native';
import Chip from '../../../components/controls/Chip';
import CategoryChipField from '../../../components/fields/CategoryChipField';
import CategoryNameSheet from '../../../components/overlays/CategoryNameSheet';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useAppStore } from '../../../context/StoreContext';
import {
  listProjectCategories,
  suggestCategoryNames,
} from '../../../domain/budget/categories';
import type { CategoryChoice } from '../../../domain/budget/itemForm';
import { getCategoryNameError } from '../../../domain/categoryNames';
import { getSeriesColor } from '../../../theme/theme';
import { findRecord } from '../../../utils/records';

interface CategoryFieldProps {
  projectId: string;
  value: CategoryChoice | null;
  onChange: (choice: CategoryChoice | null) => void;
}

/** The project's categories, suggestions for its type, and "New". The selected chip toggles off. */
export default function CategoryField({
  projectId,
  value,
  onChange,
}: CategoryFieldProps) {
  const theme = useTheme();
  const { openSheet } = useOverlays();
  const projectType = useAppStore(
    state => findRecord(state.projects, projectId)?.type ?? 'custom',
  );
  const allCategories = useAppStore(state => state.budgetCategories);
  const categories = listProjectCategories(allCategories, projectId);
  const newNames = new Set(suggestCategoryNames(projectType, categories));
  if (value?.id === null) {
    newNames.add(value.name);
  }
  const choices: CategoryChoice[] = [
    ...categories,
    ...Array.from(newNames, name => ({ id: null, name })),
  ];

  function openNameSheet() {
    openSheet(
      <CategoryNameSheet
        getError={name => getCategoryNameError(name, categories)}
        onSave={name => onChange({ id: null, name })}
      />,
    );
  }

  const selectedIndex = choices.findIndex(
    choice => choice.id === value?.id && choice.name === value.name,
  );
  return (
    <CategoryChipField selectedIndex={selectedIndex} onCreate={openNameSheet}>
      {choices.map((choice, index) => (
        <Chip
          key={choice.id ?? choice.name}
          label={choice.name}
          accentColor={
            choice.id === null ? undefined : getSeriesColor(theme, index)
          }
          isSelected={index === selectedIndex}
          onPress={() => onChange(index === selectedIndex ? null : choice)}
        />
      ))}
    </CategoryChipField>
  );
}
