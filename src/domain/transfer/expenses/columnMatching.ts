import type { CsvRow } from '../csv/readCsv';
import { hasDate, readDateCell, readDateSpelling } from '../dateSpellings';
import { isAmountText } from './amountCells';
import {
  DIRECTION_HEADER_NAMES,
  getRowKind,
  HEADER_NAMES,
  isAccountHeader,
  isIncomeHeader,
  isSecondaryHeader,
} from './columnVocabulary';
import { foldHeaders, listNamedColumns, listNoteColumns } from './headerNames';

/** `direction` is a column that says whether a row is income or spending. */
export type ExpenseField = keyof typeof HEADER_NAMES | 'direction';

/** The column index of each field, or null if the file does not have it. */
export type ColumnMapping = Record<ExpenseField, number | null>;

const SAMPLE_ROW_COUNT = 200;

export function isDateText(text: string): boolean {
  return hasDate(readDateSpelling(text));
}

function hasMajority(cells: string[], isMatch: (cell: string) => boolean) {
  return cells.filter(isMatch).length * 2 > cells.length;
}

function isDirectionSample(cells: string[]): boolean {
  return (
    cells.some(cell => getRowKind(cell) === 'spending') &&
    hasMajority(cells, cell =>
      ['spending', 'income'].includes(getRowKind(cell)),
    )
  );
}

function isWordText(cell: string): boolean {
  return /\p{L}{2}/u.test(cell) && !isDateText(cell) && !isAmountText(cell);
}

/** Matches fields to columns by header, or by content if only one column fits. */
export function matchColumns(
  headers: readonly string[],
  rows: readonly CsvRow[],
): ColumnMapping {
  const foldedHeaders = foldHeaders(headers);
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const unassignedIndexes = new Set(headers.keys());

  function getSample(index: number): string[] {
    return sampleRows.map(({ cells }) => cells[index] ?? '').filter(Boolean);
  }

  /** Returns the unassigned `indexes` with a matching cell, or else the first unassigned one. */
  function narrowColumns(
    indexes: number[],
    isMatch: (cell: string) => boolean,
  ) {
    const candidates = indexes.filter(index => unassignedIndexes.has(index));
    const matches = candidates.filter(index => getSample(index).some(isMatch));
    return matches.length > 0 ? matches : candidates.slice(0, 1);
  }

  function findByContent(isMatch: (cell: string) => boolean) {
    const indexes = [...unassignedIndexes].filter(index =>
      hasMajority(getSample(index), isMatch),
    );
    return indexes.length === 1 ? indexes[0] : undefined;
  }

  function findDateColumn() {
    const namedIndexes = listNamedColumns(headers, HEADER_NAMES.date);
    return (
      narrowColumns(namedIndexes, cell => hasDate(readDateCell(cell)))[0] ??
      findByContent(isDateText)
    );
  }

  function findAmountColumn() {
    const namedIndexes = listNamedColumns(
      headers,
      HEADER_NAMES.amount,
      header => isIncomeHeader(header) || isSecondaryHeader(header),
    );
    const [index, ...otherIndexes] = narrowColumns(namedIndexes, isAmountText);
    if (index === undefined) {
      return findByContent(isAmountText);
    }
    // The user decides between headers such as `Source amount` and `Target amount`.
    const isExact = HEADER_NAMES.amount.includes(foldedHeaders[index] ?? '');
    return isExact || otherIndexes.length === 0 ? index : undefined;
  }

  function findCategoryColumn() {
    const namedIndexes = listNamedColumns(headers, HEADER_NAMES.category);
    return narrowColumns(namedIndexes, Boolean)[0];
  }

  /** A second such column belongs to the balance, which follows the amount. */
  function findDirectionColumn() {
    const namedIndexes = listNamedColumns(headers, DIRECTION_HEADER_NAMES);
    return [...unassignedIndexes].find(index => {
      const sample = getSample(index);
      const hasNamedIncome =
        namedIndexes.includes(index) &&
        sample.some(cell => getRowKind(cell) === 'income');
      return (
        !isAccountHeader(foldedHeaders[index] ?? '') &&
        (hasNamedIncome || isDirectionSample(sample))
      );
    });
  }

  function assignColumn(index: number | undefined): number | null {
    return index !== undefined && unassignedIndexes.delete(index)
      ? index
      : null;
  }

  const date = assignColumn(findDateColumn());
  const amount = assignColumn(findAmountColumn());
  const category = assignColumn(findCategoryColumn());
  const namedNote = assignColumn(
    narrowColumns(listNoteColumns(headers), Boolean)[0],
  );
  const direction = assignColumn(findDirectionColumn());
  const note = namedNote ?? assignColumn(findByContent(isWordText));
  return { date, amount, category, note, direction };
}
