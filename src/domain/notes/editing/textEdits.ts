import { findLineStart } from '../sourceLines';

export interface TextSelection {
  start: number;
  end: number;
}

export interface SelectedText {
  text: string;
  selection: TextSelection;
}

/** Replaces the range from `start` to `end` with `text`. */
export interface TextEdit {
  start: number;
  end: number;
  text: string;
  /** Leaves a cursor at `start` before `text`. By default it moves behind `text`. */
  isAfterCursor?: boolean;
}

export interface Line {
  start: number;
  /** The line without its terminator. */
  text: string;
}

export function createCursor(offset: number): TextSelection {
  return { start: offset, end: offset };
}

function mapOffset(offset: number, edits: readonly TextEdit[]): number {
  let mappedOffset = offset;
  for (const { start, end, text, isAfterCursor } of edits) {
    if (start < offset || (start === offset && !isAfterCursor)) {
      mappedOffset += text.length - (Math.min(end, offset) - start);
    }
  }
  return mappedOffset;
}

/** Applies ordered, disjoint `edits` and keeps the selection on the same characters. */
export function applyEdits(
  { text, selection }: SelectedText,
  edits: readonly TextEdit[],
): SelectedText {
  const parts = edits.map(
    (edit, index) =>
      text.slice(edits[index - 1]?.end ?? 0, edit.start) + edit.text,
  );
  return {
    text: parts.join('') + text.slice(edits.at(-1)?.end ?? 0),
    selection: {
      start: mapOffset(selection.start, edits),
      end: mapOffset(selection.end, edits),
    },
  };
}

export function getLineAt(text: string, offset: number): Line {
  const start = findLineStart(text, offset);
  const end = text.indexOf('\n', offset);
  const lineText = text.slice(start, end === -1 ? text.length : end);
  return {
    start,
    text: lineText.endsWith('\r') ? lineText.slice(0, -1) : lineText,
  };
}

/** Returns the lines that the selection touches. A selection that ends at a line's start excludes that line. */
export function listSelectedLines({ text, selection }: SelectedText): Line[] {
  const lines = [getLineAt(text, selection.start)];
  let nextStart = text.indexOf('\n', selection.start) + 1;
  while (nextStart > 0 && nextStart < selection.end) {
    lines.push(getLineAt(text, nextStart));
    nextStart = text.indexOf('\n', nextStart) + 1;
  }
  return lines;
}
