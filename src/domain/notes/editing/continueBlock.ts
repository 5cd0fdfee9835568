import { findCodeBlock } from './codeBlock';
import { parseLinePrefix } from './linePrefix';
import {
  applyEdits,
  createCursor,
  getLineAt,
  type SelectedText,
} from './textEdits';

function getNextMarker(marker: string): string {
  return marker
    .replace(/^\d+/, number => String(Number(number) + 1))
    .replace(/\[.\] ?/, '[ ] ');
}

/**
 * Returns the result of Enter at `cursor` in a list, checklist or quote: a new item, or the end
 * of the block if the item is empty. Returns undefined where Enter only breaks the line.
 */
export function continueBlock(
  text: string,
  cursor: number,
): SelectedText | undefined {
  const line = getLineAt(text, cursor);
  const { quote, indent, marker, length } = parseLinePrefix(line.text);
  const listMarker = marker.startsWith('#') ? '' : marker;
  if (
    (quote === '' && listMarker === '') ||
    cursor < line.start + length ||
    findCodeBlock(text, cursor)
  ) {
    return undefined;
  }

  const value = { text, selection: createCursor(cursor) };
  if (line.text.slice(length).trim() !== '') {
    const prefix = quote + indent + getNextMarker(listMarker);
    return applyEdits(value, [
      { start: cursor, end: cursor, text: `\n${prefix}` },
    ]);
  }
  // Without a blank line, Markdown would attach the next text to the last item.
  const remainingQuote = listMarker === '' ? '' : quote;
  const separator = line.start === 0 ? '' : `${remainingQuote.trimEnd()}\n`;
  return applyEdits(value, [
    {
      start: line.start,
      end: line.start + line.text.length,
      text: separator + remainingQuote,
    },
  ]);
}
