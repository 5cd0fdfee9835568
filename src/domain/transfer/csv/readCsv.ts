import Papa from 'papaparse';
import { formatCount } from '../../../utils/text';
import { decodeUtf8, normalizeText } from '../../fileText';
import { ImportRejection } from '../importRejection';
import { MAX_CSV_COLUMN_COUNT, MAX_CSV_ROW_COUNT } from '../limits';

export interface CsvRow {
  /** The row's number in a spreadsheet, starting at 1. */
  rowNumber: number;
  /** Trimmed cells, of which at least one is not empty. */
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 60;
const SAMPLE_LENGTH = 50_000;

/** Papa Parse recognises a quote only directly after the delimiter, but people type `a, "b, c"`. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} `)) {
    return text;
  }
  const quotedField = `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")(?= *([${delimiter}]|$))`;
  return text.replace(new RegExp(quotedField, 'gm'), '$1$2');
}

function parseText(text: string, delimiter: string, maxRowCount: number) {
  return Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
}

function toRows(records: string[][]): CsvRow[] {
  return records
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cell => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Papa Parse's own guess prefers regular row lengths, which titles and decimal commas mislead. */
function chooseDelimiter(
  text: string,
  scoreSample: (rows: CsvRow[]) => number,
): string {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter =>
    scoreSample(
      toRows(parseText(sampleText, delimiter, SAMPLE_ROW_COUNT).data),
    ),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function assertWithinLimits(records: string[][]): void {
  // The header and the empty record after the last line ending are not data rows.
  if (records.length > MAX_CSV_ROW_COUNT + 2) {
    throw new ImportRejection(
      `This file has more than ${formatCount(MAX_CSV_ROW_COUNT, 'row')}. Split it into smaller files and import them one by one.`,
    );
  }
  if (records.some(cells => cells.length > MAX_CSV_COLUMN_COUNT)) {
    throw new ImportRejection(
      `This file has more than ${formatCount(MAX_CSV_COLUMN_COUNT, 'column')}. Remove the ones you don't need and save it again.`,
    );
  }
}

/**
 * Returns the rows of a CSV file that are not blank, split at the delimiter whose first rows get the
 * highest `scoreSample`. Throws `ImportRejection` if the file cannot be read reliably.
 */
export function readCsv(
  bytes: Uint8Array,
  scoreSample: (rows: CsvRow[]) => number,
): CsvRow[] {
  const decodedText = decodeUtf8(bytes);
  if (decodedText === undefined) {
    throw new ImportRejection(
      "This file isn't UTF-8 text. Open it in your spreadsheet app, choose Save As or Export, and pick “CSV UTF-8”.",
    );
  }
  const text = normalizeText(decodedText);
  const delimiter = chooseDelimiter(text, scoreSample);
  const { data, errors } = parseText(text, delimiter, MAX_CSV_ROW_COUNT + 3);
  const [quoteError] = errors;
  if (quoteError) {
    throw new ImportRejection(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that has no pair or is in the middle of a cell, so the rows after it can't be told apart. Correct that row and try again.`,
    );
  }
  assertWithinLimits(data);
  return toRows(data);
}
