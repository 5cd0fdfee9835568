import { useMemo } from 'react';
import { useCardColumns } from '../../../components/layout/useCardColumns';
import {
  listItemsByName,
  sortItems,
  type ItemEntry,
  type SortOrder,
} from '../../../domain/budget/itemOrder';
import type { CategoryOverview } from '../../../domain/budget/overview';
import type { Settings } from '../../../domain/settings/schemas';
import { splitIntoBatches } from '../../../utils/batches';

export type ViewMode = Settings['budgetViewMode'];

export type ViewRow =
  | { kind: 'tiles'; categories: CategoryOverview[] }
  | { kind: 'item'; entry: ItemEntry }
  | { kind: 'tableHeader' | 'totals' | 'analytics' | 'empty' };

export type BudgetRow = { kind: 'header' } | ViewRow;

/** A row, because FlashList would fill the height of a `ListHeaderComponent` with unseen rows. */
const HEADER_ROW: BudgetRow = { kind: 'header' };

/** Returns the header row, followed by the rows of `viewMode`. */
export function useBudgetRows(
  categories: readonly CategoryOverview[],
  viewMode: ViewMode,
  sortOrder: SortOrder,
): BudgetRow[] {
  const { columnCount } = useCardColumns();
  const isTable = viewMode === 'table';
  const entriesByName = useMemo(
    () => (isTable ? listItemsByName(categories) : []),
    [isTable, categories],
  );

  const viewRows = useMemo((): ViewRow[] => {
    if (viewMode === 'grid' && categories.length > 0) {
      return splitIntoBatches(categories, columnCount).map(rowCategories => ({
        kind: 'tiles',
        categories: rowCategories,
      }));
    }
    if (categories.every(({ itemCount }) => itemCount === 0)) {
      return [{ kind: 'empty' }];
    }
    if (viewMode === 'analytics') {
      return [{ kind: 'analytics' }];
    }
    const itemRows = sortItems(entriesByName, sortOrder).map(
      (entry): ViewRow => ({ kind: 'item', entry }),
    );
    return [{ kind: 'tableHeader' }, ...itemRows, { kind: 'totals' }];
  }, [viewMode, categories, columnCount, entriesByName, sortOrder]);
  return useMemo(() => [HEADER_ROW, ...viewRows], [viewRows]);
}
