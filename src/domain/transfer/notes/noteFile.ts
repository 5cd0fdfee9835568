import { toSafeFileName } from '../../../utils/fileNames';
import { formatCount, isSameName, isWithinLength } from '../../../utils/text';
import {
  decodeUtf8,
  normalizeText,
  shortenText,
  toQuote,
} from '../../fileText';
import {
  MAX_NOTE_BODY_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
  type Note,
} from '../../notes/schemas';
import type { ImportRemark } from '../importReport';
import { formatFrontMatter, splitFrontMatter } from './frontMatter';
import { readNoteFields } from './noteFields';
import { splitNotePath } from './notePaths';

export interface NoteFile {
  /** The file's name, or its path inside an archive. */
  path: string;
  bytes: Uint8Array;
  directoryName?: string;
  modifiedAt?: string;
}

interface ParsedNote {
  content: Omit<Note, 'id' | 'categoryId'>;
  categoryName?: string;
  adjustments: ImportRemark[];
}

export const TOO_LONG_REASON = `Longer than ${formatCount(MAX_NOTE_BODY_LENGTH, 'character')}`;
const NOT_UTF8_REASON =
  'Not UTF-8 text. Open it in a text editor and save it with the encoding “UTF-8”';
const UNREAD_BLOCK_REASON =
  "The front matter isn't understood and stays in the text";
const COMMENT_REASON =
  'The front matter has text after a #, so it stays in the text';
const SHORTENED_REASON = `The title is shortened to ${MAX_NOTE_TITLE_LENGTH} characters`;

const FIRST_HEADING = /^#{1,3} +(.+)/;

/** Removes what editors add or change on saving: line endings and outer blank lines. */
export function normalizeBody(text: string): string {
  return normalizeText(text)
    .replace(/^\s*\n/, '')
    .trimEnd();
}

/** Returns the file's name, or no title if the heading that opens `body` says the same. */
function getTitleFromPath(path: string, body: string): string {
  const name = splitNotePath(path).pop() ?? '';
  const heading = FIRST_HEADING.exec(body)?.[1] ?? '';
  return isSameName(toSafeFileName(heading, ''), toSafeFileName(name, ''))
    ? ''
    : name;
}

export function formatNoteFile(note: Note, categoryName?: string): string {
  const isVerbatim = note.body !== normalizeBody(note.body);
  const frontMatter = formatFrontMatter({
    title: note.title,
    created: note.createdAt,
    updated: note.updatedAt,
    starred: note.starred,
    category: categoryName,
    verbatim: isVerbatim || undefined,
  });
  return frontMatter + (isVerbatim ? note.body : `\n${note.body}\n`);
}

/** Reads a Markdown or text file, or says why it is skipped. `now` dates a note that gives no date. */
export function parseNoteFile(
  { path, bytes, directoryName, modifiedAt }: NoteFile,
  now: string,
): ParsedNote | ImportRemark {
  const text = decodeUtf8(bytes);
  if (text === undefined) {
    return { source: path, reason: NOT_UTF8_REASON };
  }
  if (text.trim() === '') {
    return { source: path, reason: 'The file is empty' };
  }
  const frontMatter = splitFrontMatter(text);
  const fields =
    frontMatter?.fields &&
    readNoteFields(frontMatter.fields, directoryName === undefined);
  const content =
    fields && !frontMatter.hasComment ? frontMatter.content : text;
  const body = fields?.isVerbatim ? content : normalizeBody(content);
  if (!isWithinLength(body, MAX_NOTE_BODY_LENGTH)) {
    return { source: path, reason: TOO_LONG_REASON };
  }

  const fullTitle = fields?.title ?? getTitleFromPath(path, body);
  const title = shortenText(fullTitle, MAX_NOTE_TITLE_LENGTH);
  const createdAt = fields?.createdAt ?? fields?.updatedAt ?? modifiedAt ?? now;
  const updatedAt = fields?.updatedAt ?? createdAt;

  const adjustments: ImportRemark[] = [];
  if (frontMatter && !fields) {
    adjustments.push({ source: path, reason: UNREAD_BLOCK_REASON });
  }
  if (fields && frontMatter.hasComment) {
    adjustments.push({ source: path, reason: COMMENT_REASON });
  } else if (fields && fields.omittedKeys.length > 0) {
    const source = `${path}: ${fields.omittedKeys.map(toQuote).join(', ')}`;
    adjustments.push({ source, reason: "Some front matter isn't kept" });
  }
  if (title !== fullTitle) {
    adjustments.push({ source: path, reason: SHORTENED_REASON });
  }
  const starred = fields?.starred ?? false;
  return {
    content: { title, body, starred, createdAt, updatedAt },
    categoryName: fields?.categoryName ?? directoryName,
    adjustments,
  };
}
