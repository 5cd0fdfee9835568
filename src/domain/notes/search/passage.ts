import { foldText } from '../../../utils/folding';
import { getInlineText } from '../../markdown/parseInline';
import { getCellsText } from '../../markdown/plainLines';
import { truncateText } from '../../markdown/textSlices';
import { getNoteSummary } from '../noteSummary';
import { appendLine, PREVIEW_LENGTH } from '../previewText';
import type { Note } from '../schemas';
import { scanLines, type SourceLine } from '../sourceLines';
import { findMatchRanges } from './matchRanges';
import { getSearchText } from './searchIndex';

/** The most characters before the match, so that it falls on the first lines of a narrow card. */
const CONTEXT_LENGTH = 24;
/** Bounds the inline parse of one line. A card shows far fewer characters. */
const MAX_PLAIN_LINE_LENGTH = 1000;
const WINDOW_STEP = MAX_PLAIN_LINE_LENGTH / 2;
const MAX_FOLLOWING_LINE_COUNT = 20;

/** Returns the start of `line` without Markdown markers. */
function getPlainText({ kind, content }: SourceLine): string {
  const source = truncateText(content, MAX_PLAIN_LINE_LENGTH);
  if (kind === 'code') {
    return source;
  }
  return source.startsWith('|')
    ? getCellsText(source.split('|'))
    : getInlineText(source).trim();
}

/** Returns the start offset of the first body line that contains `term`. */
function findMatchingLineStart(note: Note, term: string): number | undefined {
  const searchText = getSearchText(note);
  const matchOffset = searchText.indexOf(term);
  let lineStart = 0;
  let newlineOffset = searchText.indexOf('\n');
  while (newlineOffset !== -1 && newlineOffset < matchOffset) {
    lineStart = note.body.indexOf('\n', lineStart) + 1;
    if (lineStart === 0) {
      return undefined;
    }
    newlineOffset = searchText.indexOf('\n', newlineOffset + 1);
  }
  return matchOffset === -1 ? undefined : lineStart;
}

/** Returns a slice of `source` of bounded length with `term` and some context in it. */
function findWindow(source: string, term: string): string {
  for (let start = 0; start < source.length; start += WINDOW_STEP) {
    const end = start + MAX_PLAIN_LINE_LENGTH;
    if (foldText(source.slice(start, end)).includes(term)) {
      const contextStart = Math.max(0, start - 2 * CONTEXT_LENGTH);
      return source.slice(contextStart, end + PREVIEW_LENGTH);
    }
  }
  return truncateText(source, MAX_PLAIN_LINE_LENGTH);
}

/** Returns the plain text of `line`, or its source if `term` is in markup, such as a link's address. */
function getMatchingText(body: string, line: SourceLine, term: string): string {
  const text = getPlainText(line);
  if (foldText(text).includes(term)) {
    return text;
  }
  const window = findWindow(body.slice(line.start, line.end).trim(), term);
  const windowText = getPlainText({ ...line, content: window });
  return foldText(windowText).includes(term) ? windowText : window;
}

function trimBeforeMatch(text: string, term: string): string {
  const matchStart = findMatchRanges(text, [term])[0]?.start ?? 0;
  if (matchStart <= CONTEXT_LENGTH) {
    return text;
  }
  const context = text
    .slice(matchStart - CONTEXT_LENGTH, matchStart)
    .replace(/^\S*\s+|^[\udc00-\udfff]/, '');
  return `…${context}${text.slice(matchStart)}`;
}

function createPassage(
  firstLineText: string,
  followingLines: Iterable<SourceLine>,
): string {
  let passage = firstLineText;
  let lineCount = 0;
  for (const line of followingLines) {
    lineCount += 1;
    if (
      passage.length >= PREVIEW_LENGTH ||
      lineCount > MAX_FOLLOWING_LINE_COUNT
    ) {
      break;
    }
    passage = appendLine(passage, getPlainText(line));
  }
  return truncateText(passage, PREVIEW_LENGTH);
}

/**
 * Returns the plain text around a match of the folded `terms` in the body, preferring a term
 * that the title does not show. Returns undefined if only the title matches.
 */
export function findPassage(
  note: Note,
  terms: readonly string[],
): string | undefined {
  const { title } = getNoteSummary(note);
  const foldedTitle = foldText(title);
  const term = terms.find(term => !foldedTitle.includes(term)) ?? terms[0];
  if (term === undefined) {
    return undefined;
  }
  const lineStart = findMatchingLineStart(note, term);
  if (lineStart === undefined) {
    return undefined;
  }
  const lines = scanLines(note.body, lineStart);
  const line = lines.next().value;
  const text = line && getMatchingText(note.body, line, term);
  return text === undefined || text === title
    ? undefined
    : createPassage(trimBeforeMatch(text, term), lines);
}
