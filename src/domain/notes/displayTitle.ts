import { parseDocument } from '../markdown/parseDocument';
import { readPlainLines } from '../markdown/plainLines';
import { truncateText } from '../markdown/textSlices';
import { MAX_NOTE_TITLE_LENGTH, type Note } from './schemas';

export const UNTITLED = 'Untitled';
/** The number of characters in which the first line with text is looked for. */
const PARSED_LENGTH = 1000;
/** The length of a title taken from a line that is too long to be one. */
const EXCERPT_LENGTH = 40;
const LINK_OR_CELL = /\]\(|\]\[|\]:|:\/\/|www\.|\w@\w|<\w+:|\|/;
/** The first line that is not blank, with its terminator and the underline of a heading. */
const FIRST_LINE =
  /^\s*(?:#{1,6}[ \t][^\r\n]*|[^\r\n]*(?:\r?\n {0,3}(?:=+|-+)[ \t]*(?![^\r\n]))?)\r?\n?/;

export interface DisplayTitle {
  /** Never empty. */
  text: string;
  /** The viewer renders `body.slice(bodyOffset)`: everything that `text` does not fully replace. */
  bodyOffset: number;
  /** True if `text` comes from a line that the viewer still renders, such as a checklist item. */
  isInBody: boolean;
}

/** Returns the start of `text`, up to a word boundary if there is one. */
function createExcerpt(text: string): string {
  const start = truncateText(text, EXCERPT_LENGTH);
  const spaceIndex = start.lastIndexOf(' ');
  return `${spaceIndex > 0 ? start.slice(0, spaceIndex) : start}…`;
}

/** Returns whether a title with `text` shows everything that the source `line` would. */
function isReplaceable(line: string, text: string): boolean {
  const document = parseDocument(line);
  return (
    text.length <= MAX_NOTE_TITLE_LENGTH &&
    !LINK_OR_CELL.test(line) &&
    document.rows.every(
      ({ block, containers }) =>
        containers.length === 0 && block.kind !== 'code',
    ) &&
    readPlainLines(document).next().value?.text === text
  );
}

/** Returns the note's title or, if that is blank, the first line of its body that has text. */
export function getDisplayTitle({
  title,
  body,
}: Pick<Note, 'title' | 'body'>): DisplayTitle {
  if (title.trim() !== '') {
    return { text: title.trim(), bodyOffset: 0, isInBody: false };
  }
  const blankLength = body.length - body.trimStart().length;
  const source = truncateText(body, blankLength + PARSED_LENGTH);
  const text = readPlainLines(parseDocument(source)).next().value?.text;
  if (text === undefined) {
    return { text: UNTITLED, bodyOffset: 0, isInBody: false };
  }
  const [firstLine = ''] = FIRST_LINE.exec(source) ?? [];
  const isWholeLine = firstLine.length < source.length || source === body;
  if (isWholeLine && isReplaceable(firstLine, text)) {
    return { text, bodyOffset: firstLine.length, isInBody: false };
  }
  return {
    text: text.length > MAX_NOTE_TITLE_LENGTH ? createExcerpt(text) : text,
    bodyOffset: 0,
    isInBody: true,
  };
}
