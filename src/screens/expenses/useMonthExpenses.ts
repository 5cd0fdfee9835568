import { useMemo } from 'react';
import { useAppStore } from '../../context/StoreContext';
import { listMonthExpenses } from '../../domain/expenses/totals';
import { selectShownMonth } from '../../store/expensesSlice';

/** Returns the shown month and its expenses. */
export function useMonthExpenses() {
  const month = useAppStore(selectShownMonth);
  const expenses = useAppStore(state => state.expenses);
  const monthExpenses = useMemo(
    () => listMonthExpenses(expenses, month),
    [expenses, month],
  );
  return { month, monthExpenses };
}
