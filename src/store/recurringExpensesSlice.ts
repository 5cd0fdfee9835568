import {
  addDueOccurrences,
  applyRuleChanges,
  type RuleChanges,
} from '../domain/expenses/recurrence';
import type { RecurringExpense } from '../domain/expenses/schemas';
import { removeRecord, upsertRecord } from '../utils/records';
import type { AppStore } from './types';

export interface RecurringExpensesSlice {
  saveRecurringExpense: (rule: RecurringExpense) => void;
  updateRecurringExpense: (ruleId: string, changes: RuleChanges) => void;
  /** Stops the rule. The expenses that it created stay. */
  removeRecurringExpense: (ruleId: string) => void;
}

export function createRecurringExpensesSlice({
  setState,
  subscribe,
}: AppStore): RecurringExpensesSlice {
  // A launch and a restore replace the rules; midnight and a return to the foreground change `today`.
  subscribe((state, previousState) => {
    const mayHaveDueOccurrences =
      state.recurringExpenses !== previousState.recurringExpenses ||
      state.today !== previousState.today;
    if (mayHaveDueOccurrences && state.storageStatus === 'ready') {
      setState(current => addDueOccurrences(current, current.today));
    }
  });

  return {
    saveRecurringExpense: rule =>
      setState(({ recurringExpenses }) => ({
        recurringExpenses: upsertRecord(recurringExpenses, rule),
      })),
    updateRecurringExpense: (ruleId, changes) =>
      setState(({ recurringExpenses }) => ({
        recurringExpenses: recurringExpenses.map(rule =>
          rule.id === ruleId ? applyRuleChanges(rule, changes) : rule,
        ),
      })),
    removeRecurringExpense: ruleId =>
      setState(({ recurringExpenses }) => ({
        recurringExpenses: removeRecord(recurringExpenses, ruleId),
      })),
  };
}
