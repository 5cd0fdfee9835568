import moment from 'moment';

/** A calendar day in the device's time zone: `YYYY-MM-DD`. */
export type IsoDate = string;
/** A calendar month: `YYYY-MM`. */
export type MonthKey = string;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_KEY_FORMAT = 'YYYY-MM';
const ISO_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH_DAY_COUNT = 28;

/** Returns whether `text` is a `YYYY-MM-DD` date that exists in the calendar. */
export function isIsoDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) {
    return false;
  }
  const dayOfMonth = getDayOfMonth(text);
  return (
    dayOfMonth <= SHORTEST_MONTH_DAY_COUNT ||
    dayOfMonth <= getDayCount(getMonthKey(text))
  );
}

export function toIsoDate(date: Date): IsoDate {
  return moment(date).format(ISO_DATE_FORMAT);
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: IsoDate): Date {
  return moment(date, ISO_DATE_FORMAT).toDate();
}

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

export function getMonthKey(date: IsoDate): MonthKey {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getDayCount(month: MonthKey): number {
  const year = Number(month.slice(0, 4));
  const monthNumber = Number(month.slice(5));
  // Day 0 of the following month is the last day of `month`.
  return new Date(Date.UTC(year, monthNumber, 0)).getUTCDate();
}

/** Adds `count` units to `date`. A day that the target month lacks becomes its last day. */
export function addToDate(
  date: IsoDate,
  count: number,
  unit: 'day' | 'week' | 'month' | 'year',
): IsoDate {
  return moment.utc(date).add(count, unit).format(ISO_DATE_FORMAT);
}

export function addMonths(month: MonthKey, count: number): MonthKey {
  return moment.utc(month).add(count, 'month').format(MONTH_KEY_FORMAT);
}

/** Returns the number of days from `start` to `end`; negative if `end` is earlier. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return moment.utc(end).diff(moment.utc(start), 'day');
}

/** Formats a day or a month with a moment `pattern`. */
export function formatDate(date: IsoDate, pattern: string): string {
  return moment.utc(date).format(pattern);
}

export function formatMonth(month: MonthKey): string {
  return formatDate(month, 'MMMM YYYY');
}

/** Formats `date` as "Jun 12", with the year if it differs from the year of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'MMM D' : 'MMM D, YYYY');
}

/** Formats `date` as "Today", "Yesterday" or a short date. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  if (date === today) {
    return 'Today';
  }
  return countDaysBetween(date, today) === 1
    ? 'Yesterday'
    : formatShortDate(date, today);
}
