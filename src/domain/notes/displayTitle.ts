import { getPlainText, truncateText } from './plainText';
import { MAX_NOTE_TITLE_LENGTH, type Note } from './schemas';
import { scanLines, type SourceLine } from './sourceLines';

const UNTITLED = 'Untitled';
/** The length of a title taken from a line that is too long to be one. */
const EXCERPT_LENGTH = 40;
const LINK_OR_CELL = /\]\(|\]\[|\]:|:\/\/|www\.|\w@\w|<\w+:|\|/;
const HEADING_UNDERLINE = /^ {0,3}(=+|-+)\s*$/;

export interface DisplayTitle {
  /** Never empty. */
  text: string;
  /** The viewer renders `body.slice(bodyOffset)`: everything that `text` does not fully replace. */
  bodyOffset: number;
  /** True if `text` comes from a line that the viewer still renders, such as a checklist item. */
  isInBody: boolean;
  /** The start offset of the line that stands in for the title, if one does. */
  lineStart?: number;
}

/** Returns the start of `text`, up to a word boundary if there is one. */
function createExcerpt(text: string): string {
  const start = truncateText(text, EXCERPT_LENGTH);
  const spaceIndex = start.lastIndexOf(' ');
  return `${spaceIndex > 0 ? start.slice(0, spaceIndex) : start}…`;
}

function isReplaceable({ kind, content }: SourceLine): boolean {
  return (
    (kind === 'heading' || kind === 'paragraph') &&
    content.length <= MAX_NOTE_TITLE_LENGTH &&
    !LINK_OR_CELL.test(content)
  );
}

function getBodyOffset(
  body: string,
  line: SourceLine,
  nextLine: SourceLine | undefined,
): number {
  const isUnderlined =
    line.kind === 'paragraph' &&
    nextLine?.kind === 'rule' &&
    HEADING_UNDERLINE.test(body.slice(nextLine.start, nextLine.end));
  return isUnderlined ? nextLine.end : line.end;
}

/** Returns the note's title or, if that is blank, the first line of its body that has text. */
export function getDisplayTitle({
  title,
  body,
}: Pick<Note, 'title' | 'body'>): DisplayTitle {
  if (title.trim() !== '') {
    return { text: title.trim(), bodyOffset: 0, isInBody: false };
  }
  const lines = scanLines(body);
  for (const line of lines) {
    const text = getPlainText(line);
    if (text === '') {
      continue;
    }
    const isInBody =
      !isReplaceable(line) || body.slice(0, line.start).trim() !== '';
    return {
      text: text.length > MAX_NOTE_TITLE_LENGTH ? createExcerpt(text) : text,
      bodyOffset: isInBody ? 0 : getBodyOffset(body, line, lines.next().value),
      isInBody,
      lineStart: line.start,
    };
  }
  return { text: UNTITLED, bodyOffset: 0, isInBody: false };
}
