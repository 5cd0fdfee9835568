import { collectIds, findRecord, indexById } from '../utils/records';
import type { AppData } from './appData';
import { UNCATEGORISED_NAME } from './budget/categories';
import type { BudgetCategory, Project } from './budget/schemas';
import { findCategoryByName, type NamedCategory } from './categoryNames';
import type { ExpenseCategory } from './expenses/schemas';

const FALLBACK_EXPENSE_CATEGORY: ExpenseCategory = {
  id: 'uncategorised',
  name: UNCATEGORISED_NAME,
  icon: 'shapes',
};

/** Returns the id of the category that matches `fallback` by id or name, appending `fallback` to `categories` if none does. */
function ensureCategory<T extends NamedCategory>(
  categories: T[],
  candidates: readonly T[],
  fallback: T,
): string {
  const category =
    findRecord(candidates, fallback.id) ??
    findCategoryByName(candidates, fallback.name);
  if (!category) {
    categories.push(fallback);
  }
  return (category ?? fallback).id;
}

function repairNotes({ notes, noteCategories }: AppData) {
  const categoryIds = collectIds(noteCategories);
  return notes.map(note =>
    note.categoryId === null || categoryIds.has(note.categoryId)
      ? note
      : { ...note, categoryId: null },
  );
}

function createPlaceholderProject(id: string): Project {
  return {
    id,
    name: 'Recovered project',
    type: 'custom',
    totalBudget: 0,
    date: null,
    createdAt: new Date(0).toISOString(),
  };
}

function repairProjects({ projects, budgetCategories, budgetItems }: AppData) {
  const projectIds = collectIds(projects);
  const missingIds = new Set(
    [...budgetCategories, ...budgetItems]
      .map(({ projectId }) => projectId)
      .filter(projectId => !projectIds.has(projectId)),
  );
  return projects.concat(Array.from(missingIds, createPlaceholderProject));
}

function repairBudgetItems(data: AppData) {
  const budgetCategories = data.budgetCategories.slice();
  const categoriesById = indexById(budgetCategories);
  const fallbackIds = new Map<string, string>();

  function getFallbackId(projectId: string): string {
    const fallback: BudgetCategory = {
      id: `${FALLBACK_EXPENSE_CATEGORY.id}-${projectId}`,
      projectId,
      name: UNCATEGORISED_NAME,
    };
    const fallbackId =
      fallbackIds.get(projectId) ??
      ensureCategory(
        budgetCategories,
        budgetCategories.filter(category => category.projectId === projectId),
        fallback,
      );
    fallbackIds.set(projectId, fallbackId);
    return fallbackId;
  }

  const budgetItems = data.budgetItems.map(item =>
    categoriesById.get(item.categoryId)?.projectId === item.projectId
      ? item
      : { ...item, categoryId: getFallbackId(item.projectId) },
  );
  return { budgetCategories, budgetItems };
}

function repairExpenses(data: AppData) {
  const expenseCategories =
    data.expenseCategories.length > 0
      ? data.expenseCategories.slice()
      : [FALLBACK_EXPENSE_CATEGORY];
  const categoryIds = collectIds(expenseCategories);
  let fallbackId: string | undefined;

  function repairRecord<T extends { categoryId: string | null }>(record: T): T {
    if (record.categoryId === null || categoryIds.has(record.categoryId)) {
      return record;
    }
    fallbackId ??= ensureCategory(
      expenseCategories,
      expenseCategories,
      FALLBACK_EXPENSE_CATEGORY,
    );
    return { ...record, categoryId: fallbackId };
  }

  return {
    expenses: data.expenses.map(repairRecord),
    goals: data.goals.map(repairRecord),
    recurringExpenses: data.recurringExpenses.map(repairRecord),
    expenseCategories,
  };
}

/**
 * Returns `data` with every reference resolved and at least one expense category. No record is
 * dropped, and a record that needs no repair keeps its identity. Added records have fixed ids,
 * so the repair gives the same result at every launch without being stored.
 */
export function repairReferences(data: AppData): AppData {
  const projects = repairProjects(data);
  const selectedProject = findRecord(projects, data.settings.selectedProjectId);
  return {
    settings: {
      ...data.settings,
      selectedProjectId: selectedProject?.id ?? null,
    },
    noteCategories: data.noteCategories,
    notes: repairNotes(data),
    projects,
    ...repairBudgetItems(data),
    ...repairExpenses(data),
  };
}
