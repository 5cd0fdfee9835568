import { createId } from '../../utils/id';
import type { NoteFilter } from './noteList';
import type { Note } from './schemas';

/** The fields that the editor changes. */
export type NoteDraft = Pick<Note, 'title' | 'body' | 'categoryId'>;

/** Returns an empty note that `filter` shows, so that it appears in the list it was created from. */
export function createBlankNote(filter: NoteFilter, timestamp: string): Note {
  return {
    id: createId(),
    title: '',
    body: '',
    categoryId: filter.kind === 'category' ? filter.categoryId : null,
    starred: filter.kind === 'starred',
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function isBlankDraft({ title, body }: NoteDraft): boolean {
  return title.trim() === '' && body.trim() === '';
}

/** Returns `note` itself if `draft` changes nothing. Only a change of text sets `updatedAt`. */
export function applyDraft(
  note: Note,
  draft: NoteDraft,
  timestamp: string,
): Note {
  if (note.title !== draft.title || note.body !== draft.body) {
    return { ...note, ...draft, updatedAt: timestamp };
  }
  return note.categoryId === draft.categoryId ? note : { ...note, ...draft };
}
