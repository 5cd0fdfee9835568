import {
  deleteCategory,
  deleteProject,
  upsertItem,
  type ItemDraft,
} from '../domain/budget/edits';
import { revertPayments } from '../domain/budget/payments';
import type {
  BudgetCategory,
  BudgetItem,
  Project,
} from '../domain/budget/schemas';
import { findRecord, removeRecord, upsertRecord } from '../utils/records';
import type { AppStore } from './types';

export interface BudgetSlice {
  /** Inserts or replaces `project`, and selects it. */
  saveProject: (project: Project) => void;
  removeProject: (projectId: string) => void;
  renameBudgetCategory: (categoryId: string, name: string) => void;
  removeBudgetCategory: (category: BudgetCategory) => void;
  /** See `upsertItem`. It also serves to undo a removal. */
  saveBudgetItem: (draft: ItemDraft, fallbackCategoryName?: string) => void;
  /** Undoes the change of an item's payments from `before` to `after`, if the item still exists. */
  revertBudgetPayments: (before: BudgetItem, after: BudgetItem) => void;
  removeBudgetItem: (itemId: string) => void;
}

export function createBudgetSlice({ setState }: AppStore): BudgetSlice {
  return {
    saveProject: project =>
      setState(({ projects, settings }) => ({
        projects: upsertRecord(projects, project),
        settings: { ...settings, selectedProjectId: project.id },
      })),
    removeProject: projectId =>
      setState(state => ({
        ...deleteProject(state, projectId),
        settings: { ...state.settings, selectedProjectId: null },
      })),
    renameBudgetCategory: (categoryId, name) =>
      setState(({ budgetCategories }) => ({
        budgetCategories: budgetCategories.map(category =>
          category.id === categoryId ? { ...category, name } : category,
        ),
      })),
    removeBudgetCategory: category =>
      setState(state => deleteCategory(state, category)),
    saveBudgetItem: (draft, fallbackCategoryName) =>
      setState(state => upsertItem(state, draft, fallbackCategoryName)),
    revertBudgetPayments: (before, after) =>
      setState(state => {
        const item = findRecord(state.budgetItems, before.id);
        if (!item) {
          return state;
        }
        const payments = revertPayments(
          item.payments,
          before.payments,
          after.payments,
        );
        return upsertItem(state, { ...item, payments });
      }),
    removeBudgetItem: itemId =>
      setState(({ budgetItems }) => ({
        budgetItems: removeRecord(budgetItems, itemId),
      })),
  };
}
