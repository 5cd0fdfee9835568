/**
 * Text that a spreadsheet would evaluate, which an export prefixes with an apostrophe.
 * Text that already has such a prefix matches too, so that removing one apostrophe is always right.
 */
export const FORMULA_START = /^'*(\s*[=+\-@]|[\t\r])/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text)
    ? text.slice(1)
    : text;
}
