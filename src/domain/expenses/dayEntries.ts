import type { IsoDate } from '../../utils/dates';
import type { MinorUnits } from '../../utils/money';
import { groupBy } from '../../utils/records';
import { compareStrings } from '../../utils/text';
import type { Expense } from './schemas';
import { sumExpenses } from './totals';

export type DayEntry =
  | { kind: 'day'; date: IsoDate; total: MinorUnits }
  | { kind: 'expense'; expense: Expense; isFirst: boolean; isLast: boolean };

function compareNewestFirst(left: Expense, right: Expense): number {
  return (
    compareStrings(right.createdAt, left.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

/**
 * Lists each day, latest first, followed by its expenses. The result ends after `maxEntryCount`
 * entries and later days are not sorted, but a day's total always covers the whole day.
 */
export function listDayEntries(
  expenses: readonly Expense[],
  maxEntryCount: number,
): DayEntry[] {
  const expensesByDate = groupBy(expenses, ({ date }) => date);
  const entries: DayEntry[] = [];
  for (const date of [...expensesByDate.keys()].sort().reverse()) {
    if (entries.length >= maxEntryCount) {
      break;
    }
    const dayExpenses = expensesByDate.get(date) ?? [];
    entries.push({ kind: 'day', date, total: sumExpenses(dayExpenses) });
    dayExpenses.sort(compareNewestFirst).forEach((expense, index) =>
      entries.push({
        kind: 'expense',
        expense,
        isFirst: index === 0,
        isLast: index === dayExpenses.length - 1,
      }),
    );
  }
  return entries.slice(0, maxEntryCount);
}
