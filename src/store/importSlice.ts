import type { AppData } from '../domain/appData';
import type { AppStore } from './types';

export interface ImportSlice {
  importNotes: (additions: Pick<AppData, 'notes' | 'noteCategories'>) => void;
}

export function createImportSlice({ setState }: AppStore): ImportSlice {
  return {
    importNotes: additions =>
      setState(({ notes, noteCategories }) => ({
        notes: notes.concat(additions.notes),
        noteCategories: noteCategories.concat(additions.noteCategories),
      })),
  };
}
