import { getCurrentTimestamp } from '../../utils/dates';
import { createId } from '../../utils/id';
import { findRecord, removeRecord, upsertRecord } from '../../utils/records';
import type { AppData } from '../appData';
import { findCategoryByName } from '../categoryNames';
import { listProjectCategories, UNCATEGORISED_NAME } from './categories';
import { isItemPaid } from './payments';
import type { BudgetCategory, BudgetItem } from './schemas';

type BudgetData = Pick<
  AppData,
  'projects' | 'budgetCategories' | 'budgetItems'
>;

/** An item whose category may not exist yet. */
export interface ItemDraft extends Omit<
  BudgetItem,
  'categoryId' | 'updatedAt'
> {
  categoryId: string | null;
}

/** Returns the id of the category `name` in `projectId`, and `categories` with that category. */
function ensureNamedCategory(
  categories: readonly BudgetCategory[],
  projectId: string,
  name: string,
) {
  const existingCategory = findCategoryByName(
    listProjectCategories(categories, projectId),
    name,
  );
  const category = existingCategory ?? { id: createId(), projectId, name };
  return {
    categoryId: category.id,
    budgetCategories: existingCategory ? categories : [...categories, category],
  };
}

/**
 * Inserts or replaces the item. If its category does not exist, the item goes to the category
 * `fallbackCategoryName`, created on demand. If its project does not exist, nothing changes.
 */
export function upsertItem(
  data: BudgetData,
  draft: ItemDraft,
  fallbackCategoryName = UNCATEGORISED_NAME,
): Partial<BudgetData> {
  if (!findRecord(data.projects, draft.projectId)) {
    return {};
  }
  const category = findRecord(data.budgetCategories, draft.categoryId);
  const { categoryId, budgetCategories } = category
    ? { categoryId: category.id, budgetCategories: data.budgetCategories }
    : ensureNamedCategory(
        data.budgetCategories,
        draft.projectId,
        fallbackCategoryName,
      );
  const item = {
    ...draft,
    categoryId,
    paid: isItemPaid(draft),
    updatedAt: getCurrentTimestamp(),
  };
  return {
    budgetCategories,
    budgetItems: upsertRecord(data.budgetItems, item),
  };
}

/** Removes `category` and moves its items to "Uncategorised". */
export function deleteCategory(
  data: BudgetData,
  { id, projectId }: BudgetCategory,
): Partial<BudgetData> {
  const otherCategories = removeRecord(data.budgetCategories, id);
  if (!data.budgetItems.some(item => item.categoryId === id)) {
    return { budgetCategories: otherCategories };
  }
  const { categoryId, budgetCategories } = ensureNamedCategory(
    otherCategories,
    projectId,
    UNCATEGORISED_NAME,
  );
  return {
    budgetCategories,
    budgetItems: data.budgetItems.map(item =>
      item.categoryId === id ? { ...item, categoryId } : item,
    ),
  };
}

/** Removes the project with its categories and items. */
export function deleteProject(data: BudgetData, projectId: string): BudgetData {
  const isInOtherProject = (record: { projectId: string }) =>
    record.projectId !== projectId;
  return {
    projects: removeRecord(data.projects, projectId),
    budgetCategories: data.budgetCategories.filter(isInOtherProject),
    budgetItems: data.budgetItems.filter(isInOtherProject),
  };
}
