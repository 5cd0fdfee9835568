import type { IsoDate } from '../../utils/dates';
import type { AppData, CollectionName } from '../appData';

export const BACKUP_APP_ID = 'notes-budget-expense';
export const BACKUP_MIME_TYPE = 'application/json';
export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export interface Backup {
  exportedAt: string;
  data: AppData;
}

/** What the user calls the records of each collection. */
export const RECORD_LABELS: Record<
  CollectionName,
  { singular: string; plural: string }
> = {
  notes: { singular: 'Note', plural: 'Notes' },
  noteCategories: { singular: 'Note category', plural: 'Note categories' },
  projects: { singular: 'Project', plural: 'Projects' },
  budgetItems: { singular: 'Budget item', plural: 'Budget items' },
  budgetCategories: {
    singular: 'Budget category',
    plural: 'Budget categories',
  },
  expenses: { singular: 'Expense', plural: 'Expenses' },
  expenseCategories: {
    singular: 'Expense category',
    plural: 'Expense categories',
  },
  goals: { singular: 'Goal', plural: 'Goals' },
  recurringExpenses: {
    singular: 'Repeating expense',
    plural: 'Repeating expenses',
  },
};

/** A backup that cannot be read or written. `message` names the cause and is shown to the user. */
export class BackupError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'BackupError';
  }
}

export function getBackupFileName(date: IsoDate): string {
  return `ringleaf-backup-${date}.json`;
}
