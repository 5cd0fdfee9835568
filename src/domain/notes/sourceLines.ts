/**
 * One line of a note's source, classified without a parse. The editor and the search read
 * lines on each keystroke, for which `parseDocument` is too slow in a long note.
 */
export interface SourceLine {
  kind: 'prose' | 'openingFence' | 'code' | 'closingFence';
  /** The line without its block markers. A fence or a rule has none. */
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
const OPENING_FENCE = /^(?:`{3,}(?!.*`)|~{3,})/;
const QUOTE_MARKERS = /^[\s>]*/;
const HEADING_OR_TASK_MARKERS = /^(?:#{1,6}|\[[ xX]\])(?:\s+|$)|\s#+$/g;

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
    const text = RULE.test(line) ? '' : line.replace(CONTAINER_MARKERS, '');
    openFence = OPENING_FENCE.exec(text)?.[0];
    return openFence === undefined
      ? { kind: 'prose', content: text.replace(HEADING_OR_TASK_MARKERS, '') }
      : { kind: 'openingFence', content: '' };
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

/** Reads only the lines that could open or close a code block. */
function readFenceLines(body: string, classifyLine: LineClassifier) {
  const lines: SourceLine[] = [];
  const fence = /```|~~~/g;
  for (let match = fence.exec(body); match; match = fence.exec(body)) {
    const line = readLine(body, findLineStart(body, match.index), classifyLine);
    lines.push(line);
    fence.lastIndex = line.end;
  }
  return lines;
}

export function listFences(body: string): SourceLine[] {
  return readFenceLines(body, createLineClassifier()).filter(
    ({ kind }) => kind === 'openingFence' || kind === 'closingFence',
  );
}

/** Yields the lines from the line start `offset` on, lazily: most callers need only a few. */
export function* scanLines(
  body: string,
  offset: number,
): Generator<SourceLine, undefined> {
  const classifyLine = createLineClassifier();
  // Tells the classifier whether `offset` is inside a code block.
  readFenceLines(body.slice(0, offset), classifyLine);
  let start = offset;
  while (start < body.length) {
    const line = readLine(body, start, classifyLine);
    yield line;
    start = line.end;
  }
}
