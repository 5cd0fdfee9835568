import { collectIds, groupBy, type Identified } from '../../utils/records';

const textEncoder = new TextEncoder();

/**
 * Returns a 64-bit non-cryptographic hash; SHA-1 in JavaScript takes seconds for a large import.
 * Stored ids contain it, so a change would stop edited records from matching their file.
 */
function hashText(text: string): string {
  // The padding completes the last four-byte word.
  const { buffer, byteOffset, length } = textEncoder.encode(`${text}   `);
  const words = new Int32Array(buffer, byteOffset, Math.floor(length / 4));
  const { imul } = Math;
  let high = 0x1c9dc5;
  let low = length;
  for (let index = 0; index < words.length; index++) {
    const word = words[index] ?? 0;
    high = imul(high ^ (high >>> 13) ^ word, 0x2c1b3c6d);
    low = imul(low ^ (low >>> 15) ^ word, 0x5bd1e995);
  }
  return `${(high >>> 0).toString(36)}-${(low >>> 0).toString(36)}`;
}

/**
 * Returns a function that derives a record id from the text of an entry and the number of earlier
 * entries with that text. A file therefore gives the same distinct ids on every import.
 */
export function createIdDeriver(): (entryText: string) => string {
  const occurrenceCounts = new Map<string, number>();
  return entryText => {
    const hash = hashText(entryText);
    const occurrence = (occurrenceCounts.get(hash) ?? 0) + 1;
    occurrenceCounts.set(hash, occurrence);
    return `import-${hash}-${occurrence}`;
  };
}

/**
 * Returns the ids of the `candidates` that `records` already holds: by id, which still matches
 * after the record was edited, or else by content. A record matches at most one candidate.
 */
export function findDuplicateIds<T extends Identified>(
  candidates: readonly T[],
  records: readonly T[],
  getContentKey: (record: T) => string,
): Set<string> {
  const recordIds = collectIds(records);
  const candidateIds = collectIds(candidates);
  const unmatchedRecords = groupBy(
    records.filter(({ id }) => !candidateIds.has(id)),
    getContentKey,
  );
  const duplicates = candidates.filter(
    candidate =>
      recordIds.has(candidate.id) ||
      unmatchedRecords.get(getContentKey(candidate))?.pop() !== undefined,
  );
  return collectIds(duplicates);
}
