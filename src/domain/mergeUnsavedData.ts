import { appendNewRecords, findRecord } from '../utils/records';
import type { AppData } from './appData';
import { findCategoryByName, type NamedCategory } from './categoryNames';
import { SEEDED_EXPENSE_CATEGORIES } from './expenses/seededCategories';
import { repairReferences } from './repairReferences';
import { DEFAULT_SETTINGS, type Settings } from './settings/schemas';

/** Merges categories by id, then by name. `remapCategoryId` points an unsaved record at its merged category. */
function mergeCategories<T extends NamedCategory>(
  stored: readonly T[],
  unsaved: readonly T[],
) {
  const findStored = ({ id, name }: T) =>
    findRecord(stored, id) ?? findCategoryByName(stored, name);
  return {
    categories: stored.concat(unsaved.filter(value => !findStored(value))),
    remapCategoryId: <Child extends { categoryId: string | null }>(
      child: Child,
    ) => {
      const category = findRecord(unsaved, child.categoryId);
      const storedCategory = category && findStored(category);
      return { ...child, categoryId: storedCategory?.id ?? child.categoryId };
    },
  };
}

/** Omits the seeded categories that are unchanged and unused: the user may have deleted them earlier. */
function getUsedExpenseCategories(data: AppData) {
  const children = [...data.expenses, ...data.goals, ...data.recurringExpenses];
  return data.expenseCategories.filter(
    category =>
      !SEEDED_EXPENSE_CATEGORIES.includes(category) ||
      children.some(({ categoryId }) => categoryId === category.id),
  );
}

function mergeSettings(stored: Settings, unsaved: Settings): Settings {
  const defaults: Record<string, unknown> = DEFAULT_SETTINGS;
  const changes = Object.entries(unsaved).filter(
    ([name, value]) => value !== defaults[name],
  );
  return { ...stored, ...Object.fromEntries(changes) };
}

/** Adds to `stored` what the user created in `unsaved`, which began as the data of a first launch. */
export function mergeUnsavedData(stored: AppData, unsaved: AppData): AppData {
  const noteMerge = mergeCategories(
    stored.noteCategories,
    unsaved.noteCategories,
  );
  const { categories: expenseCategories, remapCategoryId } = mergeCategories(
    stored.expenseCategories,
    getUsedExpenseCategories(unsaved),
  );
  const unsavedGoals = unsaved.goals.map(remapCategoryId);
  const remainingGoals = stored.goals.filter(
    goal =>
      !unsavedGoals.some(
        ({ month, categoryId }) =>
          month === goal.month && categoryId === goal.categoryId,
      ),
  );
  return repairReferences({
    settings: mergeSettings(stored.settings, unsaved.settings),
    noteCategories: noteMerge.categories,
    notes: appendNewRecords(
      stored.notes,
      unsaved.notes.map(noteMerge.remapCategoryId),
    ),
    projects: appendNewRecords(stored.projects, unsaved.projects),
    budgetCategories: appendNewRecords(
      stored.budgetCategories,
      unsaved.budgetCategories,
    ),
    budgetItems: appendNewRecords(stored.budgetItems, unsaved.budgetItems),
    expenseCategories,
    expenses: appendNewRecords(
      stored.expenses,
      unsaved.expenses.map(remapCategoryId),
    ),
    goals: appendNewRecords(remainingGoals, unsavedGoals),
    recurringExpenses: appendNewRecords(
      stored.recurringExpenses,
      unsaved.recurringExpenses.map(remapCategoryId),
    ),
  });
}
