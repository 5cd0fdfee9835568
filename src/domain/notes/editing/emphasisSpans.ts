import { parseLinePrefix } from './linePrefix';
import { getLineAt, type Line, type SelectedText } from './textEdits';

export const EMPHASIS_MARKERS = { bold: '**', italic: '*' };

export type Emphasis = keyof typeof EMPHASIS_MARKERS;

/** An emphasised range. `start` and `end` include its runs of markers. */
export interface EmphasisSpan {
  start: number;
  contentStart: number;
  contentEnd: number;
  end: number;
}

/** Runs of asterisks, and runs of underscores that are not inside a word such as `snake_case`. */
const MARKER_RUN_PATTERNS = [
  /\*+/g,
  /(?<![\p{L}\p{N}_])_+|_+(?![\p{L}\p{N}_])/gu,
];

/** Three markers mark both bold and italic. */
function marksEmphasis(runLength: number, emphasis: Emphasis): boolean {
  return emphasis === 'bold' ? runLength >= 2 : runLength % 2 === 1;
}

function pairMarkerRuns(
  line: Line,
  emphasis: Emphasis,
  runPattern: RegExp,
): EmphasisSpan[] {
  const prefixLength = parseLinePrefix(line.text).length;
  const spans: EmphasisSpan[] = [];
  let opening: Pick<EmphasisSpan, 'start' | 'contentStart'> | undefined;
  for (const { 0: run, index } of line.text.matchAll(runPattern)) {
    if (index < prefixLength || !marksEmphasis(run.length, emphasis)) {
      continue;
    }
    const start = line.start + index;
    const end = start + run.length;
    if (opening) {
      spans.push({ ...opening, contentEnd: start, end });
      opening = undefined;
    } else if (line.text.charAt(index + run.length).trim() !== '') {
      opening = { start, contentStart: end };
    }
  }
  return spans;
}

export function listEmphasisSpans(
  line: Line,
  emphasis: Emphasis,
): EmphasisSpan[] {
  return MARKER_RUN_PATTERNS.flatMap(pattern =>
    pairMarkerRuns(line, emphasis, pattern),
  ).sort((left, right) => left.start - right.start);
}

/** Returns the markers around a cursor that has nothing between them yet, as in `**|**`. */
function findEmptySpan(
  text: string,
  cursor: number,
  emphasis: Emphasis,
): EmphasisSpan | undefined {
  const runLength = [3, 2, 1].find(
    length =>
      cursor >= length &&
      text.startsWith('*'.repeat(2 * length), cursor - length),
  );
  return runLength !== undefined && marksEmphasis(runLength, emphasis)
    ? {
        start: cursor - runLength,
        contentStart: cursor,
        contentEnd: cursor,
        end: cursor + runLength,
      }
    : undefined;
}

/** Returns the span of `emphasis` that contains the whole selection. */
export function findEnclosingSpan(
  { text, selection: { start, end } }: SelectedText,
  emphasis: Emphasis,
): EmphasisSpan | undefined {
  return (
    listEmphasisSpans(getLineAt(text, start), emphasis).find(
      span => span.start <= start && end <= span.end,
    ) ?? (start === end ? findEmptySpan(text, start, emphasis) : undefined)
  );
}
