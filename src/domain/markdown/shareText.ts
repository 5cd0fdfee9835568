import type { Note } from '../notes/schemas';

/** Characters that start inline Markdown, and a heading's closing sequence. */
const TITLE_MARKUP = /[\\`*_~[<]|&(?=#?\w+;)|(?<=^|\s)#(?=#*$)/g;

/** Returns the note as a Markdown file: its title, if it has one, as a heading above the unchanged body. */
export function formatNoteAsMarkdown({
  title,
  body,
}: Pick<Note, 'title' | 'body'>): string {
  const heading = title.trim().replace(/\s+/g, ' ');
  return heading === ''
    ? body
    : `# ${heading.replace(TITLE_MARKUP, '\\$&')}\n\n${body}`;
}
