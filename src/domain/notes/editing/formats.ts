import { findCodeBlock, toggleCodeBlock } from './codeBlock';
import { toggleEmphasis } from './emphasis';
import { findEnclosingSpan, type Emphasis } from './emphasisSpans';
import {
  hasLineFormat,
  toggleLineFormat,
  type LineFormat,
} from './lineFormats';
import { getLineAt, type SelectedText } from './textEdits';

export type Format = LineFormat | Emphasis | 'codeBlock';

/** In toolbar order. */
export const FORMATS: readonly Format[] = [
  'heading1',
  'heading2',
  'heading3',
  'bold',
  'italic',
  'checklist',
  'quote',
  'list',
  'codeBlock',
];

/** Bounds the work per keystroke. A longer line is pasted data, not prose with emphasis. */
const MAX_SCANNED_LINE_LENGTH = 10_000;

function isEmphasis(format: Format): format is Emphasis {
  return format === 'bold' || format === 'italic';
}

export function toggleFormat(
  value: SelectedText,
  format: Format,
): SelectedText {
  if (format === 'codeBlock') {
    return toggleCodeBlock(value);
  }
  return isEmphasis(format)
    ? toggleEmphasis(value, format)
    : toggleLineFormat(value, format);
}

/** Returns the formats in effect where the selection starts. A code block has no others. */
export function listActiveFormats(value: SelectedText): Format[] {
  const { text, selection } = value;
  if (findCodeBlock(text, selection.start)) {
    return ['codeBlock'];
  }
  const line = getLineAt(text, selection.start);
  return FORMATS.filter(format => {
    if (!isEmphasis(format)) {
      return format !== 'codeBlock' && hasLineFormat(line, format);
    }
    if (line.text.length > MAX_SCANNED_LINE_LENGTH) {
      return false;
    }
    // A cursor that touches a span from outside types plain text.
    const span = findEnclosingSpan(value, format);
    return span && selection.end > span.start && selection.start < span.end;
  });
}
