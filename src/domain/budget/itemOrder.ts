import { compareNames, compareStrings } from '../../utils/text';
import type { CategoryOverview } from './overview';
import { isItemPaid } from './payments';
import type { BudgetItem } from './schemas';

export type SortColumn = 'name' | 'category' | 'planned' | 'actual' | 'paid';

export interface SortOrder {
  column: SortColumn;
  isDescending: boolean;
}

export interface ItemEntry {
  item: BudgetItem;
  category: CategoryOverview;
}

export const DEFAULT_SORT_ORDER: SortOrder = {
  column: 'planned',
  isDescending: true,
};

const SORT_KEYS: Record<
  SortColumn,
  (entry: ItemEntry, nameIndex: number) => number
> = {
  name: (_entry, nameIndex) => nameIndex,
  // `colorIndex` is the index in name order.
  category: ({ category }) => category.colorIndex,
  planned: ({ item }) => item.planned,
  actual: ({ item }) => item.actual,
  paid: ({ item }) => Number(isItemPaid(item)),
};

/** Reverses the current column. Another column starts ascending, or descending for an amount. */
export function getNextSortOrder(
  current: SortOrder,
  column: SortColumn,
): SortOrder {
  const isDescending =
    column === current.column
      ? !current.isDescending
      : column === 'planned' || column === 'actual';
  return { column, isDescending };
}

/** Lists the items of `categories` by name. Collation is slow, so reuse the result for every order. */
export function listItemsByName(
  categories: readonly CategoryOverview[],
): ItemEntry[] {
  return categories
    .flatMap(category => category.items.map(item => ({ item, category })))
    .sort(
      (left, right) =>
        compareNames(left.item.name, right.item.name) ||
        compareStrings(left.item.id, right.item.id),
    );
}

/** Orders the result of `listItemsByName`. Equal values stay in name order. */
export function sortItems(
  entriesByName: readonly ItemEntry[],
  { column, isDescending }: SortOrder,
): ItemEntry[] {
  const direction = isDescending ? -1 : 1;
  return entriesByName
    .map((entry, index) => ({ entry, key: SORT_KEYS[column](entry, index) }))
    .sort((left, right) => direction * (left.key - right.key))
    .map(({ entry }) => entry);
}
