import { ALL_NOTES, type NoteFilter } from '../domain/notes/noteList';
import type { Note, NoteCategory } from '../domain/notes/schemas';
import { removeRecord, upsertRecord } from '../utils/records';
import type { AppStore } from './types';

export interface NotesSlice {
  /** The selected chip of the Notes page. Not stored; read it through `resolveNoteFilter`. */
  noteFilter: NoteFilter;
  setNoteFilter: (noteFilter: NoteFilter) => void;
  /** Inserts or replaces `note` as given; the caller sets `updatedAt`. */
  saveNote: (note: Note) => void;
  removeNote: (noteId: string) => void;
  toggleNoteStar: (noteId: string) => void;
  moveNote: (noteId: string, categoryId: string | null) => void;
  saveNoteCategory: (category: NoteCategory) => void;
  /** Keeps the category's notes, without a category. */
  removeNoteCategory: (categoryId: string) => void;
}

export function createNotesSlice({ setState }: AppStore): NotesSlice {
  function changeNote(noteId: string, change: (note: Note) => Note): void {
    setState(({ notes }) => ({
      notes: notes.map(note => (note.id === noteId ? change(note) : note)),
    }));
  }

  return {
    noteFilter: ALL_NOTES,
    setNoteFilter: noteFilter => setState({ noteFilter }),
    saveNote: note =>
      setState(({ notes }) => ({ notes: upsertRecord(notes, note) })),
    removeNote: noteId =>
      setState(({ notes }) => ({ notes: removeRecord(notes, noteId) })),
    toggleNoteStar: noteId =>
      changeNote(noteId, note => ({ ...note, starred: !note.starred })),
    moveNote: (noteId, categoryId) =>
      changeNote(noteId, note => ({ ...note, categoryId })),
    saveNoteCategory: category =>
      setState(({ noteCategories }) => ({
        noteCategories: upsertRecord(noteCategories, category),
      })),
    removeNoteCategory: categoryId =>
      setState(({ notes, noteCategories }) => ({
        noteCategories: removeRecord(noteCategories, categoryId),
        notes: notes.map(note =>
          note.categoryId === categoryId ? { ...note, categoryId: null } : note,
        ),
      })),
  };
}
