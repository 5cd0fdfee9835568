import type { AppData } from '../domain/appData';
import { appendNewRecords } from '../utils/records';
import type { AppStore } from './types';

/** Imports only add: a record whose id is already in use is left out. */
export interface ImportSlice {
  importNotes: (additions: Pick<AppData, 'notes' | 'noteCategories'>) => void;
  importExpenses: (
    additions: Pick<AppData, 'expenses' | 'expenseCategories'>,
  ) => void;
}

export function createImportSlice({ setState }: AppStore): ImportSlice {
  return {
    importNotes: ({ notes, noteCategories }) =>
      setState(state => ({
        notes: appendNewRecords(state.notes, notes),
        noteCategories: appendNewRecords(state.noteCategories, noteCategories),
      })),
    importExpenses: ({ expenses, expenseCategories }) =>
      setState(state => ({
        expenses: appendNewRecords(state.expenses, expenses),
        expenseCategories: appendNewRecords(
          state.expenseCategories,
          expenseCategories,
        ),
      })),
  };
}
