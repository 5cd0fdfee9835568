import type { Expense } from '../domain/expenses/schemas';
import { upsertRecord } from '../utils/records';
import type { AppStore } from './types';

export interface ExpensesSlice {
  saveExpense: (expense: Expense) => void;
}

export function createExpensesSlice({ setState }: AppStore): ExpensesSlice {
  return {
    saveExpense: expense =>
      setState(({ expenses }) => ({
        expenses: upsertRecord(expenses, expense),
      })),
  };
}
