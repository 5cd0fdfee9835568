import MarkdownIt, { type Token } from 'markdown-it';
import type { LinkReferences } from './rows';

/** Bounds the recursion of the renderer. */
const MAX_NESTING = 20;

const inlineParser = new MarkdownIt({ linkify: true, maxNesting: MAX_NESTING });
// A file name such as `readme.md` is not a link.
inlineParser.linkify.set({ fuzzyLink: false });
// The renderer decides which URLs open, and an address is shown as typed.
inlineParser.validateLink = () => true;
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

/** Returns `tokens` as they read, on one line and without markers. */
export function getInlineText(tokens: Token[]): string {
  return tokens
    .map(({ type, content, children }) => {
      if (type === 'softbreak' || type === 'hardbreak') {
        return ' ';
      }
      return children ? getInlineText(children) : content;
    })
    .join('');
}
