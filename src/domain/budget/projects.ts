import { countDaysBetween, type IsoDate } from '../../utils/dates';
import { findRecord } from '../../utils/records';
import { compareStrings, formatCount } from '../../utils/text';
import type { Project, ProjectType } from './schemas';

export const PROJECT_TYPE_LABELS: Record<ProjectType, string> = {
  wedding: 'Wedding',
  vacation: 'Vacation',
  remodel: 'Home remodel',
  custom: 'Custom',
};

/** Orders `projects` by creation, oldest first. */
export function sortProjects(projects: readonly Project[]): Project[] {
  return [...projects].sort(
    (left, right) =>
      compareStrings(left.createdAt, right.createdAt) ||
      compareStrings(left.id, right.id),
  );
}

/** Falls back to the first project if `selectedProjectId` is null or stale. */
export function findSelectedProject(
  projects: readonly Project[],
  selectedProjectId: string | null,
): Project | undefined {
  return findRecord(projects, selectedProjectId) ?? sortProjects(projects)[0];
}

/** Formats the distance from `today` to `date`: "today", "in 153 days", "3 days ago". */
export function formatCountdown(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  switch (dayCount) {
    case -1:
      return 'yesterday';
    case 0:
      return 'today';
    case 1:
      return 'tomorrow';
    default: {
      const days = formatCount(Math.abs(dayCount), 'day');
      return dayCount > 0 ? `in ${days}` : `${days} ago`;
    }
  }
}
