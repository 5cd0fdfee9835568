import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import { useStoreApi } from '../../../context/StoreContext';
import type { ExpenseCategory } from '../../../domain/expenses/schemas';
import { formatCount } from '../../../utils/text';
import MoveExpensesSheet from './MoveExpensesSheet';

/** Returns a function that confirms deleting a category, or asks where to move its expenses. */
export function useDeleteCategory() {
  const store = useStoreApi();
  const { openSheet, showDialog, dismissUndoToast } = useOverlays();
  const closeSheet = useCloseSheet();

  return async function deleteCategory({ id, name }: ExpenseCategory) {
    // Undo could return an expense to the category after its expenses are counted.
    dismissUndoToast();
    const state = store.getState();
    const countRecords = (records: readonly { categoryId: string | null }[]) =>
      records.filter(({ categoryId }) => categoryId === id).length;
    const expenseCount = countRecords(state.expenses);
    const ruleCount = countRecords(state.recurringExpenses);
    const contents = [
      expenseCount > 0 && formatCount(expenseCount, 'expense'),
      ruleCount > 0 && formatCount(ruleCount, 'repeating expense'),
    ].filter(Boolean);
    const goalNotice =
      countRecords(state.goals) > 0 ? ' Its goals will be removed.' : '';

    function removeCategory(targetId: string) {
      closeSheet();
      state.removeExpenseCategory(id, targetId);
    }

    if (contents.length > 0) {
      openSheet(
        <MoveExpensesSheet
          categoryId={id}
          message={`“${name}” has ${contents.join(' and ')}.${goalNotice}`}
          onConfirm={removeCategory}
        />,
      );
      return;
    }
    const isConfirmed = await showDialog({
      title: `Delete “${name}”?`,
      message: `It has no expenses.${goalNotice}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const target = state.expenseCategories.find(other => other.id !== id);
    if (isConfirmed && target) {
      removeCategory(target.id);
    }
  };
}
