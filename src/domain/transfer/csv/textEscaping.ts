// An export puts an apostrophe before text that a spreadsheet would not keep as text. Text that
// already has such a prefix gets another, so removing one apostrophe is always right.

/** Text that a spreadsheet would evaluate. */
export const FORMULA_START = /^'*(\s*[=+\-@]|[\t\r])/;

/** A spreadsheet shows such an integer as it is written. */
const PLAIN_INTEGER = /^[1-9]\d{0,9}$/;
/** Text that it would rewrite as a number, an amount, a date or a time: `007`, `1e3`, `(5)`, `3-4`. */
const NUMERIC_TEXT = /^[(.\p{Sc}]{0,2}\d[\d.,:/e-]* ?[%)\p{Sc}]?$/iu;
const WORD_VALUE =
  /^(true|false|(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(tember)?|oct(ober)?|nov(ember)?|dec(ember)?) \d{1,4})$/i;

function isValueLike(text: string): boolean {
  const value = text.replace(/^'+/, '');
  return (
    (NUMERIC_TEXT.test(value) && !PLAIN_INTEGER.test(value)) ||
    WORD_VALUE.test(value)
  );
}

export function escapeValueLikeText(text: string): string {
  return isValueLike(text) ? `'${text}` : text;
}

export function unescapeText(text: string): string {
  const isEscaped =
    text.startsWith("'") && (FORMULA_START.test(text) || isValueLike(text));
  return isEscaped ? text.slice(1) : text;
}
