import type { AppData } from '../domain/appData';
import type { KeyValueStorage } from '../services/types';
import { splitIntoBatches } from '../utils/batches';
import type { ProgressListener } from '../utils/progress';
import { listChanges, orderChanges, type Change } from './changes';
import { commitGeneration, removeInactiveGenerations } from './generations';
import { BATCH_SIZE, createRecoveryKey } from './keys';
import type { StoredGeneration } from './readGeneration';

interface WriteQueueOptions {
  storage: KeyValueStorage;
  stored: StoredGeneration;
  getData: () => AppData;
  /** Called after every flush. */
  onFlush: (isSaved: boolean, corruptValueCount: number) => void;
}

interface ReplaceCallbacks {
  onProgress?: ProgressListener;
  /** Must make `getData` return the new data before it returns. */
  onCommit: () => void;
}

export interface WriteQueue {
  /** Writes what differs from the stored data. Never rejects; resolves to false if a write failed. */
  flush: () => Promise<boolean>;
  /** Replaces the stored data atomically, while flushes wait. If it rejects, nothing changed. */
  replaceData: (data: AppData, callbacks: ReplaceCallbacks) => Promise<void>;
}

/** Creates the only writer of the generation `stored`. Its operations run one at a time. */
export function createWriteQueue({
  storage,
  stored,
  getData,
  onFlush,
}: WriteQueueOptions): WriteQueue {
  const corruptValues = new Map(stored.corruptValues);
  /** Applying these to the stored data gives `baseline`. */
  const pendingChanges = new Map<string, Change>();
  let baseline = stored.data;
  let generation = stored.generation;
  let lastTask: Promise<unknown> = Promise.resolve();
  let waitingFlush: Promise<boolean> | undefined;

  function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  }

  async function copyCorruptValues(): Promise<void> {
    for (const [key, rawValue] of corruptValues) {
      if (pendingChanges.has(key)) {
        await storage.setMany({ [createRecoveryKey(key)]: rawValue });
        corruptValues.delete(key);
      }
    }
  }

  /** Writes one snapshot of the data. Later edits wait for the next flush, which keeps the write order. */
  async function writeSnapshot(): Promise<void> {
    const data = getData();
    for (const change of listChanges(generation, baseline, data)) {
      pendingChanges.set(change.key, change);
    }
    baseline = data;

    await copyCorruptValues();
    const { writes, removals } = orderChanges([...pendingChanges.values()]);
    for (const batch of splitIntoBatches(writes, BATCH_SIZE)) {
      await storage.setMany(
        Object.fromEntries(
          batch.map(({ key, value }) => [key, JSON.stringify(value)]),
        ),
      );
      batch.forEach(({ key }) => pendingChanges.delete(key));
    }
    for (const batch of splitIntoBatches(removals, BATCH_SIZE)) {
      await storage.removeMany(batch.map(({ key }) => key));
      batch.forEach(({ key }) => pendingChanges.delete(key));
    }
  }

  async function runFlush(): Promise<boolean> {
    waitingFlush = undefined;
    const isSaved = await writeSnapshot().then(
      () => true,
      () => false,
    );
    onFlush(isSaved, corruptValues.size);
    return isSaved;
  }

  async function runReplace(
    data: AppData,
    { onProgress, onCommit }: ReplaceCallbacks,
  ): Promise<void> {
    await commitGeneration(storage, generation + 1, {
      data,
      rawEntries: Array.from(corruptValues, ([key, rawValue]) => [
        createRecoveryKey(key),
        rawValue,
      ]),
      onProgress,
    });
    generation += 1;
    baseline = data;
    pendingChanges.clear();
    corruptValues.clear();
    onCommit();
    await removeInactiveGenerations(storage, generation);
  }

  return {
    flush: () => (waitingFlush ??= enqueueTask(runFlush)),
    replaceData: (data, callbacks) =>
      enqueueTask(() => runReplace(data, callbacks)),
  };
}
