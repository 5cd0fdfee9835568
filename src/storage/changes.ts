import { COLLECTION_NAMES, type AppData } from '../domain/appData';
import { indexById, type Identified } from '../utils/records';
import { getCollectionPrefix, getSettingsKey } from './keys';

export interface Change {
  key: string;
  /** Undefined removes the key. */
  value: object | undefined;
  /** The index of the collection in the write order. */
  rank: number;
}

export function hasDataChanged(previous: AppData, next: AppData): boolean {
  return (
    previous.settings !== next.settings ||
    COLLECTION_NAMES.some(name => previous[name] !== next[name])
  );
}

/** Compares records by reference. Only the range between the common prefix and suffix is indexed. */
function diffRecords(
  previous: readonly Identified[],
  next: readonly Identified[],
) {
  let start = previous === next ? next.length : 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (start < nextEnd && previous[start] === next[start]) {
    start += 1;
  }
  while (
    start < previousEnd &&
    start < nextEnd &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd -= 1;
    nextEnd -= 1;
  }

  const unmatchedRecords = indexById(previous.slice(start, previousEnd));
  const changedRecords: Identified[] = [];
  for (const record of next.slice(start, nextEnd)) {
    if (unmatchedRecords.get(record.id) !== record) {
      changedRecords.push(record);
    }
    unmatchedRecords.delete(record.id);
  }
  return { changedRecords, removedIds: Array.from(unmatchedRecords.keys()) };
}

/** Returns the changes that turn `previous` into `next` in `generation`. */
export function listChanges(
  generation: number,
  previous: AppData,
  next: AppData,
): Change[] {
  const changes = COLLECTION_NAMES.flatMap((name, rank): Change[] => {
    const prefix = getCollectionPrefix(generation, name);
    const { changedRecords, removedIds } = diffRecords(
      previous[name],
      next[name],
    );
    return [
      ...changedRecords.map(value => ({ key: prefix + value.id, value, rank })),
      ...removedIds.map(id => ({ key: prefix + id, value: undefined, rank })),
    ];
  });
  if (previous.settings !== next.settings) {
    changes.push({
      key: getSettingsKey(generation),
      value: next.settings,
      rank: COLLECTION_NAMES.length,
    });
  }
  return changes;
}

/** Splits `changes` into writes, parents first, and removals, children first. */
export function orderChanges(changes: Change[]) {
  return {
    writes: changes
      .filter(({ value }) => value !== undefined)
      .sort((left, right) => left.rank - right.rank),
    removals: changes
      .filter(({ value }) => value === undefined)
      .sort((left, right) => right.rank - left.rank),
  };
}
