import type { CsvRow } from '../csv/readCsv';
import { hasDate, readDateCell, readDateSpelling } from '../dateSpellings';
import { isAmountText } from './amountCells';
import {
  foldWords,
  getRowKind,
  HEADER_NAMES,
  isIncomeHeader,
} from './columnVocabulary';

/** `direction` is a column that says whether a row is income or spending. */
export type ExpenseField = keyof typeof HEADER_NAMES | 'direction';

/** The column index of each field, or null if the file does not have it. */
export type ColumnMapping = Record<ExpenseField, number | null>;

const SAMPLE_ROW_COUNT = 200;
const MAX_HEADER_LENGTH = 80;

export function isDateText(text: string): boolean {
  return hasDate(readDateSpelling(text));
}

function foldHeaders(headers: readonly string[]): string[] {
  return headers.map(header =>
    header.length > MAX_HEADER_LENGTH ? '' : foldWords(header),
  );
}

/** Returns the indexes of the headers that equal one of `names`, then of those that contain one. */
function findNamedColumns(foldedHeaders: string[], names: string[]): number[] {
  const paddedHeaders = foldedHeaders.map(header => ` ${header} `);
  const indexes = [...foldedHeaders.keys()];
  const equalIndexes = names.flatMap(name =>
    indexes.filter(index => foldedHeaders[index] === name),
  );
  const containingIndexes = names.flatMap(name =>
    indexes.filter(index => paddedHeaders[index]?.includes(` ${name} `)),
  );
  return [...equalIndexes, ...containingIndexes];
}

/** Returns how many distinct columns `cells` names, if read as a header. */
export function countNamedFields(cells: readonly string[]): number {
  const foldedHeaders = foldHeaders(cells);
  const indexes = Object.values(HEADER_NAMES).flatMap(
    names => findNamedColumns(foldedHeaders, names)[0] ?? [],
  );
  return new Set(indexes).size;
}

/** Returns the index of the header that matches `names` best, or null. */
export function findNamedColumn(
  headers: readonly string[],
  names: string[],
): number | null {
  return findNamedColumns(foldHeaders(headers), names)[0] ?? null;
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

/** Matches fields to columns by header, and a date or amount by content if only one column fits. */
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

  function findByHeader(
    names: string[],
    isMatch: (cell: string) => boolean,
    candidateHeaders = foldedHeaders,
  ) {
    const indexes = findNamedColumns(candidateHeaders, names).filter(index =>
      unassignedIndexes.has(index),
    );
    return indexes.find(index => getSample(index).some(isMatch)) ?? indexes[0];
  }

  function findByContent(isMatch: (sample: string[]) => boolean) {
    const indexes = [...unassignedIndexes].filter(index =>
      isMatch(getSample(index)),
    );
    return indexes.length === 1 ? indexes[0] : undefined;
  }

  function assignColumn(index: number | undefined): number | null {
    return index !== undefined && unassignedIndexes.delete(index)
      ? index
      : null;
  }

  const date = assignColumn(
    findByHeader(HEADER_NAMES.date, cell => hasDate(readDateCell(cell))) ??
      findByContent(sample => hasMajority(sample, isDateText)),
  );
  const spendingHeaders = foldedHeaders.map(header =>
    isIncomeHeader(header) ? '' : header,
  );
  const amount = assignColumn(
    findByHeader(HEADER_NAMES.amount, isAmountText, spendingHeaders) ??
      findByContent(sample => hasMajority(sample, isAmountText)),
  );
  const category = assignColumn(findByHeader(HEADER_NAMES.category, Boolean));
  const note = assignColumn(findByHeader(HEADER_NAMES.note, Boolean));
  // A second such column belongs to the balance, which follows the amount.
  const direction = assignColumn(
    [...unassignedIndexes].find(index => isDirectionSample(getSample(index))),
  );
  return { date, amount, category, note, direction };
}
