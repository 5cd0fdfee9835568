export interface Identified {
  id: string;
}

export function findRecord<T extends Identified>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return records.find(record => record.id === id);
}

/** Replaces the record that has `record.id`, or appends `record` if there is none. */
export function upsertRecord<T extends Identified>(
  records: readonly T[],
  record: T,
): T[] {
  const index = records.findIndex(({ id }) => id === record.id);
  const result = records.slice();
  result[index === -1 ? records.length : index] = record;
  return result;
}

export function removeRecord<T extends Identified>(
  records: readonly T[],
  id: string,
): T[] {
  return records.filter(record => record.id !== id);
}

export function indexById<T extends Identified>(
  records: readonly T[],
): Map<string, T> {
  return new Map(records.map(record => [record.id, record]));
}

export function groupBy<T, Key>(
  values: readonly T[],
  getKey: (value: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return groups;
}

export function sumBy<T>(
  values: readonly T[],
  getNumber: (value: T) => number,
): number {
  return values.reduce((total, value) => total + getNumber(value), 0);
}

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
