import { indexById } from '../../../utils/records';
import { compareStrings } from '../../../utils/text';
import { escapeValueLikeText } from '../csv/textEscaping';
import { formatCsvAmount, writeCsv } from '../csv/writeCsv';
import type { ExpenseRecords } from './planExpenseImport';

const HEADERS = ['Date', 'Amount', 'Category', 'Note'];

/** Returns every expense as CSV, oldest first. */
export function exportExpenses(
  { expenses, expenseCategories }: ExpenseRecords,
  decimalSeparator: string,
): Uint8Array {
  const categoriesById = indexById(expenseCategories);
  const rows = [...expenses]
    .sort(
      (left, right) =>
        compareStrings(left.date, right.date) ||
        compareStrings(left.createdAt, right.createdAt),
    )
    .map(({ date, amount, categoryId, note }) => [
      date,
      formatCsvAmount(amount, decimalSeparator),
      escapeValueLikeText(categoriesById.get(categoryId)?.name ?? ''),
      escapeValueLikeText(note),
    ]);
  return writeCsv([HEADERS, ...rows], decimalSeparator);
}
