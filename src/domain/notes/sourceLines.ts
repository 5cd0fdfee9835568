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

interface Fence {
  /** The run of backticks or tildes. */
  marker: string;
  /** The number of quotes around the code block. */
  quoteDepth: number;
}

interface Classification extends Pick<SourceLine, 'kind' | 'content'> {
  /** The fence that is open after the line. */
  openFence?: Fence;
}

type ScannedLine = SourceLine & Classification;

const CONTAINER_MARKERS =
  /^(?:[ \t]*(?:>|(?:[-*+]|\d{1,9}[.)])(?=\s|$))){0,100}\s*/;
const RULE = /^\s*[-*_=|:][-*_=|:\s]*$/;
const OPENING_FENCE = /^(?:`{3,}(?!.*`)|~{3,})/;
const QUOTE_MARKERS = /^[\s>]*/;
const HEADING_OR_TASK_MARKERS = /^(?:#{1,6}|\[[ xX]\])(?:\s+|$)|\s#+$/g;

/** Returns the number of quote markers in what `line` has before its suffix `text`. */
function getQuoteDepth(line: string, text: string): number {
  return line.slice(0, line.length - text.length).split('>').length - 1;
}

function classifyUnfencedLine(line: string): Classification {
  const text = RULE.test(line) ? '' : line.replace(CONTAINER_MARKERS, '');
  const marker = OPENING_FENCE.exec(text)?.[0];
  if (marker === undefined) {
    const content = text.replace(HEADING_OR_TASK_MARKERS, '');
    return { kind: 'prose', content };
  }
  const openFence = { marker, quoteDepth: getQuoteDepth(line, text) };
  return { kind: 'openingFence', content: '', openFence };
}

function classifyFencedLine(line: string, openFence: Fence): Classification {
  const text = line.replace(QUOTE_MARKERS, '');
  const quoteDepth = getQuoteDepth(line, text);
  // A code block ends with its quote, even without a closing fence.
  if (quoteDepth < openFence.quoteDepth) {
    return classifyUnfencedLine(line);
  }
  const isClosingFence =
    quoteDepth === openFence.quoteDepth &&
    text.startsWith(openFence.marker) &&
    /^(`+|~+)$/.test(text);
  return isClosingFence
    ? { kind: 'closingFence', content: '' }
    : { kind: 'code', content: line.trimStart(), openFence };
}

function readLine(body: string, start: number, openFence?: Fence): ScannedLine {
  const end = body.indexOf('\n', start) + 1 || body.length;
  const line = body.slice(start, end).trimEnd();
  const classification = openFence
    ? classifyFencedLine(line, openFence)
    : classifyUnfencedLine(line);
  return { ...classification, start, end };
}

/** Returns the start offset of the line that contains `offset`. */
export function findLineStart(text: string, offset: number): number {
  return offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
}

/** Reads only the lines that could start or end a code block. */
function readBoundaryCandidates(body: string): ScannedLine[] {
  const lines: ScannedLine[] = [];
  const fencePattern = /```|~~~/g;
  let openFence: Fence | undefined;
  let start = 0;
  while (start < body.length) {
    // Any line can end a quoted block, so no line of one is skipped.
    if (!openFence?.quoteDepth) {
      fencePattern.lastIndex = start;
      const match = fencePattern.exec(body);
      if (!match) {
        break;
      }
      start = findLineStart(body, match.index);
    }
    const line = readLine(body, start, openFence);
    lines.push(line);
    openFence = line.openFence;
    start = line.end;
  }
  return lines;
}

/** Returns every fence and every prose line that ends a code block, possibly among other prose lines. */
export function listCodeBoundaries(body: string): SourceLine[] {
  return readBoundaryCandidates(body).filter(({ kind }) => kind !== 'code');
}

/** Yields the lines from the line start `offset` on, lazily: most callers need only a few. */
export function* scanLines(
  body: string,
  offset: number,
): Generator<SourceLine, undefined> {
  const previousLines = readBoundaryCandidates(body.slice(0, offset));
  let openFence = previousLines.at(-1)?.openFence;
  let start = offset;
  while (start < body.length) {
    const line = readLine(body, start, openFence);
    yield line;
    openFence = line.openFence;
    start = line.end;
  }
}
