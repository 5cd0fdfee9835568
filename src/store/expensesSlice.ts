import { findCategoryByName } from '../domain/categoryNames';
import { removeCategory } from '../domain/expenses/categories';
import { applyGoalChange, type GoalChange } from '../domain/expenses/goals';
import type { Expense, ExpenseCategory } from '../domain/expenses/schemas';
import { getMonthKey, type MonthKey } from '../utils/dates';
import { findRecord, removeRecord, upsertRecord } from '../utils/records';
import type { AppStore, StoreState } from './types';

export interface ExpensesSlice {
  /** The month that the user navigated to, or null to follow the current month. Not stored. */
  selectedMonth: MonthKey | null;
  showMonth: (month: MonthKey) => void;
  /** Inserts or replaces `expense`, and shows its month. */
  saveExpense: (expense: Expense) => void;
  removeExpense: (expenseId: string) => void;
  /** Undoes `removeExpense`. If `category` was deleted meanwhile, it returns too. */
  restoreExpense: (expense: Expense, category: ExpenseCategory) => void;
  saveExpenseCategory: (category: ExpenseCategory) => void;
  /** Removes the category and its goals, and moves its expenses and rules to `targetId`. */
  removeExpenseCategory: (categoryId: string, targetId: string) => void;
  saveGoals: (changes: readonly GoalChange[]) => void;
}

export function selectShownMonth(state: StoreState): MonthKey {
  return state.selectedMonth ?? getMonthKey(state.today);
}

export function createExpensesSlice({
  getState,
  setState,
}: AppStore): ExpensesSlice {
  function toSelectedMonth(month: MonthKey): MonthKey | null {
    return month === getMonthKey(getState().today) ? null : month;
  }

  return {
    selectedMonth: null,
    showMonth: month => setState({ selectedMonth: toSelectedMonth(month) }),
    saveExpense: expense =>
      setState(({ expenses }) => ({
        expenses: upsertRecord(expenses, expense),
        selectedMonth: toSelectedMonth(getMonthKey(expense.date)),
      })),
    removeExpense: expenseId =>
      setState(({ expenses }) => ({
        expenses: removeRecord(expenses, expenseId),
      })),
    restoreExpense: (expense, category) =>
      setState(({ expenses, expenseCategories }) => {
        const existingCategory =
          findRecord(expenseCategories, category.id) ??
          findCategoryByName(expenseCategories, category.name);
        const categoryId = (existingCategory ?? category).id;
        return {
          expenses: upsertRecord(expenses, { ...expense, categoryId }),
          expenseCategories: existingCategory
            ? expenseCategories
            : [...expenseCategories, category],
        };
      }),
    saveExpenseCategory: category =>
      setState(({ expenseCategories }) => ({
        expenseCategories: upsertRecord(expenseCategories, category),
      })),
    removeExpenseCategory: (categoryId, targetId) =>
      setState(state => removeCategory(state, categoryId, targetId)),
    saveGoals: changes =>
      setState(({ goals }) => ({
        goals: changes.reduce(applyGoalChange, goals),
      })),
  };
}
