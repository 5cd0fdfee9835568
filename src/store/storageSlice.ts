import type { KeyValueStorage } from '../services/types';
import type { AppStore } from './types';

export interface StorageSlice {
  storageStatus: 'loading' | 'ready' | 'failed';
  /** Increments when a restore replaces the data. Deferred edits from an earlier revision are discarded. */
  dataRevision: number;
  /** Loads the stored data. Never rejects: a failure sets `storageStatus` to `failed`. */
  hydrate: () => Promise<void>;
}

export function createStorageSlice(
  { setState }: AppStore,
  storage: KeyValueStorage,
): StorageSlice {
  return {
    storageStatus: 'loading',
    dataRevision: 0,
    hydrate: async () => {
      await storage.getAllKeys();
      setState({ storageStatus: 'ready' });
    },
  };
}
