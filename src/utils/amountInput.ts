import { MAX_AMOUNT, MINOR_UNITS_PER_UNIT, type MinorUnits } from './money';

/** The result of parsing an amount: exactly one of `amount` and `error` is defined. */
export type ParsedAmount =
  | { amount: MinorUnits; error?: undefined }
  | { amount?: undefined; error: string };

const NOT_A_NUMBER = { error: 'Enter an amount in digits' };
const NEGATIVE = { error: "An amount can't be negative" };
const TOO_MANY_DECIMALS = { error: 'Use at most two decimals' };
const MISPLACED_SEPARATOR = { error: 'Check the commas and points' };
const MISPLACED_SPACE = { error: 'Check the spaces between the digits' };
const TOO_LARGE = { error: 'Enter an amount below 100 million' };

/** Code points of the digit zero in the Arabic-Indic, Persian, Devanagari and Bengali scripts. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const NON_LATIN_DIGIT =
  /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;
const ARABIC_DECIMAL_SEPARATOR = '٫';
/** Characters that only ever group digits, and bidirectional control characters. */
const IGNORED_CHARACTERS = /[\s'’٬\u061c\u200e\u200f\u2066-\u2069]/g;
/** A currency sign or code before the number: `$`, `R$`, `CHF`, `Rs.`. */
const LEADING_CURRENCY = /^(\p{L}{0,3}\p{Sc}|\p{L}{2,3}\.?|\p{Lu})/u;
/** A currency sign or code after the number: `€`, `zł`, `kr.`. A single letter (`5k`) is not one. */
const TRAILING_CURRENCY = /(\p{L}{0,3}\p{Sc}|\p{L}{2,3}\.?|[円元원])$/u;
/** An abbreviation of thousand, million or billion, which would pass as a currency code. */
const MAGNITUDE_SUFFIX =
  /\d(mil|mio|mi|mn|mln|bn|mrd|tsd|tys|rb|jt|lac|тыс|млн)\.?$/i;
/** A space between digits that does not precede a group of three, as in `3 50`. */
const UNGROUPED_DIGITS = /\d\s+(\d\d?|\d{4,})(?!\d)/;
const NUMBER = /^[.,٫]?\d[\d.,٫]*$/;
/** Digits without grouping, or grouped in thousands or in the Indian style. */
const GROUPED_INTEGER =
  /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3}|[1-9]\d{0,2}(\.\d{3})+)$/;

function toLatinDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(candidate => codePoint < candidate + 10);
  return String(codePoint - (zero ?? 0));
}

/** Returns the index of the decimal separator in `number`, or its length if it has none. */
function findDecimalIndex(number: string, decimalSeparator: string): number {
  if (number.includes(ARABIC_DECIMAL_SEPARATOR)) {
    return number.indexOf(ARABIC_DECIMAL_SEPARATOR);
  }
  const index = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  if (index === -1) {
    return number.length;
  }
  if (number.includes('.') && number.includes(',')) {
    return index;
  }
  const separator = number.charAt(index);
  const isRepeated = number.indexOf(separator) !== index;
  const precedesThreeDigits = number.length - index - 1 === 3;
  const isGrouping =
    isRepeated || (precedesThreeDigits && separator !== decimalSeparator);
  return isGrouping ? number.length : index;
}

/**
 * Parses typed or pasted `text`; blank text is 0. Either separator can be the decimal one.
 * `decimalSeparator` only decides a single separator before exactly three digits.
 */
export function parseAmount(
  text: string,
  decimalSeparator: string,
): ParsedAmount {
  const latinText = text.replace(NON_LATIN_DIGIT, toLatinDigit);
  const compactText = latinText.replace(IGNORED_CHARACTERS, '');
  if (/^[.,٫]?$/.test(compactText)) {
    return { amount: 0 };
  }
  const number = compactText
    .replace(LEADING_CURRENCY, '')
    .replace(TRAILING_CURRENCY, '');
  if (!NUMBER.test(number) || MAGNITUDE_SUFFIX.test(compactText)) {
    return /^[-−]/.test(number) ? NEGATIVE : NOT_A_NUMBER;
  }
  if (UNGROUPED_DIGITS.test(latinText)) {
    return MISPLACED_SPACE;
  }

  const decimalIndex = findDecimalIndex(number, decimalSeparator);
  const integer = number.slice(0, decimalIndex);
  const fraction = number.slice(decimalIndex + 1);
  if (!GROUPED_INTEGER.test(integer) || /\D/.test(fraction)) {
    return MISPLACED_SEPARATOR;
  }
  if (fraction.length > 2) {
    return TOO_MANY_DECIMALS;
  }
  const amount = Number(integer.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return amount > MAX_AMOUNT ? TOO_LARGE : { amount };
}

/** Formats `amount` for a text field, without grouping. 0 is an empty field. */
export function formatAmountInput(
  amount: MinorUnits,
  decimalSeparator: string,
): string {
  const units = Math.floor(amount / MINOR_UNITS_PER_UNIT);
  const fraction = amount % MINOR_UNITS_PER_UNIT;
  if (fraction === 0) {
    return units === 0 ? '' : String(units);
  }
  return `${units}${decimalSeparator}${String(fraction).padStart(2, '0')}`;
}

/** Returns the field text after adding `increment`, or undefined if `text` is invalid or the sum is too large. */
export function addToAmountInput(
  text: string,
  increment: MinorUnits,
  decimalSeparator: string,
): string | undefined {
  const { amount } = parseAmount(text, decimalSeparator);
  if (amount === undefined || amount + increment > MAX_AMOUNT) {
    return undefined;
  }
  return formatAmountInput(amount + increment, decimalSeparator);
}
