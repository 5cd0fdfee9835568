import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import Callout from '../../../components/display/Callout';
import CategoryNameSheet from '../../../components/overlays/CategoryNameSheet';
import { useAppStore } from '../../../context/StoreContext';
import { getCategoryNameError } from '../../../domain/categoryNames';
import type { ExpenseCategory } from '../../../domain/expenses/schemas';
import { createId } from '../../../utils/id';
import CategoryIconPicker from './CategoryIconPicker';
import { DEFAULT_ICON_NAME } from './categoryIcons';
import { useDeleteCategory } from './useDeleteCategory';

interface ExpenseCategorySheetProps {
  /** Undefined when creating. */
  category?: ExpenseCategory;
  onSaved?: (categoryId: string) => void;
}

export default function ExpenseCategorySheet({
  category,
  onSaved,
}: ExpenseCategorySheetProps) {
  const categories = useAppStore(state => state.expenseCategories);
  const saveExpenseCategory = useAppStore(state => state.saveExpenseCategory);
  const deleteCategory = useDeleteCategory();
  const initialIconName = category?.icon ?? DEFAULT_ICON_NAME;
  const [id] = useState(() => category?.id ?? createId());
  const [iconName, setIconName] = useState(initialIconName);
  const [isOnlyCategory] = useState(categories.length === 1);

  function saveCategory(name: string) {
    saveExpenseCategory({ id, name, icon: iconName });
    onSaved?.(id);
  }

  return (
    <CategoryNameSheet
      initialName={category?.name}
      getError={name => getCategoryNameError(name, categories, id)}
      hasOtherChanges={iconName !== initialIconName}
      onSave={saveCategory}
      onDelete={
        category && !isOnlyCategory
          ? () => void deleteCategory(category)
          : undefined
      }
    >
      <CategoryIconPicker iconName={iconName} onChange={setIconName} />
      {category && isOnlyCategory && (
        <Callout icon={Info}>
          Your last category can't be deleted: every expense needs one.
        </Callout>
      )}
    </CategoryNameSheet>
  );
}
