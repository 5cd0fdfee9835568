import { addToDate, countDaysBetween, type IsoDate } from '../../utils/dates';
import type { Frequency, RecurringExpense } from './schemas';

export type Schedule = Pick<RecurringExpense, 'frequency' | 'startDate'>;

const UNITS = { weekly: 'week', monthly: 'month', yearly: 'year' } as const;
const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** Always adds to `startDate`, so the anchor day returns after a short month. */
function getOccurrenceDate(schedule: Schedule, index: number): IsoDate {
  return addToDate(schedule.startDate, index, UNITS[schedule.frequency]);
}

/** Counts whole weeks, or differences of the calendar month or year. */
function countPeriods(frequency: Frequency, start: IsoDate, end: IsoDate) {
  if (frequency === 'weekly') {
    return Math.floor(countDaysBetween(start, end) / DAYS_PER_WEEK);
  }
  const yearCount = Number(end.slice(0, 4)) - Number(start.slice(0, 4));
  const monthCount = Number(end.slice(5, 7)) - Number(start.slice(5, 7));
  return frequency === 'yearly'
    ? yearCount
    : yearCount * MONTHS_PER_YEAR + monthCount;
}

/** Returns the index of the first occurrence after `date`, in constant time. */
function getIndexAfter(schedule: Schedule, date: IsoDate): number {
  if (date < schedule.startDate) {
    return 0;
  }
  const index = countPeriods(schedule.frequency, schedule.startDate, date);
  return getOccurrenceDate(schedule, index) > date ? index : index + 1;
}

export function getDateAfter(schedule: Schedule, date: IsoDate): IsoDate {
  return getOccurrenceDate(schedule, getIndexAfter(schedule, date));
}

/** Lists the occurrence dates that are later than `after`, up to and including `through`. */
export function listDatesBetween(
  schedule: Schedule,
  after: IsoDate,
  through: IsoDate,
): IsoDate[] {
  const firstIndex = getIndexAfter(schedule, after);
  const length = getIndexAfter(schedule, through) - firstIndex;
  return Array.from({ length }, (_, offset) =>
    getOccurrenceDate(schedule, firstIndex + offset),
  );
}
