import CategoryNameSheet from '../../../components/overlays/CategoryNameSheet';
import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import { useAppStore } from '../../../context/StoreContext';
import { UNCATEGORISED_NAME } from '../../../domain/budget/categories';
import type { CategoryOverview } from '../../../domain/budget/overview';
import { getCategoryNameError } from '../../../domain/categoryNames';
import { formatCount, isSameName } from '../../../utils/text';

interface EditCategorySheetProps {
  category: CategoryOverview;
  projectCategories: readonly CategoryOverview[];
}

export default function EditCategorySheet({
  category,
  projectCategories,
}: EditCategorySheetProps) {
  const closeSheet = useCloseSheet();
  const { showDialog } = useOverlays();
  const renameCategory = useAppStore(state => state.renameBudgetCategory);
  const removeCategory = useAppStore(state => state.removeBudgetCategory);
  const { id, name, itemCount } = category;
  // The items of "Uncategorised" have no other category to move to.
  const canRemove = itemCount === 0 || !isSameName(name, UNCATEGORISED_NAME);

  async function confirmRemoval() {
    const isConfirmed = await showDialog({
      title: 'Delete this category?',
      message:
        itemCount === 0
          ? `“${name}” will be deleted. It has no items.`
          : `“${name}” will be deleted, and its ${formatCount(itemCount, 'item')} will move to ${UNCATEGORISED_NAME}.`,
      confirmLabel: 'Delete category',
      isDestructive: true,
    });
    if (isConfirmed) {
      closeSheet();
      removeCategory(category);
    }
  }

  return (
    <CategoryNameSheet
      initialName={name}
      getError={newName => getCategoryNameError(newName, projectCategories, id)}
      onSave={newName => renameCategory(id, newName)}
      onDelete={canRemove ? () => void confirmRemoval() : undefined}
    />
  );
}
