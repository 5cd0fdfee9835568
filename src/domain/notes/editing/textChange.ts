import type { TextEdit } from './textEdits';

/** Finds the greatest length that passes `isSharedRange` by bisection, which compares long texts natively. */
function findSharedLength(
  maxLength: number,
  isSharedRange: (from: number, to: number) => boolean,
): number {
  let low = 0;
  let high = maxLength;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isSharedRange(low, middle)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/**
 * Returns the smallest edit that turns `previous` into `next`. Within a run of equal
 * characters the position is ambiguous, and the one nearest to `cursor` is chosen.
 */
export function findTextChange(
  previous: string,
  next: string,
  cursor: number,
): TextEdit {
  const maxLength = Math.min(previous.length, next.length);
  const prefixLength = findSharedLength(
    maxLength,
    (from, to) => previous.slice(from, to) === next.slice(from, to),
  );
  const suffixLength = findSharedLength(
    maxLength,
    (from, to) =>
      previous.slice(previous.length - to, previous.length - from) ===
      next.slice(next.length - to, next.length - from),
  );
  const start = Math.min(
    prefixLength,
    Math.max(cursor, maxLength - suffixLength),
  );
  const keptLength = Math.min(suffixLength, maxLength - start);
  return {
    start,
    end: previous.length - keptLength,
    text: next.slice(start, next.length - keptLength),
  };
}
