import { splitIntoBatches } from './batches';
import { yieldToEventLoop } from './scheduling';

/** Receives the completed share of a task, from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

/** Maps `values`, reporting progress and yielding to the event loop between batches. */
export async function mapInBatches<Value, Result>(
  values: readonly Value[],
  batchSize: number,
  mapValue: (value: Value) => Result,
  onProgress: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(values, batchSize)) {
    if (results.length > 0) {
      await yieldToEventLoop();
    }
    results.push(...batch.map(mapValue));
    onProgress(results.length / values.length);
  }
  return results;
}

/** Returns the listener for a step that covers `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return ratio => onProgress(start + ratio * (end - start));
}
