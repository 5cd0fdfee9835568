import { compareNames, compareStrings } from '../../utils/text';
import { findCategoryByName } from '../categoryNames';
import type { BudgetCategory, ProjectType } from './schemas';

export const UNCATEGORISED_NAME = 'Uncategorised';

/** Suggestions fill the item sheet's choices up to this count. */
const MAX_CHOICE_COUNT = 8;

const SUGGESTED_NAMES: Record<ProjectType, readonly string[]> = {
  wedding: [
    'Venue',
    'Catering',
    'Photography',
    'Attire',
    'Flowers',
    'Music',
    'Rings',
    'Stationery',
  ],
  vacation: ['Travel', 'Stay', 'Food', 'Activities', 'Insurance', 'Shopping'],
  remodel: ['Labour', 'Materials', 'Fixtures', 'Appliances', 'Permits'],
  custom: ['Venue', 'Food', 'Supplies', 'Services', 'Travel'],
};

/** Returns the categories of `projectId` by name. A category's colour is its index in this order. */
export function listProjectCategories(
  categories: readonly BudgetCategory[],
  projectId: string,
): BudgetCategory[] {
  return categories
    .filter(category => category.projectId === projectId)
    .sort(
      (left, right) =>
        compareNames(left.name, right.name) ||
        compareStrings(left.id, right.id),
    );
}

/** Returns names that suit `projectType` and are not among `projectCategories` yet. */
export function suggestCategoryNames(
  projectType: ProjectType,
  projectCategories: readonly BudgetCategory[],
): string[] {
  return SUGGESTED_NAMES[projectType]
    .filter(name => !findCategoryByName(projectCategories, name))
    .slice(0, Math.max(0, MAX_CHOICE_COUNT - projectCategories.length));
}
