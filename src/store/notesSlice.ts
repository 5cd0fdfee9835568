import type { Note } from '../domain/notes/schemas';
import { removeRecord, upsertRecord } from '../utils/records';
import type { AppStore } from './types';

export type NoteFilter =
  | { kind: 'all' }
  | { kind: 'starred' }
  | { kind: 'category'; categoryId: string };

export interface NotesSlice {
  /** The selected chip of the Notes page. Not stored. */
  noteFilter: NoteFilter;
  setNoteFilter: (noteFilter: NoteFilter) => void;
  /** Inserts or replaces `note` as given; the caller sets `updatedAt`. */
  saveNote: (note: Note) => void;
  removeNote: (noteId: string) => void;
  toggleNoteStar: (noteId: string) => void;
}

export function createNotesSlice({ setState }: AppStore): NotesSlice {
  return {
    noteFilter: { kind: 'all' },
    setNoteFilter: noteFilter => setState({ noteFilter }),
    saveNote: note =>
      setState(({ notes }) => ({ notes: upsertRecord(notes, note) })),
    removeNote: noteId =>
      setState(({ notes }) => ({ notes: removeRecord(notes, noteId) })),
    toggleNoteStar: noteId =>
      setState(({ notes }) => ({
        notes: notes.map(note =>
          note.id === noteId ? { ...note, starred: !note.starred } : note,
        ),
      })),
  };
}
