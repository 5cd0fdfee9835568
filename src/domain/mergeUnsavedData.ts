import { findRecord, type Identified } from '../utils/records';
import type { AppData } from './appData';
import { findCategoryByName } from './categoryNames';
import { SEEDED_EXPENSE_CATEGORIES } from './expenses/seededCategories';
import { repairReferences } from './repairReferences';
import { DEFAULT_SETTINGS, type Settings } from './settings/schemas';

interface Category extends Identified {
  name: string;
}

/** Appends the records of `unsaved` whose ids are not in `stored`. */
function appendRecords<T extends Identified>(
  stored: readonly T[],
  unsaved: readonly T[],
): readonly T[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  return stored.concat(unsaved.filter(({ id }) => !storedIds.has(id)));
}

/** Merges categories by id, then by name. `remap` points an unsaved record at its merged category. */
function mergeCategories<T extends Category>(
  stored: readonly T[],
  unsaved: readonly T[],
) {
  const findStored = ({ id, name }: T) =>
    findRecord(stored, id) ?? findCategoryByName(stored, name);
  return {
    categories: stored.concat(unsaved.filter(value => !findStored(value))),
    remap: <Child extends { categoryId: string | null }>(child: Child) => {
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
  const { categories: expenseCategories, remap } = mergeCategories(
    stored.expenseCategories,
    getUsedExpenseCategories(unsaved),
  );
  const unsavedGoals = unsaved.goals.map(remap);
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
    notes: appendRecords(stored.notes, unsaved.notes.map(noteMerge.remap)),
    projects: appendRecords(stored.projects, unsaved.projects),
    budgetCategories: appendRecords(
      stored.budgetCategories,
      unsaved.budgetCategories,
    ),
    budgetItems: appendRecords(stored.budgetItems, unsaved.budgetItems),
    expenseCategories,
    expenses: appendRecords(stored.expenses, unsaved.expenses.map(remap)),
    goals: appendRecords(remainingGoals, unsavedGoals),
    recurringExpenses: appendRecords(
      stored.recurringExpenses,
      unsaved.recurringExpenses.map(remap),
    ),
  });
}
