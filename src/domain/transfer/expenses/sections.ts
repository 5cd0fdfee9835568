import type { CsvRow } from '../csv/readCsv';
import { foldWords, getRowKind, isIncomeTitle } from './columnVocabulary';
import { countNamedFields, MIN_COLUMN_COUNT } from './headerNames';

const INCOME_SECTION_REASON =
  'Below a title that says income. Remove that title if these are expenses';
const OTHER_COLUMNS_REASON =
  'In a second table with other columns. Save that table as a file of its own';

function getHeaderKey(cells: readonly string[]): string {
  return cells.map(foldWords).join('\t').trimEnd();
}

/**
 * Returns, by row number, the reason to skip each row that belongs to a table of income or to
 * a table whose header differs from the one at `headerIndex`.
 */
export function findSkippedSections(
  rows: readonly CsvRow[],
  headerIndex: number,
): Map<number, string> {
  const headerKey = getHeaderKey(rows[headerIndex]?.cells ?? []);
  const reasons = new Map<number, string>();
  let isIncome = false;
  let hasOtherColumns = false;

  function readHeading(cells: string[], index: number) {
    const [title = '', ...otherCells] = cells.filter(Boolean);
    if (otherCells.length === 0) {
      isIncome =
        isIncomeTitle(title) || (isIncome && getRowKind(title) !== 'spending');
    } else if (
      index > headerIndex &&
      countNamedFields(cells) >= MIN_COLUMN_COUNT
    ) {
      hasOtherColumns = getHeaderKey(cells) !== headerKey;
    }
  }

  rows.forEach(({ rowNumber, cells }, index) => {
    if (!cells.some(cell => /\d/.test(cell))) {
      readHeading(cells, index);
    }
    if (isIncome || hasOtherColumns) {
      reasons.set(
        rowNumber,
        isIncome ? INCOME_SECTION_REASON : OTHER_COLUMNS_REASON,
      );
    }
  });
  return reasons;
}
