import MarkdownIt, { type Env, type StateBlock, type Token } from 'markdown-it';
import { isOpenableUrl } from './links';
import type { LinkReferences } from './rows';

/** A list level counts twice: the list and its item. */
const MAX_NESTING = 130;
/** A note of the maximum length with one-letter checklist items stays within both counts. */
const MAX_LINE_VISIT_COUNT = 110_000;
const MAX_TOKEN_COUNT = 180_000;

class ParseLimitError extends Error {}

/** A block rule that matches nothing. It bounds the parse, which is quadratic for some quotes. */
function enforceLimits({ env, level, tokens }: StateBlock): boolean {
  const visitCount = Number(env.visitCount) + 1;
  env.visitCount = visitCount;
  if (
    level > MAX_NESTING ||
    visitCount > MAX_LINE_VISIT_COUNT ||
    tokens.length > MAX_TOKEN_COUNT
  ) {
    throw new ParseLimitError(
      `Parse limit exceeded: level ${level}, visitCount ${visitCount}, tokenCount ${tokens.length}`,
    );
  }
  return false;
}

// At its own `maxNesting`, markdown-it would silently drop the rest of the source.
const blockParser = new MarkdownIt({ maxNesting: Infinity });
blockParser.block.ruler.before('table', 'limits', enforceLimits, {
  alt: ['paragraph', 'reference', 'blockquote', 'list'],
});
// HTML is text, so this rule would only cost a call for each line.
blockParser.disable('html_block');
blockParser.core.ruler.enableOnly(['normalize', 'block']);
// A log line such as `[INFO]: started` would otherwise vanish as a link definition.
blockParser.validateLink = isOpenableUrl;

/** Returns the block tokens of `source` with unparsed inline content, or undefined past a limit. */
export function parseBlocks(
  source: string,
): { tokens: Token[]; references: LinkReferences } | undefined {
  const env: Env = { visitCount: 0 };
  try {
    const tokens = blockParser.parse(source, env);
    return { tokens, references: env.references };
  } catch (error) {
    if (error instanceof ParseLimitError) {
      return undefined;
    }
    throw error;
  }
}
