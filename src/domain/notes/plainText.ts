import MarkdownIt from 'markdown-it';
import type { SourceLine } from './sourceLines';

/** Bounds the inline parse of one line. A card shows far fewer characters. */
export const MAX_PLAIN_LINE_LENGTH = 1000;

const INLINE_MARKUP = /[*_`~[\\<&]/;
const SENTENCE_END = /[.,:;!?…。、！？]$/;
const inlineParser = new MarkdownIt();

function stripInlineMarkup(source: string): string {
  if (!INLINE_MARKUP.test(source)) {
    return source;
  }
  const tokens = inlineParser.parseInline(source, {})[0]?.children ?? [];
  return tokens.map(token => token.content).join('');
}

/** Returns the first `maxLength` code units of `text`, or one fewer to keep a surrogate pair whole. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Returns the start of `line` as it reads without Markdown markers. */
export function getPlainText({ kind, content }: SourceLine): string {
  const source = truncateText(content, MAX_PLAIN_LINE_LENGTH);
  switch (kind) {
    case 'openingFence':
      return '';
    case 'code':
      return source;
    case 'tableRow':
      return source
        .split('|')
        .map(cell => stripInlineMarkup(cell).trim())
        .filter(Boolean)
        .join(' · ');
    default:
      return stripInlineMarkup(source).trim();
  }
}

/** Joins two lines of a preview, with a dot between them unless `text` ends in punctuation. */
export function appendLine(text: string, line: string): string {
  if (text === '' || line === '') {
    return text + line;
  }
  return `${text}${SENTENCE_END.test(text) ? ' ' : ' · '}${line}`;
}
