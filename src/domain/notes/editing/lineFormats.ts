import { parseLinePrefix } from './linePrefix';
import {
  applyEdits,
  listSelectedLines,
  type Line,
  type SelectedText,
  type TextEdit,
} from './textEdits';

/** A line has at most one of these markers. A quote combines with any of them. */
const MARKERS = {
  heading1: { text: '# ', pattern: /^# / },
  heading2: { text: '## ', pattern: /^## / },
  heading3: { text: '### ', pattern: /^### / },
  checklist: { text: '- [ ] ', pattern: /\[.\]/ },
  list: { text: '- ', pattern: /^[-*+]\s+$/ },
};
const QUOTE_MARKER = '> ';
const FIRST_QUOTE_MARKER = /^ *> ?/;

export type LineFormat = keyof typeof MARKERS | 'quote';

export function hasLineFormat(line: Line, format: LineFormat): boolean {
  const { quote, marker } = parseLinePrefix(line.text);
  return format === 'quote'
    ? quote !== ''
    : MARKERS[format].pattern.test(marker);
}

function createEdit(line: Line, format: LineFormat, isOn: boolean): TextEdit {
  if (format === 'quote') {
    const markerLength = FIRST_QUOTE_MARKER.exec(line.text)?.[0].length ?? 0;
    return {
      start: line.start,
      end: line.start + markerLength,
      text: isOn ? QUOTE_MARKER : '',
    };
  }
  const { marker, length } = parseLinePrefix(line.text);
  return {
    start: line.start + length - marker.length,
    end: line.start + length,
    text: isOn ? MARKERS[format].text : '',
  };
}

/** Gives the selected lines `format`, or removes it if all of them have it. */
export function toggleLineFormat(
  value: SelectedText,
  format: LineFormat,
): SelectedText {
  const selectedLines = listSelectedLines(value);
  // A quote includes its blank lines, so that its paragraphs stay one block.
  const lines = selectedLines.filter(
    line =>
      selectedLines.length === 1 ||
      format === 'quote' ||
      line.text.trim() !== '',
  );
  const unformattedLines = lines.filter(line => !hasLineFormat(line, format));
  const isOn = unformattedLines.length > 0;
  return applyEdits(
    value,
    (isOn ? unformattedLines : lines).map(line =>
      createEdit(line, format, isOn),
    ),
  );
}
