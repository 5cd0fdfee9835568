/** An integer number of hundredths of the display currency. */
export type MinorUnits = number;

export const MINOR_UNITS_PER_UNIT = 100;
export const MAX_AMOUNT: MinorUnits = 9_999_999_999;

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '−';
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

export interface MoneyFormat {
  symbol: string;
  isSymbolLeading: boolean;
  /** The locale's decimal separator, as `.` or `,`. */
  decimalSeparator: string;
  /** Formats `amount` with the symbol, omitting a zero fraction: `$45`, `$45.50`. */
  format: (amount: MinorUnits) => string;
  /** Formats `amount` with the symbol and two fraction digits: `$45.00`. */
  formatExact: (amount: MinorUnits) => string;
}

/** Wraps a right-to-left symbol in a bidirectional isolate, so that it cannot reorder digits. */
function isolateSymbol(symbol: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(symbol)
    ? `\u2068${symbol}\u2069`
    : symbol;
}

/** Creates the formatter for `locale`. Its `Intl` objects are slow to construct: reuse it. */
export function createMoneyFormat(locale: string, symbol: string): MoneyFormat {
  const wholeFormat = new Intl.NumberFormat(locale);
  const fractionFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
  });
  // Hermes has no `formatToParts` on iOS, so the layout is read from a formatted sample.
  const sample = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: 'EUR',
  })
    .format(1)
    .replace(DIRECTION_MARKS, '');
  const isSymbolLeading = /^(€|EUR)/.test(sample);
  const hasSpace = /\s/.test(sample) || /\p{L}\.?$/u.test(symbol);
  const separator = hasSpace ? NO_BREAK_SPACE : '';
  const label = isolateSymbol(symbol);

  function formatWith(numberFormat: Intl.NumberFormat, amount: MinorUnits) {
    const sign = amount < 0 ? MINUS_SIGN : '';
    const digits = numberFormat.format(Math.abs(amount) / MINOR_UNITS_PER_UNIT);
    return isSymbolLeading
      ? `${sign}${label}${separator}${digits}`
      : `${sign}${digits}${separator}${label}`;
  }

  return {
    symbol: label,
    isSymbolLeading,
    decimalSeparator: fractionFormat.format(1).includes(',') ? ',' : '.',
    format: amount =>
      formatWith(
        amount % MINOR_UNITS_PER_UNIT === 0 ? wholeFormat : fractionFormat,
        amount,
      ),
    formatExact: amount => formatWith(fractionFormat, amount),
  };
}

/** Returns `value / target`, or 0 if `target` is 0. */
export function getRatio(value: number, target: number): number {
  return target > 0 ? value / target : 0;
}

/**
 * Formats `ratio` as a percentage with at most one fraction digit.
 * Only exactly 0 is shown as 0%, and only exactly 1 as 100%.
 */
export function formatPercent(ratio: number, decimalSeparator = '.'): string {
  let tenths = Math.round(ratio * 1000);
  if (tenths === 0 && ratio > 0) {
    return `<0${decimalSeparator}1%`;
  }
  if (tenths === 1000) {
    tenths += Math.sign(ratio - 1);
  }
  return `${String(tenths / 10).replace('.', decimalSeparator)}%`;
}
