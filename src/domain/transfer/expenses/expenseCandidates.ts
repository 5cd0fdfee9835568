import { getCurrentTimestamp } from '../../../utils/dates';
import { memoize } from '../../../utils/memoize';
import { MAX_EXPENSE_NOTE_LENGTH, type Expense } from '../../expenses/schemas';
import { shortenText } from '../../fileText';
import { getPossibleDates } from '../dateSpellings';
import type { ImportCandidate, ImportRemark } from '../importReport';
import { findMostCommon } from '../mostCommon';
import { hasSign, parseMagnitude } from './amountCells';
import type { FileConventions } from './conventions';
import {
  createRowRemark,
  DATE_REASON,
  describeRow,
  INCOME_REASON,
  type ExpenseRow,
} from './expenseRows';

const CURRENCY_REASON =
  "In another currency than most rows. The amount isn't converted";
const SHORTENED_REASON = `The note is shortened to ${MAX_EXPENSE_NOTE_LENGTH} characters`;

/** In a file that mixes orders, a date that has one possible meaning keeps it. */
function getOnlyDate({ dateReadings }: ExpenseRow) {
  const dates = getPossibleDates(dateReadings);
  return dates.length === 1 ? dates[0] : undefined;
}

function getAmountReason(amountText: string): string {
  return /\d/.test(amountText)
    ? "The amount isn't a number below 100 million with up to two decimals"
    : "The amount isn't a number";
}

/** Returns a function that gives the expense of one of `rows`, or the reason to skip it. */
export function createCandidateBuilder(
  rows: readonly ExpenseRow[],
  { dateOrder, decimalSeparator, spendingSign }: FileConventions,
  getCategoryId: (name: string) => string,
): (row: ExpenseRow) => ImportCandidate<Expense> | ImportRemark {
  const createdAt = getCurrentTimestamp();
  const mostCommonCurrency = findMostCommon(rows.map(row => row.currency));
  const readMagnitude = memoize(text => parseMagnitude(text, decimalSeparator));

  return row => {
    const { id, rowNumber, dateReadings, amountText, amountCell } = row;
    const date = dateReadings[dateOrder] ?? getOnlyDate(row);
    const amount = readMagnitude(amountCell.magnitude);
    if (date === undefined) {
      return createRowRemark(rowNumber, row.dateText, DATE_REASON);
    }
    if (amount === undefined) {
      return createRowRemark(
        rowNumber,
        amountText,
        getAmountReason(amountText),
      );
    }
    if (amount === 0) {
      return createRowRemark(rowNumber, row.note, 'The amount is zero');
    }
    const getSource = () => describeRow(rowNumber, row.note || amountText);
    if (!hasSign(amountCell, spendingSign)) {
      return { source: getSource(), reason: INCOME_REASON };
    }
    const categoryId = getCategoryId(row.categoryName);
    const note = shortenText(row.note, MAX_EXPENSE_NOTE_LENGTH);
    const adjustments: ImportRemark[] = [];
    if (row.warning) {
      adjustments.push({ source: getSource(), reason: row.warning });
    }
    if (note !== row.note) {
      adjustments.push({ source: getSource(), reason: SHORTENED_REASON });
    }
    if (row.currency !== '' && row.currency !== mostCommonCurrency) {
      adjustments.push({ source: getSource(), reason: CURRENCY_REASON });
    }
    const record = { id, amount, categoryId, date, note, createdAt };
    return { record, getSource, adjustments };
  };
}
