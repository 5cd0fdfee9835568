import type { MinorUnits } from '../../utils/money';
import { groupBy, sumBy } from '../../utils/records';
import { listProjectCategories } from './categories';
import { isItemPaid } from './payments';
import type { BudgetCategory, BudgetItem, Project } from './schemas';

export interface ItemTotals {
  planned: MinorUnits;
  spent: MinorUnits;
  itemCount: number;
  paidCount: number;
}

export interface CategoryOverview extends BudgetCategory, ItemTotals {
  colorIndex: number;
  items: BudgetItem[];
}

export interface ProjectOverview extends Project, ItemTotals {
  /** `totalBudget` minus `spent`; negative when overspent. */
  remaining: MinorUnits;
  items: BudgetItem[];
  /** Largest `spent` first, then largest `planned`, then by name. */
  categories: CategoryOverview[];
}

export function sumItems(items: readonly BudgetItem[]): ItemTotals {
  return {
    planned: sumBy(items, item => item.planned),
    spent: sumBy(items, item => item.actual),
    itemCount: items.length,
    paidCount: items.filter(isItemPaid).length,
  };
}

/** Derives the figures of `project` from the categories and items of all projects. */
export function createProjectOverview(
  project: Project,
  allCategories: readonly BudgetCategory[],
  allItems: readonly BudgetItem[],
): ProjectOverview {
  const items = allItems.filter(item => item.projectId === project.id);
  const itemsByCategory = groupBy(items, item => item.categoryId);
  const categories = listProjectCategories(allCategories, project.id)
    .map((category, colorIndex) => {
      const categoryItems = itemsByCategory.get(category.id) ?? [];
      return {
        ...category,
        ...sumItems(categoryItems),
        colorIndex,
        items: categoryItems,
      };
    })
    .sort(
      (left, right) => right.spent - left.spent || right.planned - left.planned,
    );
  const totals = sumItems(items);
  return {
    ...project,
    ...totals,
    remaining: project.totalBudget - totals.spent,
    items,
    categories,
  };
}
