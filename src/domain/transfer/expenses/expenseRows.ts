import { memoize } from '../../../utils/memoize';
import { toQuote } from '../../fileText';
import type { CsvRow } from '../csv/readCsv';
import { unescapeText } from '../csv/textEscaping';
import { hasDate, readDateCell, type DateReadings } from '../dateSpellings';
import { createIdDeriver } from '../duplicates';
import type { ImportRemark } from '../importReport';
import { readAmountCell, type AmountCell } from './amountCells';
import type { ColumnMapping } from './columnMatching';
import {
  CURRENCY_HEADER_NAMES,
  getRowKind,
  isSecondaryHeader,
  isSummaryLabel,
  STATUS_HEADER_NAMES,
} from './columnVocabulary';
import type { ExpenseTable } from './expenseTable';
import { listNamedColumns } from './headerNames';

/** A row with a date and an amount, before the file's date order and number style are applied. */
export interface ExpenseRow {
  id: string;
  rowNumber: number;
  dateText: string;
  dateReadings: DateReadings;
  amountText: string;
  amountCell: AmountCell;
  /** The symbol or code that the row gives, or an empty string. */
  currency: string;
  categoryName: string;
  note: string;
  /** Why the user should check the row, which is imported anyway. */
  warning: string | undefined;
}

export const INCOME_REASON = 'Income, not spending';
export const DATE_REASON = "The date can't be read";
const FAILED_REASON = 'The payment was declined or cancelled';
const TRANSFER_WARNING = 'A transfer, which may not be spending';
const SPLIT_AMOUNT_WARNING =
  'The amount may continue in the next cell. If it does, put quotes around it first';

/** The two cells that an unquoted `1,200.00` or `4,50` gives, joined by a comma. */
const SPLIT_AMOUNT = /^\D*\d{1,3},(\d{3}(\.\d\d)?|\d\d)$/;

/** Control characters other than tab and line feed, such as the NULs that pad fixed-width exports. */
const CONTROL_CHARACTERS = /[^\t\n -~\u00a0-\uffff]/g;

/** Names a row for the user, quoting `text` from it. */
export function describeRow(rowNumber: number, text: string): string {
  const quote = text && `: ${toQuote(text)}`;
  return `Row ${rowNumber}${quote}`;
}

export function createRowRemark(
  rowNumber: number,
  text: string,
  reason: string,
): ImportRemark {
  return { source: describeRow(rowNumber, text), reason };
}

export function cleanCellText(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '').trim();
}

function getCell(cells: string[], index: number | null): string {
  return index === null ? '' : (cells[index] ?? '');
}

/** Returns a function that reads the rows of `table` in order, or says why a row is skipped. */
export function createRowReader(
  table: ExpenseTable,
  columns: ColumnMapping,
): (row: CsvRow) => ExpenseRow | ImportRemark {
  const deriveId = createIdDeriver();
  const readDate = memoize(readDateCell);
  const readAmount = memoize(readAmountCell);
  const readText = memoize(text => cleanCellText(unescapeText(text)));
  const readKind = memoize(getRowKind);
  // "Valuta" heads a currency in Dutch, but a date in German and Italian.
  const readCurrency = memoize(text => (/\d/.test(text) ? '' : text));
  const [currencyColumn = null] = listNamedColumns(
    table.headers,
    CURRENCY_HEADER_NAMES,
    isSecondaryHeader,
  );
  const [statusColumn = null] = listNamedColumns(
    table.headers,
    STATUS_HEADER_NAMES,
  );
  const textColumnAfterAmount =
    [columns.note, columns.category].find(
      index => index !== null && index - 1 === columns.amount,
    ) ?? null;
  const columnCount = table.headers.length;

  function hasExtraCells(cells: string[]): boolean {
    return (
      cells.length > columnCount &&
      (cells.length > table.cellCount || cells.slice(columnCount).some(Boolean))
    );
  }

  function findWarning(cells: string[]): string | undefined {
    const amountText = getCell(cells, columns.amount);
    const nextText = getCell(cells, textColumnAfterAmount);
    if (SPLIT_AMOUNT.test(`${amountText},${nextText}`)) {
      return SPLIT_AMOUNT_WARNING;
    }
    return readKind(getCell(cells, columns.direction)) === 'transfer'
      ? TRANSFER_WARNING
      : undefined;
  }

  return ({ rowNumber, cells }) => {
    const dateText = getCell(cells, columns.date);
    const amountText = getCell(cells, columns.amount);
    const note = readText(getCell(cells, columns.note));
    const categoryName = readText(getCell(cells, columns.category));
    const dateReadings = readDate(dateText);
    const amountCell = readAmount(amountText);
    const sectionSkipReason = table.sectionSkipReasons.get(rowNumber);

    if (sectionSkipReason) {
      return createRowRemark(rowNumber, cells.join(' '), sectionSkipReason);
    }
    if (hasExtraCells(cells)) {
      const reason =
        'More cells than columns. Put quotes around text or amounts that contain the separator';
      return createRowRemark(rowNumber, cells.join(' '), reason);
    }
    if (!hasDate(dateReadings)) {
      return dateText
        ? createRowRemark(rowNumber, dateText, DATE_REASON)
        : createRowRemark(rowNumber, note || amountText, 'No date');
    }
    if (amountText === '') {
      return createRowRemark(rowNumber, note, 'No amount');
    }
    if (categoryName === '' && isSummaryLabel(note)) {
      return createRowRemark(rowNumber, note, 'A total or a balance');
    }
    if (readKind(getCell(cells, statusColumn)) === 'failed') {
      return createRowRemark(rowNumber, note || amountText, FAILED_REASON);
    }
    if (
      amountCell.isCredit ||
      readKind(getCell(cells, columns.direction)) === 'income'
    ) {
      return createRowRemark(rowNumber, note || amountText, INCOME_REASON);
    }
    return {
      // The id ignores the column mapping, so that a second import matches under any mapping.
      id: deriveId(cells.join('\t')),
      rowNumber,
      dateText,
      dateReadings,
      amountText,
      amountCell,
      currency:
        amountCell.currency || readCurrency(getCell(cells, currencyColumn)),
      categoryName,
      note,
      warning: findWarning(cells),
    };
  };
}
