import type { Token } from 'markdown-it';
import { parseBlocks } from './blockParser';
import {
  createCodeBlocks,
  createPlainBlocks,
  createTextBlocks,
} from './blocks';
import { createRowBuilder } from './rowBuilder';
import type { Block, Container, MarkdownDocument } from './rows';
import { createTableBlocks } from './tables';

const TASK_MARKER = /^\[[ xX]\](?:[ \t\n]+|$)/;
const BYTE_ORDER_MARK = '\ufeff';

/** Returns a function that gives the offset in `body` of a line. Calls must not go backwards. */
function createLineLocator(body: string, startOffset: number) {
  const lineEnding = /\r\n?|\n/g;
  let currentIndex = 0;
  let offset = startOffset;
  return (lineIndex: number): number => {
    for (; currentIndex < lineIndex; currentIndex++) {
      lineEnding.lastIndex = offset;
      offset = lineEnding.test(body) ? lineEnding.lastIndex : body.length;
    }
    return offset;
  };
}

/** Returns the inline token of the list item at `itemIndex` if the item starts with a checkbox. */
function findTaskToken(tokens: Token[], itemIndex: number): Token | undefined {
  const inline = tokens[itemIndex + 2];
  const isAtxHeading = tokens[itemIndex + 1]?.markup.startsWith('#');
  return inline?.type === 'inline' &&
    !isAtxHeading &&
    TASK_MARKER.test(inline.content)
    ? inline
    : undefined;
}

function createRows(tokens: Token[], body: string, startOffset: number) {
  const builder = createRowBuilder();
  const getLineOffset = createLineLocator(body, startOffset);
  /** The next number of each open list; null for a bullet list. */
  const nextNumbers: (number | null)[] = [];
  let tableStartIndex: number | undefined;

  function createItem(itemIndex: number): Container {
    const number = nextNumbers.pop() ?? null;
    nextNumbers.push(number === null ? null : number + 1);
    const inline = findTaskToken(tokens, itemIndex);
    if (inline?.map) {
      inline.content = inline.content.replace(TASK_MARKER, '');
      // Only quote and list markers precede the bracket on its line.
      const markerOffset = body.indexOf('[', getLineOffset(inline.map[0])) + 1;
      return { kind: 'task', markerOffset, source: inline.content };
    }
    return number === null
      ? { kind: 'bullet' }
      : { kind: 'number', label: `${number}.` };
  }

  function createTable(tableTokens: Token[]): Block[] {
    const [startLine, endLine] = tableTokens[0]?.map ?? [0, 0];
    const start = getLineOffset(startLine);
    const readLine = (lineIndex: number) =>
      body.slice(getLineOffset(lineIndex), getLineOffset(lineIndex + 1));
    return (
      createTableBlocks(tableTokens, readLine) ??
      createPlainBlocks(body.slice(start, getLineOffset(endLine)))
    );
  }

  function addText(source: string, parent: Token | undefined) {
    if (parent?.type !== 'heading_open') {
      builder.addBlocks(createTextBlocks(source));
    } else if (source.includes('\n')) {
      // Dashes under several lines, as in a pasted log, are a separator and not a heading's underline.
      builder.addBlocks(createTextBlocks(source));
      builder.addBlocks([{ kind: 'rule' }]);
    } else {
      builder.addBlocks(createTextBlocks(source, Number(parent.tag[1])));
    }
  }

  function readToken(token: Token, index: number) {
    switch (token.type) {
      case 'inline':
        return addText(token.content, tokens[index - 1]);
      case 'list_item_open':
        return builder.openContainer(createItem(index));
      case 'blockquote_open':
        return builder.openContainer({ kind: 'quote' });
      case 'list_item_close':
      case 'blockquote_close':
        return builder.closeContainer();
      case 'bullet_list_open':
        return nextNumbers.push(null);
      case 'ordered_list_open':
        return nextNumbers.push(Number(token.attrGet('start') ?? 1));
      case 'bullet_list_close':
      case 'ordered_list_close':
        return nextNumbers.pop();
      case 'fence':
      case 'code_block':
        return builder.addBlocks(createCodeBlocks(token));
      case 'hr':
        return builder.addBlocks([{ kind: 'rule' }]);
    }
  }

  tokens.forEach((token, index) => {
    if (token.type === 'table_open') {
      tableStartIndex = index;
    } else if (tableStartIndex === undefined) {
      readToken(token, index);
    } else if (token.type === 'table_close') {
      builder.addBlocks(createTable(tokens.slice(tableStartIndex, index)));
      tableStartIndex = undefined;
    }
  });
  return builder.rows;
}

/**
 * Parses the block structure of `body` from `bodyOffset` on. Inline Markdown stays source text.
 * Checkbox offsets are relative to the whole of `body`. Past the parser's limits, all of it is plain text.
 */
export function parseDocument(body: string, bodyOffset = 0): MarkdownDocument {
  const startOffset =
    body[bodyOffset] === BYTE_ORDER_MARK ? bodyOffset + 1 : bodyOffset;
  const source = body.slice(startOffset);
  const blocks = parseBlocks(source);
  if (!blocks) {
    const builder = createRowBuilder();
    builder.addBlocks(createPlainBlocks(source));
    return { rows: builder.rows, references: undefined };
  }
  return {
    rows: createRows(blocks.tokens, body, startOffset),
    references: blocks.references,
  };
}
