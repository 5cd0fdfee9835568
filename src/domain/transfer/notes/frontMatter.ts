import * as v from 'valibot';
import { CST, Lexer, parse, stringify } from 'yaml';

const MAX_FRONT_MATTER_LENGTH = 10_000;
const FRONT_MATTER =
  /^\s*---[ \t]*(?:\r\n?|\n)([^]*?)(?:\r\n?|\n)(?:---|\.\.\.)[ \t]*(?:\r\n?|\n|$)/;

const fieldsSchema = v.record(v.string(), v.unknown());

export interface FrontMatter {
  /** Undefined if the block is not a YAML mapping. Scalars are strings or null, so `title: 1.10` stays as typed. */
  fields: Record<string, unknown> | undefined;
  /** Whether `fields` lacks text that YAML reads as a comment, as in `title: Meeting #3`. */
  hasComment: boolean;
  /** The text after the block. */
  content: string;
}

function parseFields(yamlText: string): FrontMatter['fields'] {
  try {
    const value: unknown = parse(yamlText, {
      schema: 'failsafe',
      customTags: ['null'],
      logLevel: 'error',
      prettyErrors: false,
      uniqueKeys: false,
    });
    return v.is(fieldsSchema, value) && !Array.isArray(value)
      ? value
      : undefined;
  } catch {
    return undefined;
  }
}

function containsComment(yamlText: string): boolean {
  return (
    yamlText.includes('#') &&
    [...new Lexer().lex(yamlText)].some(
      token => CST.tokenType(token) === 'comment',
    )
  );
}

/** Returns undefined if `text` does not start with a block between `---` lines. */
export function splitFrontMatter(text: string): FrontMatter | undefined {
  const match = FRONT_MATTER.exec(text.slice(0, MAX_FRONT_MATTER_LENGTH));
  if (!match) {
    return undefined;
  }
  const yamlText = (match[1] ?? '').replace(/\r\n?/g, '\n');
  return {
    fields: parseFields(yamlText),
    hasComment: containsComment(yamlText),
    content: text.slice(match[0].length),
  };
}

export function formatFrontMatter(fields: Record<string, unknown>): string {
  // One line per value keeps a `---` inside a title from ending the block.
  const yamlText = stringify(fields, {
    lineWidth: 0,
    blockQuote: false,
    doubleQuotedAsJSON: true,
    defaultStringType: 'QUOTE_DOUBLE',
    defaultKeyType: 'PLAIN',
  });
  return `---\n${yamlText}---\n`;
}
