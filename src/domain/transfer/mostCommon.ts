import { groupBy } from '../../utils/records';

/** Returns the value that occurs most often; the earliest one if several do. */
export function findMostCommon<T>(values: readonly T[]): T | undefined {
  const groups = [...groupBy(values, value => value).values()];
  return groups.sort((left, right) => right.length - left.length)[0]?.[0];
}
