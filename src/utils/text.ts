const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Orders names as a person expects: by the device locale, with numbers by value. */
export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
}

/** Orders by UTF-16 code unit, which sorts ISO dates and timestamps chronologically. */
export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}

export function isSameName(left: string, right: string): boolean {
  return toCaselessName(left) === toCaselessName(right);
}

export function toCaselessName(name: string): string {
  return name.normalize().toLowerCase();
}

/** Returns whether `text` has at most `maxLength` code points, so an emoji counts as one. */
export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) {
    return true;
  }
  // A code point is at most two UTF-16 code units.
  return text.length <= 2 * maxLength && Array.from(text).length <= maxLength;
}

const countFormat = new Intl.NumberFormat('en-US');

export function formatInteger(count: number): string {
  return countFormat.format(count);
}

/** Formats a count with its English noun: "1 note", "1,200 notes". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
