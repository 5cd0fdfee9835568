import { listCodeBoundaries, type SourceLine } from '../sourceLines';
import {
  applyEdits,
  getLineAt,
  listSelectedLines,
  type SelectedText,
} from './textEdits';

const MIN_FENCE_LENGTH = 3;

interface CodeBlock {
  opening: SourceLine;
  /** Undefined if the block runs to the end of the note or of its quote. */
  closing: SourceLine | undefined;
}

/** Returns the fenced block whose lines, fences included, contain `offset`. */
export function findCodeBlock(
  text: string,
  offset: number,
): CodeBlock | undefined {
  const lineStart = getLineAt(text, offset).start;
  const boundaries = listCodeBoundaries(text);
  const passedCount = boundaries.filter(({ kind, start }) =>
    kind === 'closingFence' ? start < lineStart : start <= lineStart,
  ).length;
  const opening = boundaries[passedCount - 1];
  const next = boundaries[passedCount];
  return opening?.kind === 'openingFence'
    ? { opening, closing: next?.kind === 'closingFence' ? next : undefined }
    : undefined;
}

function removeFences(
  value: SelectedText,
  { opening, closing }: CodeBlock,
): SelectedText {
  const edits = [{ start: opening.start, end: opening.end, text: '' }];
  if (closing) {
    const terminatorLength = value.text.endsWith('\r\n', closing.start) ? 2 : 1;
    edits.push({
      start: Math.max(opening.end, closing.start - terminatorLength),
      end: closing.start + getLineAt(value.text, closing.start).text.length,
      text: '',
    });
  }
  return applyEdits(value, edits);
}

function addFences(value: SelectedText): SelectedText {
  const { text, selection } = value;
  const lines = listSelectedLines(value);
  const start = getLineAt(text, selection.start).start;
  const lastLine = lines.at(-1) ?? getLineAt(text, start);
  const end = lastLine.start + lastLine.text.length;
  // The fence must be longer than any fence in the code.
  const fenceLength = (text.slice(start, end).match(/`{3,}/g) ?? []).reduce(
    (length, run) => Math.max(length, run.length + 1),
    MIN_FENCE_LENGTH,
  );
  const fence = '`'.repeat(fenceLength);
  const codeSelection = {
    start: Math.min(selection.start, end),
    end: Math.min(selection.end, end),
  };
  return applyEdits({ text, selection: codeSelection }, [
    { start, end: start, text: `${fence}\n` },
    { start: end, end, text: `\n${fence}`, isAfterCursor: true },
  ]);
}

/** Fences the selected lines, or removes the fences of the block at the cursor. */
export function toggleCodeBlock(value: SelectedText): SelectedText {
  const block = findCodeBlock(value.text, value.selection.start);
  return block ? removeFences(value, block) : addFences(value);
}
