import { sumBy } from '../utils/records';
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

export interface RecordTypes {
  noteCategories: NoteCategory;
  notes: Note;
  projects: Project;
  budgetCategories: BudgetCategory;
  budgetItems: BudgetItem;
  expenseCategories: ExpenseCategory;
  expenses: Expense;
  goals: MonthlyGoal;
  recurringExpenses: RecurringExpense;
}

export type CollectionName = keyof RecordTypes;
export type Collections = {
  [Name in CollectionName]: readonly RecordTypes[Name][];
};
export type MutableCollections = {
  [Name in CollectionName]: RecordTypes[Name][];
};

/** Everything that is stored and backed up. Collections are immutable and unordered. */
export interface AppData extends Collections {
  settings: Settings;
}

/**
 * The write order. Parents precede their children, and `recurringExpenses` follows `expenses`
 * because `generatedThrough` asserts that the occurrences exist.
 */
export const COLLECTION_NAMES: readonly CollectionName[] = [
  'noteCategories',
  'notes',
  'projects',
  'budgetCategories',
  'budgetItems',
  'expenseCategories',
  'expenses',
  'goals',
  'recurringExpenses',
];

export function createEmptyCollections(): MutableCollections {
  return {
    noteCategories: [],
    notes: [],
    projects: [],
    budgetCategories: [],
    budgetItems: [],
    expenseCategories: [],
    expenses: [],
    goals: [],
    recurringExpenses: [],
  };
}

export function countRecords(collections: Collections): number {
  return sumBy(COLLECTION_NAMES, name => collections[name].length);
}

/** Returns whether there is no record besides the expense categories, which are seeded. */
export function isFreshInstall(collections: Collections): boolean {
  return countRecords(collections) === collections.expenseCategories.length;
}

/** Returns the data of a first launch. */
export function createInitialData(): AppData {
  return {
    ...createEmptyCollections(),
    settings: DEFAULT_SETTINGS,
    expenseCategories: SEEDED_EXPENSE_CATEGORIES,
  };
}
