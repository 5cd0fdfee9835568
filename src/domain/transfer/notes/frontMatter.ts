import * as v from 'valibot';
import { parse, stringify } from 'yaml';

const MAX_FRONT_MATTER_LENGTH = 10_000;
const FRONT_MATTER =
  /^\s*---[ \t]*(?:\r\n?|\n)([^]*?)(?:\r\n?|\n)(?:---|\.\.\.)[ \t]*(?:\r\n?|\n|$)/;

const fieldsSchema = v.record(v.string(), v.unknown());

export interface FrontMatter {
  /** Undefined if the block is not a YAML mapping. Scalars are strings, so `title: 1.10` stays as typed. */
  fields: Record<string, unknown> | undefined;
  /** The text after the block. */
  content: string;
}

function parseFields(yamlText: string): FrontMatter['fields'] {
  try {
    const value: unknown = parse(yamlText.replace(/\r\n?/g, '\n'), {
      schema: 'failsafe',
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

/** Returns undefined if `text` does not start with a block between `---` lines. */
export function splitFrontMatter(text: string): FrontMatter | undefined {
  const match = FRONT_MATTER.exec(text.slice(0, MAX_FRONT_MATTER_LENGTH));
  return match
    ? {
        fields: parseFields(match[1] ?? ''),
        content: text.slice(match[0].length),
      }
    : undefined;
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
