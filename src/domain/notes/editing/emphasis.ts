import {
  EMPHASIS_MARKERS,
  findEnclosingSpan,
  listEmphasisSpans,
  type Emphasis,
  type EmphasisSpan,
} from './emphasisSpans';
import { parseLinePrefix } from './linePrefix';
import {
  applyEdits,
  createCursor,
  listSelectedLines,
  type Line,
  type SelectedText,
  type TextEdit,
  type TextSelection,
} from './textEdits';

const WORD_BOUNDARY = /[\s*`~[\]().,:;!?"。、，！？]/;

/** The selected part of one line, and the existing spans that it overlaps. */
interface Segment extends TextSelection {
  spans: EmphasisSpan[];
}

function createRemovalEdits(span: EmphasisSpan, marker: string): TextEdit[] {
  return [
    { start: span.start, end: span.start + marker.length, text: '' },
    { start: span.end - marker.length, end: span.end, text: '' },
  ];
}

/** Wraps `segment` and the spans that it overlaps in one pair of markers. */
function createWrappingEdits(segment: Segment, marker: string): TextEdit[] {
  const { spans } = segment;
  const start = Math.min(segment.start, spans[0]?.start ?? Infinity);
  const end = Math.max(segment.end, spans.at(-1)?.end ?? 0);
  return [
    { start, end: start, text: marker },
    ...spans.flatMap(span => createRemovalEdits(span, marker)),
    { start: end, end, text: marker, isAfterCursor: true },
  ];
}

function findWord(text: string, cursor: number): TextSelection {
  const isInWord = (offset: number) => !WORD_BOUNDARY.test(text[offset] ?? ' ');
  let { start, end } = createCursor(cursor);
  while (isInWord(start - 1)) {
    start -= 1;
  }
  while (isInWord(end)) {
    end += 1;
  }
  return { start, end };
}

/** Ends the emphasis that the user has been typing. Trailing spaces move behind the marker, as Markdown requires. */
function closeSpan(text: string, span: EmphasisSpan): SelectedText {
  const content = text.slice(span.contentStart, span.contentEnd);
  const spaceStart = span.contentStart + content.trimEnd().length;
  const closing = text.slice(span.contentEnd, span.end);
  return applyEdits({ text, selection: createCursor(span.end) }, [
    {
      start: spaceStart,
      end: span.end,
      text: closing + text.slice(spaceStart, span.contentEnd),
    },
  ]);
}

function toggleAtCursor(value: SelectedText, emphasis: Emphasis): SelectedText {
  const marker = EMPHASIS_MARKERS[emphasis];
  const cursor = value.selection.start;
  const span = findEnclosingSpan(value, emphasis);
  if (span) {
    return span.contentStart < cursor && cursor === span.contentEnd
      ? closeSpan(value.text, span)
      : applyEdits(value, createRemovalEdits(span, marker));
  }
  const { start, end } = findWord(value.text, cursor);
  return applyEdits(value, [
    { start, end: start, text: marker },
    { start: end, end, text: marker, isAfterCursor: start === end },
  ]);
}

/** Markers must touch the text, so the segment excludes block markers and surrounding whitespace. */
function createSegment(
  line: Line,
  { text, selection }: SelectedText,
  emphasis: Emphasis,
): Segment {
  const contentStart = line.start + parseLinePrefix(line.text).length;
  const rawStart = Math.max(selection.start, contentStart);
  const rawEnd = Math.min(selection.end, line.start + line.text.length);
  const selectedText = text.slice(rawStart, rawEnd);
  const start = rawEnd - selectedText.trimStart().length;
  const end = start + selectedText.trim().length;
  const spans = listEmphasisSpans(line, emphasis).filter(
    span => span.start < end && start < span.end,
  );
  return { start, end, spans };
}

/** Emphasises the selection or the word at the cursor, or removes the emphasis that it has. */
export function toggleEmphasis(
  value: SelectedText,
  emphasis: Emphasis,
): SelectedText {
  const marker = EMPHASIS_MARKERS[emphasis];
  const segments = listSelectedLines(value)
    .map(line => createSegment(line, value, emphasis))
    .filter(({ start, end }) => start < end);
  const start = segments[0]?.start;
  const end = segments.at(-1)?.end;
  if (start === undefined || end === undefined) {
    const selection = createCursor(value.selection.end);
    return toggleAtCursor({ text: value.text, selection }, emphasis);
  }
  const isEmphasised = segments.every(segment =>
    segment.spans.some(
      span => span.start <= segment.start && segment.end <= span.end,
    ),
  );
  const edits = segments.flatMap(segment =>
    isEmphasised
      ? segment.spans.flatMap(span => createRemovalEdits(span, marker))
      : createWrappingEdits(segment, marker),
  );
  return applyEdits({ text: value.text, selection: { start, end } }, edits);
}
