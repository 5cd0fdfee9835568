/** Splits `values` into consecutive arrays of at most `batchSize` values. */
export function splitIntoBatches<T>(
  values: readonly T[],
  batchSize: number,
): T[][] {
  return Array.from(
    { length: Math.ceil(values.length / batchSize) },
    (_, index) => values.slice(index * batchSize, (index + 1) * batchSize),
  );
}
