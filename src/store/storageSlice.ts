import type { AppData } from '../domain/appData';
import { mergeUnsavedData } from '../domain/mergeUnsavedData';
import type { Settings } from '../domain/settings/schemas';
import type { KeyValueStorage } from '../services/types';
import { hasDataChanged } from '../storage/changes';
import { LAST_EXPORT_KEY } from '../storage/keys';
import { openStorage, readLastExportTime } from '../storage/openStorage';
import { NewerStorageError } from '../storage/readGeneration';
import { createWriteQueue, type WriteQueue } from '../storage/writeQueue';
import { getCurrentTimestamp } from '../utils/dates';
import type { ProgressListener } from '../utils/progress';
import type { AppStore } from './types';

export interface RestoreProgress {
  stage: 'reading' | 'writing';
  ratio: number;
}

export interface StorageSlice {
  /** Changes are stored only while the status is `ready`. */
  storageStatus: 'loading' | 'ready' | 'failed' | 'newerVersion';
  /** Increments when a restore replaces the data. Deferred edits from an earlier revision are discarded. */
  dataRevision: number;
  /** The number of stored values that were skipped because they are corrupt. */
  corruptRecordCount: number;
  /** True from a failed write until a retry succeeds. */
  hasWriteFailure: boolean;
  lastExportedAt: string | null;
  /** The UI is blocked while this is set. */
  restoreProgress: RestoreProgress | null;
  setRestoreProgress: (restoreProgress: RestoreProgress | null) => void;
  /** Loads the stored data, or retries a failed load. Never rejects: see `storageStatus`. */
  hydrate: () => Promise<void>;
  /** Writes pending changes and retries failed ones. Never rejects; true if everything is stored. */
  flushWrites: () => Promise<boolean>;
  /** Replaces all data atomically. If it rejects, nothing changed. */
  restoreData: (data: AppData, onProgress?: ProgressListener) => Promise<void>;
  /** Sets `lastExportedAt` to the current time. Never rejects. */
  markExported: () => Promise<void>;
}

export function createStorageSlice(
  { getState, getInitialState, setState, subscribe }: AppStore,
  storage: KeyValueStorage,
  firstLaunchSettings: Settings,
): StorageSlice {
  let writeQueue: WriteQueue | undefined;
  let hydration: Promise<void> | undefined;

  async function flushWrites(): Promise<boolean> {
    return (await writeQueue?.flush()) ?? false;
  }

  function handleFlush(isSaved: boolean, corruptRecordCount: number): void {
    const state = getState();
    if (
      state.hasWriteFailure === isSaved ||
      state.corruptRecordCount !== corruptRecordCount
    ) {
      setState({ hasWriteFailure: !isSaved, corruptRecordCount });
    }
  }

  async function loadData(): Promise<void> {
    const lastExportedAt = await readLastExportTime(storage);
    const stored = await openStorage(storage, firstLaunchSettings);
    const hasUnsavedData = hasDataChanged(getInitialState(), getState());
    const data = hasUnsavedData
      ? mergeUnsavedData(stored.data, getState())
      : stored.data;

    writeQueue = createWriteQueue({
      storage,
      stored,
      getData: getState,
      onFlush: handleFlush,
    });
    subscribe((state, previousState) => {
      if (hasDataChanged(previousState, state)) {
        void flushWrites();
      }
    });
    setState({
      ...data,
      storageStatus: 'ready',
      corruptRecordCount: stored.corruptValues.size,
      lastExportedAt,
    });
  }

  function handleLoadError(error: unknown): void {
    hydration = undefined;
    setState({
      storageStatus:
        error instanceof NewerStorageError ? 'newerVersion' : 'failed',
    });
  }

  return {
    storageStatus: 'loading',
    dataRevision: 0,
    corruptRecordCount: 0,
    hasWriteFailure: false,
    lastExportedAt: null,
    restoreProgress: null,
    setRestoreProgress: restoreProgress => setState({ restoreProgress }),
    hydrate: () => (hydration ??= loadData().catch(handleLoadError)),
    flushWrites,
    restoreData: async (data, onProgress) => {
      if (!writeQueue) {
        throw new Error(
          `Cannot restore while storageStatus is ${getState().storageStatus}`,
        );
      }
      await writeQueue.replaceData(data, {
        onProgress,
        onCommit: () =>
          setState(({ dataRevision }) => ({
            ...data,
            dataRevision: dataRevision + 1,
            corruptRecordCount: 0,
            hasWriteFailure: false,
          })),
      });
    },
    markExported: async () => {
      const lastExportedAt = getCurrentTimestamp();
      setState({ lastExportedAt });
      // The export has succeeded even if its time cannot be stored.
      await Promise.allSettled([
        storage.setMany({ [LAST_EXPORT_KEY]: lastExportedAt }),
      ]);
    },
  };
}
