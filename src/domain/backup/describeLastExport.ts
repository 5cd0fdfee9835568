import {
  countDaysBetween,
  formatShortDate,
  toIsoDate,
  type IsoDate,
} from '../../utils/dates';

const MAX_RELATIVE_DAY_COUNT = 30;

export function describeLastExport(
  exportedAt: string | null,
  today: IsoDate,
): string {
  if (exportedAt === null) {
    return 'Not exported yet';
  }
  const date = toIsoDate(new Date(exportedAt));
  const dayCount = countDaysBetween(date, today);
  if (dayCount < 0 || dayCount > MAX_RELATIVE_DAY_COUNT) {
    return `Last exported ${formatShortDate(date, today)}`;
  }
  const relativeDay =
    ['today', 'yesterday'][dayCount] ?? `${dayCount} days ago`;
  return `Last exported ${relativeDay}`;
}
