import { isSameName } from '../utils/text';
import { categoryNameSchema, getFieldError } from './fieldSchemas';

export interface NamedCategory {
  id: string;
  name: string;
}

export function findCategoryByName<T extends NamedCategory>(
  categories: readonly T[],
  name: string,
): T | undefined {
  return categories.find(category => isSameName(category.name, name));
}

/** Validates `name` for a new category, or for renaming the category `renamedId`. */
export function getCategoryNameError(
  name: string,
  categories: readonly NamedCategory[],
  renamedId?: string,
): string | undefined {
  const otherCategories = categories.filter(({ id }) => id !== renamedId);
  return findCategoryByName(otherCategories, name)
    ? 'You already have a category with this name'
    : getFieldError(categoryNameSchema, name);
}
