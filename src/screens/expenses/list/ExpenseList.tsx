import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import VirtualList, {
  FIXED_SCROLL_OFFSET,
} from '../../../components/layout/VirtualList';
import {
  listDayEntries,
  type DayEntry,
} from '../../../domain/expenses/dayEntries';
import type { Expense } from '../../../domain/expenses/schemas';
import { PAGE_GUTTER } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { indexById } from '../../../utils/records';
import { useStyledCategories } from '../categories/useStyledCategories';
import DayHeader from './DayHeader';
import ExpenseRow from './ExpenseRow';

/** The list is laid out this many entries at a time, so its cost does not grow with `expenses`. */
const PAGE_ENTRY_COUNT = 200;
/** Every row within this distance of the viewport renders again when the month or query changes. */
const DRAW_DISTANCE = 120;
const END_REACHED_SCREEN_COUNT = 3;

/** The header is an entry: FlashList would fill the height of a `ListHeaderComponent` with unseen rows. */
const HEADER_ENTRY = { kind: 'header' } as const;

type ListEntry = typeof HEADER_ENTRY | DayEntry;

interface ExpenseListProps {
  /** In any order. */
  expenses: readonly Expense[];
  /** The month or the query. When it changes, the list returns to the top. */
  contentKey: string;
  bottomPadding: number;
  header: ReactElement;
  footer?: ReactElement;
}

function getEntryKey(entry: ListEntry): string {
  if (entry.kind === 'header') {
    return entry.kind;
  }
  return entry.kind === 'day'
    ? `day/${entry.date}`
    : `expense/${entry.expense.id}`;
}

function getEntryKind(entry: ListEntry): string {
  return entry.kind;
}

/** A virtualised list of expenses grouped by day. One row at a time is swiped open. */
export default function ExpenseList({
  expenses,
  contentKey,
  bottomPadding,
  header,
  footer,
}: ExpenseListProps) {
  const { contentWidth } = useLayout();
  const categories = useStyledCategories();
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  const [entryLimit, setEntryLimit] = useState(PAGE_ENTRY_COUNT);
  const [previousKey, setPreviousKey] = useState(contentKey);
  if (contentKey !== previousKey) {
    setPreviousKey(contentKey);
    setOpenId(null);
    setEntryLimit(PAGE_ENTRY_COUNT);
  }

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [contentKey]);

  const categoriesById = useMemo(() => indexById(categories), [categories]);
  const entries = useMemo(
    () => [HEADER_ENTRY, ...listDayEntries(expenses, entryLimit)],
    [expenses, entryLimit],
  );

  function extendEntries() {
    if (entries.length > entryLimit) {
      setEntryLimit(entryLimit + PAGE_ENTRY_COUNT);
    }
  }

  function renderEntry({ item: entry }: { item: ListEntry }) {
    if (entry.kind === 'header') {
      return header;
    }
    if (entry.kind === 'day') {
      return (
        <DayHeader date={entry.date} total={entry.total} width={contentWidth} />
      );
    }
    const { expense, isFirst, isLast } = entry;
    const category = categoriesById.get(expense.categoryId);
    return category ? (
      <ExpenseRow
        expense={expense}
        category={category}
        isFirst={isFirst}
        isLast={isLast}
        width={contentWidth}
        isOpen={expense.id === openId}
        onOpenIdChange={setOpenId}
      />
    ) : null;
  }

  return (
    <VirtualList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryKind}
      drawDistance={DRAW_DISTANCE}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      onScroll={() => setOpenId(null)}
      onEndReached={extendEntries}
      onEndReachedThreshold={END_REACHED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: PAGE_GUTTER,
        paddingBottom: bottomPadding,
      }}
    />
  );
}
