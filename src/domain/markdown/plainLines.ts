import { getInlineText } from './parseInline';
import type { Block, LinkReferences, MarkdownDocument } from './rows';

/** Bounds the work for a document whose rows have no text. */
const MAX_ROW_COUNT = 100;

export interface PlainLine {
  /** Never empty. */
  text: string;
  isCode: boolean;
}

/** Returns the cells of a table row as one line without markers. */
export function getCellsText(
  cells: string[],
  references?: LinkReferences,
): string {
  return cells
    .map(cell => getInlineText(cell, references).trim())
    .filter(Boolean)
    .join(' · ');
}

function getBlockText(block: Block, references: LinkReferences): string {
  switch (block.kind) {
    case 'paragraph':
    case 'heading':
      return getInlineText(block.source, references);
    case 'plain':
      return getInlineText(block.text, references);
    case 'code':
      return block.text;
    case 'table':
      return block.rows
        .map(({ cells }) => getCellsText(cells, references))
        .join('\n');
    case 'rule':
      return '';
  }
}

/** Yields the first lines of a document without markers, lazily: callers need only a few. */
export function* readPlainLines({
  rows,
  references,
}: MarkdownDocument): Generator<PlainLine, undefined> {
  for (const { block } of rows.slice(0, MAX_ROW_COUNT)) {
    for (const line of getBlockText(block, references).split('\n')) {
      const text = line.trim();
      if (text !== '') {
        yield { text, isCode: block.kind === 'code' };
      }
    }
  }
}
