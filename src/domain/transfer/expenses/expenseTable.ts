import { toQuote } from '../../fileText';
import { readCsv, type CsvRow } from '../csv/readCsv';
import { ImportRejection } from '../importRejection';
import { findMostCommon } from '../mostCommon';
import { isAmountText } from './amountCells';
import { isDateText, matchColumns, type ColumnMapping } from './columnMatching';
import { countNamedFields, MIN_COLUMN_COUNT } from './headerNames';
import { findSkippedSections } from './sections';

export interface ExpenseTable {
  /** One name per column; empty where the file gives none. */
  headers: string[];
  /** The rows below the header. */
  rows: CsvRow[];
  /** Rows above the header that have a date and an amount, such as an opening balance. */
  rowsAboveHeader: CsvRow[];
  /** By row number, the reason to skip a row that belongs to another table. */
  sectionSkipReasons: Map<number, string>;
  /** The cell count of a well-formed row. It exceeds the header's if rows end in a delimiter. */
  cellCount: number;
  matchedColumns: ColumnMapping;
}

const HEADER_SEARCH_ROW_COUNT = 40;
const EXAMPLE_COUNT = 2;

function isDataRow({ cells }: CsvRow): boolean {
  return cells.some(isDateText) && cells.some(isAmountText);
}

/** A header such as `Q1` or `Ref 2` also reads as an amount with a currency code. */
function isValueText(cell: string): boolean {
  return isDateText(cell) || (!/^\p{L}/u.test(cell) && isAmountText(cell));
}

function isTextRow({ cells }: CsvRow): boolean {
  return (
    cells.filter(Boolean).length >= MIN_COLUMN_COUNT && !cells.some(isValueText)
  );
}

function scoreHeader(row: CsvRow): number {
  return isTextRow(row) ? countNamedFields(row.cells) : 0;
}

/** Returns the index of the row that names the most fields, else of the text row above the data, else -1. */
function findHeaderIndex(rows: CsvRow[]): number {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = topRows.map(scoreHeader);
  const bestScore = Math.max(...scores);
  if (bestScore >= MIN_COLUMN_COUNT) {
    return scores.indexOf(bestScore);
  }
  const indexAboveData = topRows.findIndex(isDataRow) - 1;
  const rowAboveData = topRows[indexAboveData];
  return rowAboveData && isTextRow(rowAboveData) ? indexAboveData : -1;
}

/** Scores a way of splitting a file by how much of it reads as a header or as expenses. */
function scoreSample(rows: CsvRow[]): number {
  const splitRows = rows.filter(({ cells }) => cells.length > 1);
  const dataRowCount = splitRows.filter(isDataRow).length;
  return dataRowCount + (splitRows.some(row => scoreHeader(row) > 1) ? 1 : 0);
}

/** Finds the table in a CSV file and matches its columns. Throws `ImportRejection` if there is none. */
export function readExpenseTable(bytes: Uint8Array): ExpenseTable {
  const allRows = readCsv(bytes, scoreSample);
  if (allRows.length === 0) {
    throw new ImportRejection('This file is empty.');
  }
  const headerIndex = findHeaderIndex(allRows);
  const rows = allRows.slice(headerIndex + 1);
  if (rows.length === 0) {
    throw new ImportRejection('This file has column names but no rows.');
  }
  const mostCommonCellCount =
    findMostCommon(rows.map(({ cells }) => cells.length)) ?? 0;
  const headers =
    allRows[headerIndex]?.cells ??
    new Array<string>(mostCommonCellCount).fill('');
  if (headers.length < MIN_COLUMN_COUNT) {
    throw new ImportRejection(
      'No table was found in this file. It needs a date column and an amount column, separated by commas, semicolons or tabs.',
    );
  }
  return {
    headers,
    rows,
    rowsAboveHeader: allRows.slice(0, headerIndex + 1).filter(isDataRow),
    sectionSkipReasons: findSkippedSections(allRows, headerIndex),
    cellCount: Math.max(headers.length, mostCommonCellCount),
    matchedColumns: matchColumns(headers, rows),
  };
}

export function getColumnName(
  { headers }: ExpenseTable,
  index: number,
): string {
  return toQuote(headers[index] || `Column ${index + 1}`);
}

/** Returns the first distinct values of a column, to help the user recognise it. */
export function getColumnExamples(
  { rows }: ExpenseTable,
  index: number,
): string[] {
  const cells = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => toQuote(row.cells[index] ?? ''));
  return [...new Set(cells)].filter(Boolean).slice(0, EXAMPLE_COUNT);
}
