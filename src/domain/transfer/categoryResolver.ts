import { memoize } from '../../utils/memoize';
import { toCaselessName } from '../../utils/text';
import type { NamedCategory } from '../categoryNames';
import { MAX_CATEGORY_NAME_LENGTH } from '../fieldSchemas';
import { shortenText } from '../fileText';

interface CategoryResolver<T> {
  /** Returns the category called `name`, creating it on first use. `name` must not be blank. */
  resolveCategory: (name: string) => T;
  /** Returns the created categories that `records` refer to. */
  getNewCategories: (records: readonly { categoryId: string | null }[]) => T[];
}

/** Ignores case, character width, spacing and a final full stop. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s|\.$/g, '');
}

/** `createCategory` receives the new name and every category so far. */
export function createCategoryResolver<T extends NamedCategory>(
  categories: readonly T[],
  createCategory: (name: string, categories: readonly T[]) => T,
): CategoryResolver<T> {
  const allCategories = [...categories];
  const byName = new Map(categories.map(entry => [entry.name, entry]));
  const byCaselessName = new Map(
    categories.map(entry => [toCaselessName(entry.name), entry]),
  );
  const byNormalizedName = new Map(
    categories.map(entry => [normalizeName(entry.name), entry]),
  );

  function findOrCreateCategory(text: string): T {
    const name = shortenText(
      text.replace(/\s+/g, ' '),
      MAX_CATEGORY_NAME_LENGTH,
    );
    // Only an existing category matches loosely: two names in one file stay two categories.
    let category =
      byName.get(text) ??
      byCaselessName.get(toCaselessName(name)) ??
      byNormalizedName.get(normalizeName(name));
    if (!category) {
      category = createCategory(name, allCategories);
      allCategories.push(category);
      byCaselessName.set(toCaselessName(name), category);
    }
    return category;
  }

  return {
    resolveCategory: memoize(findOrCreateCategory),
    getNewCategories: records => {
      const usedIds = new Set(records.map(({ categoryId }) => categoryId));
      return allCategories
        .slice(categories.length)
        .filter(({ id }) => usedIds.has(id));
    },
  };
}
