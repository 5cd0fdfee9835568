import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useStoreApi } from '../../../context/StoreContext';
import { findRecord } from '../../../utils/records';
import { formatCount } from '../../../utils/text';

function formatDeletedMessage(count: number): string {
  return `${count === 1 ? 'Expense' : formatCount(count, 'expense')} deleted`;
}

/** Returns a function that deletes an expense and offers Undo. */
export function useDeleteExpense(): (expenseId: string) => void {
  const store = useStoreApi();
  const { showUndoToast } = useOverlays();

  return expenseId => {
    const state = store.getState();
    const expense = findRecord(state.expenses, expenseId);
    const category = findRecord(state.expenseCategories, expense?.categoryId);
    if (!expense || !category) {
      return;
    }
    state.removeExpense(expenseId);
    showUndoToast({
      groupKey: 'expenses',
      formatMessage: formatDeletedMessage,
      undo: () => state.restoreExpense(expense, category),
    });
  };
}
