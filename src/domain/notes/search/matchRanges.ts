import { foldText } from '../../../utils/folding';

export interface TextRange {
  start: number;
  end: number;
}

/** A character with whatever composes with it: marks, Hangul vowels and finals, half-width voicing. */
const CLUSTER = /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

function findOccurrences(foldedText: string, term: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = foldedText.indexOf(term);
  while (start !== -1) {
    ranges.push({ start, end: start + term.length });
    start = foldedText.indexOf(term, start + term.length);
  }
  return ranges;
}

/** Folds `text` cluster by cluster, to map each match back to the characters that produced it. */
function findClusterRanges(
  text: string,
  terms: readonly string[],
): TextRange[] {
  const sourceRanges: TextRange[] = [];
  let foldedText = '';
  for (const { 0: cluster, index } of text.matchAll(CLUSTER)) {
    foldedText += foldText(cluster);
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push({ start: index, end: index + cluster.length });
    }
  }
  return terms
    .flatMap(term => findOccurrences(foldedText, term))
    .map(({ start, end }) => ({
      start: sourceRanges[start]?.start ?? start,
      end: sourceRanges[end - 1]?.end ?? end,
    }));
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Returns the ordered, disjoint ranges of `text` that match any of the folded `terms`. */
export function findMatchRanges(
  text: string,
  terms: readonly string[],
): TextRange[] {
  if (terms.length === 0) {
    return [];
  }
  const foldedText = foldText(text);
  const ranges = terms.flatMap(term => findOccurrences(foldedText, term));
  // Folding usually keeps every offset, which makes the mapping by cluster unnecessary.
  const hasSameOffsets = ranges.every(
    ({ start, end }) =>
      foldedText.length === text.length &&
      foldText(text.slice(start, end)) === foldedText.slice(start, end),
  );
  return mergeRanges(hasSameOffsets ? ranges : findClusterRanges(text, terms));
}
