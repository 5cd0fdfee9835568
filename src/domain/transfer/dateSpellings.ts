import { addToDate, isIsoDate, type IsoDate } from '../../utils/dates';
import { foldText } from '../../utils/folding';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text means in each order. An order that gives no real date is undefined. */
export type DateReadings = Partial<Record<DateOrder, IsoDate>>;

const MAX_DATE_LENGTH = 60;
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 70;
const SPREADSHEET_EPOCH = '1899-12-30';

/** Folded month name prefixes in English, German, French, Spanish, Portuguese, Italian and Dutch. */
const MONTH_NAMES = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|maa|mrz|mrt)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|out|ott)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

/** Folded weekday names in English, German, French, Spanish and Portuguese. */
const WEEKDAY_NAMES = `
  monday tuesday wednesday thursday friday saturday sunday
  montag dienstag mittwoch donnerstag freitag samstag sonntag
  lundi mardi mercredi jeudi vendredi samedi dimanche
  lunes martes miercoles jueves viernes sabado domingo
  segunda terca quarta quinta sexta`.split(/\s+/);

const TIME_OF_DAY = /(t|,? +((at|um|a|as) )?)\d{1,2}[:h]\d\d.*$/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th|er)\b/;
const PART_SEPARATOR = / de |-feira|[-/.,'\s年月日년월일]/;
const DAY_OR_MONTH = /^\d\d?$/;
const YEAR = /^(19|20)?\d\d$/;

function buildDate(year = '', month = '', day = ''): IsoDate | undefined {
  if (!YEAR.test(year)) {
    return undefined;
  }
  const century = Number(year) < FIRST_TWO_DIGIT_YEAR_OF_1900S ? '20' : '19';
  const date = `${year.padStart(4, century)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : undefined;
}

function readInEveryOrder(date: IsoDate | undefined): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function toMonthNumber(name: string): string {
  return String(MONTH_NAMES.findIndex(pattern => pattern.test(name)) + 1);
}

function readParts([
  first = '',
  second = '',
  third = '',
]: string[]): DateReadings {
  if (/^[a-z]+$/.test(first)) {
    return readInEveryOrder(buildDate(third, toMonthNumber(first), second));
  }
  const hasMonthName = /^[a-z]+$/.test(second);
  const month = hasMonthName ? toMonthNumber(second) : second;
  if (!DAY_OR_MONTH.test(first)) {
    return readInEveryOrder(buildDate(first, month, third));
  }
  if (hasMonthName) {
    return readInEveryOrder(buildDate(third, month, first));
  }
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: buildDate(first, second, third),
  };
}

/** Counts the parts, because `mar` abbreviates both a month and a weekday. */
function startsWithWeekday([first = '', ...otherParts]: string[]): boolean {
  return (
    otherParts.length === 3 &&
    WEEKDAY_NAMES.some(name => name.startsWith(first))
  );
}

/** Reads a spelled date. A time of day and its zone are ignored: the day is the one written. */
export function readDateSpelling(text: string): DateReadings {
  if (isIsoDate(text)) {
    return readInEveryOrder(YEAR.test(text.slice(0, 4)) ? text : undefined);
  }
  if (text.length > MAX_DATE_LENGTH) {
    return {};
  }
  const parts = foldText(text)
    .replace(TIME_OF_DAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d?)([a-z]+)(\d+)$/, '$1-$2-$3')
    .split(PART_SEPARATOR)
    .filter(Boolean);
  const dateParts = startsWithWeekday(parts) ? parts.slice(1) : parts;
  return dateParts.length === 3 ? readParts(dateParts) : {};
}

/** Reads a cell of a date column, where a spreadsheet may have left a serial day number. */
export function readDateCell(text: string): DateReadings {
  const serialDay = /^([3-6]\d{4})([.,]\d+)?$/.exec(text)?.[1];
  return serialDay
    ? readInEveryOrder(addToDate(SPREADSHEET_EPOCH, Number(serialDay), 'day'))
    : readDateSpelling(text);
}

/** Returns the distinct dates that `readings` can mean in `orders`. */
export function getPossibleDates(
  readings: DateReadings,
  orders: readonly DateOrder[] = DATE_ORDERS,
): IsoDate[] {
  return [...new Set(orders.flatMap(order => readings[order] ?? []))];
}

export function hasDate(readings: DateReadings): boolean {
  return Boolean(
    readings.dayFirst ?? readings.monthFirst ?? readings.yearFirst,
  );
}
