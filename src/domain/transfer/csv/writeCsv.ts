import Papa from 'papaparse';
import { MINOR_UNITS_PER_UNIT, type MinorUnits } from '../../../utils/money';
import { FORMULA_START } from './textEscaping';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\ufeff';

/** Formats a non-negative `amount` with two fraction digits and no grouping or symbol. */
export function formatCsvAmount(
  amount: MinorUnits,
  decimalSeparator: string,
): string {
  return (amount / MINOR_UNITS_PER_UNIT)
    .toFixed(2)
    .replace('.', decimalSeparator);
}

/** Encodes `rows` for a spreadsheet, which expects semicolons where `decimalSeparator` is a comma. */
export function writeCsv(
  rows: string[][],
  decimalSeparator: string,
): Uint8Array {
  const text = Papa.unparse(rows, {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    escapeFormulae: FORMULA_START,
    // By default, LibreOffice splits at commas, semicolons and tabs alike.
    quotes: (cell: string) => /[,;\t]/.test(cell),
  });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
