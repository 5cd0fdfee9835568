import type { BudgetCategory, BudgetItem, Project } from './budget/schemas';
import type {
  Expense,
  ExpenseCategory,
  MonthlyGoal,
  RecurringExpense,
} from './expenses/schemas';
import { SEEDED_EXPENSE_CATEGORIES } from './expenses/seededCategories';
import type { Note, NoteCategory } from './notes/schemas';
import { DEFAULT_SETTINGS, type Settings } from './settings/schemas';

/** Everything that is stored and backed up. Collections are immutable and unordered. */
export interface AppData {
  settings: Settings;
  noteCategories: readonly NoteCategory[];
  notes: readonly Note[];
  projects: readonly Project[];
  budgetCategories: readonly BudgetCategory[];
  budgetItems: readonly BudgetItem[];
  expenseCategories: readonly ExpenseCategory[];
  expenses: readonly Expense[];
  goals: readonly MonthlyGoal[];
  recurringExpenses: readonly RecurringExpense[];
}

/** Returns the data of a first launch. */
export function createInitialData(): AppData {
  return {
    settings: DEFAULT_SETTINGS,
    noteCategories: [],
    notes: [],
    projects: [],
    budgetCategories: [],
    budgetItems: [],
    expenseCategories: SEEDED_EXPENSE_CATEGORIES,
    expenses: [],
    goals: [],
    recurringExpenses: [],
  };
}
