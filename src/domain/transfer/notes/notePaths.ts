/** Bear and Ulysses store a note as `<title>.textbundle/text.md`. */
const EXTENSION = /(\.textbundle\/text)?\.\w+$/i;
/** Notion appends the page id to the name of each file and directory. */
const PAGE_ID = / [\da-f]{32}$/i;

/** Returns the names that the user gave to the directories of a note file and, last, to the note. */
export function splitNotePath(path: string): string[] {
  return path
    .normalize()
    .replace(EXTENSION, '')
    .split('/')
    .map(name => name.replace(PAGE_ID, '').trim());
}
