const LINE_PREFIX =
  /^((?: {0,3}> ?){0,100})([ \t]*)((?:[-*+]|\d{1,9}[.)])[ \t]+(?:\[[ xX]\](?: |$))?|#{1,6} +)?/;

/** The block markers at the start of a line, in source order. */
export interface LinePrefix {
  quote: string;
  indent: string;
  /** A heading, list or checklist marker with its trailing spaces. */
  marker: string;
  length: number;
}

export function parseLinePrefix(lineText: string): LinePrefix {
  const [prefix = '', quote = '', indent = '', marker = ''] =
    LINE_PREFIX.exec(lineText) ?? [];
  return { quote, indent, marker, length: prefix.length };
}
