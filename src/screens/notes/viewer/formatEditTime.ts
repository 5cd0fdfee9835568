import {
  countDaysBetween,
  formatShortDate,
  toIsoDate,
  type IsoDate,
} from '../../../utils/dates';

const RECENT_DAY_NAMES = ['today', 'yesterday'];

export function createTimeFormat(locale: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** Formats `timestamp` as "Edited today, 9:12 AM" or, before yesterday, as "Edited Jun 12". */
export function formatEditTime(
  timestamp: string,
  today: IsoDate,
  timeFormat: Intl.DateTimeFormat,
): string {
  const time = new Date(timestamp);
  const date = toIsoDate(time);
  const dayName = RECENT_DAY_NAMES[countDaysBetween(date, today)];
  return dayName === undefined
    ? `Edited ${formatShortDate(date, today)}`
    : `Edited ${dayName}, ${timeFormat.format(time)}`;
}
