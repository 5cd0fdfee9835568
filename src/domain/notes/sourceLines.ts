/** One line of a note's Markdown source, classified without parsing the whole note. */
export interface SourceLine {
  /** A `rule` has no text: a thematic break, a heading underline or a table's delimiter row. */
  kind:
    | 'blank'
    | 'rule'
    | 'heading'
    | 'paragraph'
    | 'quote'
    | 'item'
    | 'openTask'
    | 'doneTask'
    | 'tableRow'
    | 'openingFence'
    | 'code'
    | 'closingFence';
  /** The line without its block markers. For an `openingFence`, the language tag. */
  content: string;
  start: number;
  /** The offset of the next line. */
  end: number;
}

type Classification = Pick<SourceLine, 'kind' | 'content'>;
type LineClassifier = (line: string) => Classification;

const CONTAINER_MARKERS =
  /^(?:[ \t]*(?:>|(?:[-*+]|\d{1,9}[.)])(?=\s|$))){0,100}\s*/;
const RULE = /^\s*[-*_=|:][-*_=|:\s]*$/;
const OPENING_FENCE = /^(`{3,}(?!.*`)|~{3,})\s*(\S*)/;
const FENCE = /```|~~~/g;
const FENCE_OR_CHECKBOX = /```|~~~|\[[ xX]\]/g;
const QUOTE_MARKERS = /^[\s>]*/;
const HEADING_MARKER = /^#{1,6}(?:\s+|$)/;
const CLOSING_HEADING_MARKER = /\s#+$/;
const TASK_MARKER = /^\[([ xX])\](?:\s+|$)/;

function classifyProse(markers: string, text: string): Classification {
  const isItem = markers !== '' && !markers.endsWith('>');
  const task = isItem ? TASK_MARKER.exec(text) : null;
  if (task) {
    const kind = task[1] === ' ' ? 'openTask' : 'doneTask';
    return { kind, content: text.slice(task[0].length) };
  }
  const isHeading = HEADING_MARKER.test(text);
  const content = isHeading
    ? text.replace(HEADING_MARKER, '').replace(CLOSING_HEADING_MARKER, '')
    : text;
  if (markers !== '') {
    return { kind: isItem ? 'item' : 'quote', content };
  }
  if (isHeading) {
    return { kind: 'heading', content };
  }
  return { kind: text.startsWith('|') ? 'tableRow' : 'paragraph', content };
}

/** Returns a function that classifies consecutive lines and tracks the open code fence. */
function createLineClassifier(): LineClassifier {
  let openFence: string | undefined;

  function classifyFencedLine(line: string, fence: string): Classification {
    const text = line.replace(QUOTE_MARKERS, '');
    if (text.startsWith(fence) && /^(`+|~+)$/.test(text)) {
      openFence = undefined;
      return { kind: 'closingFence', content: '' };
    }
    return { kind: 'code', content: line.trimStart() };
  }

  return line => {
    if (openFence !== undefined) {
      return classifyFencedLine(line, openFence);
    }
    if (line === '' || RULE.test(line)) {
      return { kind: line === '' ? 'blank' : 'rule', content: '' };
    }
    const markers = CONTAINER_MARKERS.exec(line)?.[0] ?? '';
    const text = line.slice(markers.length);
    const fence = OPENING_FENCE.exec(text);
    if (fence) {
      openFence = fence[1];
      return { kind: 'openingFence', content: fence[2] ?? '' };
    }
    return classifyProse(markers.trim(), text);
  };
}

function readLine(
  body: string,
  start: number,
  classifyLine: LineClassifier,
): SourceLine {
  const end = body.indexOf('\n', start) + 1 || body.length;
  const { kind, content } = classifyLine(body.slice(start, end).trimEnd());
  return { kind, content, start, end };
}

/** Returns the start offset of the line that contains `offset`. */
export function findLineStart(text: string, offset: number): number {
  return offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
}

/** `pattern` must be global and match every fence, since skipped lines cannot open or close one. */
function readMatchingLines(
  body: string,
  pattern: RegExp,
  classifyLine = createLineClassifier(),
): SourceLine[] {
  const lines: SourceLine[] = [];
  const search = new RegExp(pattern);
  for (let match = search.exec(body); match; match = search.exec(body)) {
    const line = readLine(body, findLineStart(body, match.index), classifyLine);
    lines.push(line);
    search.lastIndex = line.end;
  }
  return lines;
}

export function listFences(body: string): SourceLine[] {
  return readMatchingLines(body, FENCE).filter(
    ({ kind }) => kind === 'openingFence' || kind === 'closingFence',
  );
}

export function listTasks(body: string): SourceLine[] {
  return readMatchingLines(body, FENCE_OR_CHECKBOX).filter(
    ({ kind }) => kind === 'openTask' || kind === 'doneTask',
  );
}

/** Yields the lines from the line start `offset` on, lazily: most callers need only a few. */
export function* scanLines(
  body: string,
  offset = 0,
): Generator<SourceLine, undefined> {
  const classifyLine = createLineClassifier();
  // Tells the classifier whether `offset` is inside a code block.
  readMatchingLines(body.slice(0, offset), FENCE, classifyLine);
  let start = offset;
  while (start < body.length) {
    const line = readLine(body, start, classifyLine);
    yield line;
    start = line.end;
  }
}
