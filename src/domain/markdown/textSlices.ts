/** These bound the parse and layout time of one row, and the height of one native text view. */
const MAX_SLICE_LENGTH = 4000;
const MAX_SLICE_LINE_COUNT = 100;

interface TextSlice {
  text: string;
  /** True for a part of a line that exceeds `MAX_SLICE_LENGTH`. */
  isPartialLine: boolean;
}

/** Returns the first `maxLength` code units of `text`, or one fewer to keep a surrogate pair whole. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

function sliceLongLine(line: string): TextSlice[] {
  const slices: TextSlice[] = [];
  let start = 0;
  while (start < line.length) {
    const candidate = truncateText(line.slice(start), MAX_SLICE_LENGTH);
    const isLast = start + candidate.length === line.length;
    const wordEnd = candidate.lastIndexOf(' ') + 1;
    const text =
      !isLast && wordEnd > MAX_SLICE_LENGTH / 2
        ? candidate.slice(0, wordEnd)
        : candidate;
    slices.push({ text, isPartialLine: true });
    start += text.length;
  }
  return slices;
}

/** Splits `text` into slices of bounded size, between lines where possible. */
export function sliceText(text: string): TextSlice[] {
  // Most blocks are too short to exceed either limit.
  if (text.length < MAX_SLICE_LINE_COUNT) {
    return [{ text, isPartialLine: false }];
  }
  const slices: TextSlice[] = [];
  let pendingLines: string[] = [];
  let pendingLength = 0;

  function flushLines() {
    if (pendingLines.length > 0) {
      slices.push({ text: pendingLines.join('\n'), isPartialLine: false });
      pendingLines = [];
      pendingLength = 0;
    }
  }

  for (const line of text.split('\n')) {
    if (
      pendingLength + line.length > MAX_SLICE_LENGTH ||
      pendingLines.length === MAX_SLICE_LINE_COUNT
    ) {
      flushLines();
    }
    if (line.length > MAX_SLICE_LENGTH) {
      slices.push(...sliceLongLine(line));
    } else {
      pendingLines.push(line);
      pendingLength += line.length + 1;
    }
  }
  flushLines();
  return slices;
}
