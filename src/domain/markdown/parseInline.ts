import MarkdownIt, { type Token } from 'markdown-it';
import type { LinkReferences } from './rows';

/** Bounds the recursion of the renderer. */
const MAX_NESTING = 20;
const URL_OR_PATH = /[:/.#]/;
const INLINE_MARKUP = /[*_`~[\\<&]/;

const inlineParser = new MarkdownIt({ linkify: true, maxNesting: MAX_NESTING });
// A file name such as `readme.md` is not a link.
inlineParser.linkify.set({ fuzzyLink: false });
// Code such as `handlers[name](event)` is not a link. The renderer decides which URLs open.
inlineParser.validateLink = url => URL_OR_PATH.test(url);
// An address is shown as typed.
inlineParser.normalizeLinkText = url => url;

/** Parses the inline Markdown of one block. Emphasis nested past `MAX_NESTING` stays source text. */
export function parseInline(
  source: string,
  references: LinkReferences,
): Token[] {
  const tokens =
    inlineParser.parseInline(source, { references })[0]?.children ?? [];
  if (tokens.every(({ level }) => level <= MAX_NESTING)) {
    return tokens;
  }
  const text = new MarkdownIt.Token('text', '', 0);
  text.content = source;
  return [text];
}

function joinTokenText(tokens: Token[]): string {
  return tokens
    .map(({ type, content, children }) => {
      if (type === 'softbreak' || type === 'hardbreak') {
        return '\n';
      }
      return children ? joinTokenText(children) : content;
    })
    .join('');
}

/** Returns the inline Markdown `source` without its markers. */
export function getInlineText(
  source: string,
  references?: LinkReferences,
): string {
  return INLINE_MARKUP.test(source)
    ? joinTokenText(parseInline(source, references))
    : source;
}
