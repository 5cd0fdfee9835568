const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Characters that NFKD does not decompose into their base letters. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

function foldNonAscii(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_DIACRITICS, '')
    .replace(REPLACED_CHARACTERS, match => REPLACEMENTS[match] ?? match)
    .normalize('NFC');
}

/**
 * Returns `text` without case or accents, for matching with `includes`.
 * Marks outside U+0300–036F stay: they distinguish Japanese, Thai and Devanagari letters.
 */
export function foldText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_RUN, foldNonAscii);
}

/** Splits a search query into folded terms. A blank `query` has no terms. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function includesAllTerms(
  foldedText: string,
  terms: readonly string[],
): boolean {
  return terms.every(term => foldedText.includes(term));
}
