import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useStoreApi } from '../../../context/StoreContext';
import {
  addDueOccurrences,
  createRule,
  getSettledDate,
} from '../../../domain/expenses/recurrence';
import type { Expense, Frequency } from '../../../domain/expenses/schemas';
import { sumExpenses } from '../../../domain/expenses/totals';
import { formatShortDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';

/** Returns a function that repeats a saved expense. It asks before adding occurrences in the past. */
export function useStartRepeating() {
  const store = useStoreApi();
  const { showDialog } = useOverlays();
  const { format } = useMoneyFormat();

  return async function startRepeating(expense: Expense, frequency: Frequency) {
    const { expenses, today, saveRecurringExpense } = store.getState();
    const rule = createRule(expense, frequency);
    // Stored before the question, so that the rule survives if the process ends meanwhile.
    saveRecurringExpense({
      ...rule,
      generatedThrough: getSettledDate(rule, today),
    });

    const pastOccurrences = addDueOccurrences(
      { expenses, recurringExpenses: [rule] },
      today,
    ).expenses.slice(expenses.length);
    const firstDate = pastOccurrences[0]?.date;
    if (firstDate === undefined) {
      return;
    }
    const count = formatCount(pastOccurrences.length, 'more expense');
    const total = format(sumExpenses(pastOccurrences));
    const isConfirmed = await showDialog({
      title: 'Add the past repeats too?',
      message: `That is ${count} from ${formatShortDate(firstDate, today)} until today, ${total} in all. Future ones are added either way.`,
      confirmLabel: 'Add',
      cancelLabel: 'Skip',
    });
    if (isConfirmed) {
      saveRecurringExpense(rule);
    }
  };
}
