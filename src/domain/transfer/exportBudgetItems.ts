import type { IsoDate } from '../../utils/dates';
import { indexById } from '../../utils/records';
import { compareNames, compareStrings } from '../../utils/text';
import {
  getOutstandingAmount,
  getPaidAmount,
  isItemPaid,
} from '../budget/payments';
import type { BudgetCategory, BudgetItem } from '../budget/schemas';
import { escapeValueLikeText } from './csv/textEscaping';
import { formatCsvAmount, writeCsv } from './csv/writeCsv';

const HEADERS = [
  'Item',
  'Category',
  'Planned',
  'Actual',
  'Paid',
  'Paid so far',
  'Still to pay',
  'Next payment due',
  'Note',
];

function findNextDueDate({ payments }: BudgetItem): IsoDate | undefined {
  return payments
    .flatMap(({ paid, dueDate }) => (paid || dueDate === null ? [] : dueDate))
    .sort(compareStrings)[0];
}

/** Returns the `items` of one project as CSV, ordered by category and name. */
export function exportBudgetItems(
  items: readonly BudgetItem[],
  categories: readonly BudgetCategory[],
  decimalSeparator: string,
): Uint8Array {
  const categoriesById = indexById(categories);
  const getCategoryName = ({ categoryId }: BudgetItem) =>
    categoriesById.get(categoryId)?.name ?? '';
  const rows = [...items]
    .sort(
      (left, right) =>
        compareNames(getCategoryName(left), getCategoryName(right)) ||
        compareNames(left.name, right.name),
    )
    .map(item => [
      escapeValueLikeText(item.name),
      escapeValueLikeText(getCategoryName(item)),
      formatCsvAmount(item.planned, decimalSeparator),
      formatCsvAmount(item.actual, decimalSeparator),
      isItemPaid(item) ? 'Yes' : 'No',
      formatCsvAmount(getPaidAmount(item), decimalSeparator),
      formatCsvAmount(getOutstandingAmount(item), decimalSeparator),
      findNextDueDate(item) ?? '',
      escapeValueLikeText(item.note),
    ]);
  return writeCsv([HEADERS, ...rows], decimalSeparator);
}
