import {
  countDaysBetween,
  formatDate,
  formatRelativeDate,
  toIsoDate,
  type IsoDate,
} from '../../utils/dates';
import { findRecord } from '../../utils/records';
import { compareNames, compareStrings } from '../../utils/text';
import type { Note, NoteCategory } from './schemas';

const DAYS_PER_WEEK = 7;

export type NoteFilter =
  | { kind: 'all' }
  | { kind: 'starred' }
  | { kind: 'category'; categoryId: string };

export const ALL_NOTES: NoteFilter = { kind: 'all' };

/** Returns `filter`, or the filter for all notes if its category no longer exists. */
export function resolveNoteFilter(
  filter: NoteFilter,
  categories: readonly NoteCategory[],
): NoteFilter {
  return filter.kind === 'category' &&
    !findRecord(categories, filter.categoryId)
    ? ALL_NOTES
    : filter;
}

export function filterNotes(
  notes: readonly Note[],
  filter: NoteFilter,
): readonly Note[] {
  switch (filter.kind) {
    case 'all':
      return notes;
    case 'starred':
      return notes.filter(note => note.starred);
    case 'category':
      return notes.filter(note => note.categoryId === filter.categoryId);
  }
}

/** Orders starred notes first, then by most recent update. */
export function sortNotes(notes: readonly Note[]): Note[] {
  return [...notes].sort(
    (left, right) =>
      Number(right.starred) - Number(left.starred) ||
      compareStrings(right.updatedAt, left.updatedAt) ||
      compareStrings(left.id, right.id),
  );
}

export function sortNoteCategories(
  categories: readonly NoteCategory[],
): NoteCategory[] {
  return [...categories].sort((left, right) =>
    compareNames(left.name, right.name),
  );
}

/** Formats `timestamp` as "Today", "Yesterday", a weekday of the past week, or a short date. */
export function formatNoteDate(timestamp: string, today: IsoDate): string {
  const date = toIsoDate(new Date(timestamp));
  const dayCount = countDaysBetween(date, today);
  return dayCount > 1 && dayCount < DAYS_PER_WEEK
    ? formatDate(date, 'ddd')
    : formatRelativeDate(date, today);
}
