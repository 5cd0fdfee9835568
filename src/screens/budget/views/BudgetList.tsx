import { useMemo, useState, type PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import VirtualList, {
  FIXED_SCROLL_OFFSET,
} from '../../../components/layout/VirtualList';
import {
  DEFAULT_SORT_ORDER,
  getNextSortOrder,
} from '../../../domain/budget/itemOrder';
import {
  sumItems,
  type CategoryOverview,
} from '../../../domain/budget/overview';
import { PAGE_GUTTER } from '../../../theme/tokens';
import { useItemActions } from '../useItemActions';
import Analytics from './Analytics';
import CategoryTileRow from './CategoryTileRow';
import ItemRow from './ItemRow';
import NoItems from './NoItems';
import TableHeader from './TableHeader';
import TotalsRow from './TotalsRow';
import { useBudgetRows, type ViewMode, type ViewRow } from './useBudgetRows';
import { useRevealedView } from './useRevealedView';
import { useTableLayout } from './useTableLayout';

/** Rows this far outside the viewport are rendered too, again on each change of sort order. */
const DRAW_DISTANCE = 160;

interface BudgetListProps {
  projectId: string;
  /** The category of an item that is added from the empty state. */
  categoryId?: string;
  categories: readonly CategoryOverview[];
  viewMode: ViewMode;
  bottomPadding: number;
}

/** `children` followed by a view of `categories`. All views share one list, which keeps its scroll offset. */
export default function BudgetList({
  projectId,
  categoryId,
  categories,
  viewMode,
  bottomPadding,
  children,
}: PropsWithChildren<BudgetListProps>) {
  const [sortOrder, setSortOrder] = useState(DEFAULT_SORT_ORDER);
  const rows = useBudgetRows(categories, viewMode, sortOrder);
  const items = useMemo(
    () => categories.flatMap(category => category.items),
    [categories],
  );
  const totals = useMemo(() => sumItems(items), [items]);
  const layout = useTableLayout(items, totals);
  const actions = useItemActions();
  const listRef = useRevealedView(viewMode, bottomPadding);

  function renderRow(row: ViewRow) {
    switch (row.kind) {
      case 'tiles':
        return <CategoryTileRow categories={row.categories} />;
      case 'tableHeader':
        return (
          <TableHeader
            layout={layout}
            sortOrder={sortOrder}
            onSort={column => setSortOrder(getNextSortOrder(sortOrder, column))}
          />
        );
      case 'item':
        return <ItemRow {...row.entry} layout={layout} actions={actions} />;
      case 'totals':
        return <TotalsRow totals={totals} layout={layout} />;
      case 'analytics':
        return <Analytics categories={categories} />;
      case 'empty':
        return <NoItems projectId={projectId} categoryId={categoryId} />;
    }
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      getItemType={row => row.kind}
      keyExtractor={(row, index) => `${row.kind}/${index}`}
      renderItem={({ item }) =>
        item.kind === 'header' ? (
          <>{children}</>
        ) : (
          <Gutter>{renderRow(item)}</Gutter>
        )
      }
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
    />
  );
}

const Gutter = styled.View`
  padding: 0 ${PAGE_GUTTER}px;
`;
