import { findRecord, removeRecord } from '../../utils/records';
import { compareNames, compareStrings } from '../../utils/text';
import type { AppData } from '../appData';
import type { Expense, ExpenseCategory } from './schemas';
import { SEEDED_EXPENSE_CATEGORIES } from './seededCategories';

type ExpenseData = Pick<
  AppData,
  'expenseCategories' | 'expenses' | 'goals' | 'recurringExpenses'
>;

function getSeedIndex({ id }: ExpenseCategory): number {
  const index = SEEDED_EXPENSE_CATEGORIES.findIndex(seed => seed.id === id);
  return index === -1 ? SEEDED_EXPENSE_CATEGORIES.length : index;
}

/** Returns the seeded categories in their fixed order, then the others by name. */
export function sortExpenseCategories(
  categories: readonly ExpenseCategory[],
): ExpenseCategory[] {
  return [...categories].sort(
    (left, right) =>
      getSeedIndex(left) - getSeedIndex(right) ||
      compareNames(left.name, right.name) ||
      compareStrings(left.id, right.id),
  );
}

/** Returns the category of the most recently entered expense, whatever its date, or else the first. */
export function getDefaultCategoryId({
  expenses,
  expenseCategories,
}: ExpenseData): string {
  let latest: Expense | undefined;
  for (const expense of expenses) {
    if (!latest || expense.createdAt >= latest.createdAt) {
      latest = expense;
    }
  }
  const categoryId =
    latest?.categoryId ?? sortExpenseCategories(expenseCategories)[0]?.id;
  if (categoryId === undefined) {
    throw new RangeError('expenseCategories is empty');
  }
  return categoryId;
}

/** Removes the category and its goals, and moves its expenses and rules to `targetId`. */
export function removeCategory(
  data: ExpenseData,
  categoryId: string,
  targetId: string,
): ExpenseData {
  const expenseCategories = removeRecord(data.expenseCategories, categoryId);
  if (!findRecord(expenseCategories, targetId)) {
    throw new RangeError(`targetId ${targetId} is not a remaining category`);
  }

  function moveRecord<T extends { categoryId: string }>(record: T): T {
    return record.categoryId === categoryId
      ? { ...record, categoryId: targetId }
      : record;
  }

  return {
    expenseCategories,
    expenses: data.expenses.map(moveRecord),
    goals: data.goals.filter(goal => goal.categoryId !== categoryId),
    recurringExpenses: data.recurringExpenses.map(moveRecord),
  };
}
