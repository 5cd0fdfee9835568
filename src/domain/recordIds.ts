import type { Identified } from '../utils/records';

export function collectIds(records: readonly Identified[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}

/** Appends the `additions` whose ids are not in `records`. Returns `records` itself if there is none. */
export function appendNewRecords<T extends Identified>(
  records: readonly T[],
  additions: readonly T[],
): readonly T[] {
  const ids = collectIds(records);
  const newRecords = additions.filter(({ id }) => !ids.has(id));
  return newRecords.length > 0 ? records.concat(newRecords) : records;
}
