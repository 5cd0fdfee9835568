import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppData } from '../../src/domain/appData';
import type { KeyValueStorage } from '../../src/services/types';
import { writeInitialData } from '../../src/storage/generations';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { createFixture } from '../fixtures/createFixture';
import { readInjectedData } from '../page';
import type { PreviewOptions } from '../previewOptions';
import { DATABASE_NAME } from './databaseName';
import { injectFault } from './storageFaults';

function getInitialData(options: PreviewOptions): AppData | undefined {
  const { fixture, theme, fault } = options;
  const injectedData = readInjectedData();
  if (!(injectedData ?? fixture ?? theme ?? fault)) {
    return undefined;
  }
  const data = injectedData ?? createFixture(fixture ?? 'empty');
  return theme ? { ...data, settings: { ...data.settings, theme } } : data;
}

/** Publishes `window.pendingWriteCount`, so that a test can wait for writes before a reload. */
function trackWrites(storage: KeyValueStorage): KeyValueStorage {
  let pendingWriteCount = 0;
  async function trackWrite(write: Promise<void>): Promise<void> {
    window.pendingWriteCount = ++pendingWriteCount;
    try {
      await write;
    } finally {
      window.pendingWriteCount = --pendingWriteCount;
    }
  }
  return {
    ...storage,
    setMany: entries => trackWrite(storage.setMany(entries)),
    removeMany: keys => trackWrite(storage.removeMany(keys)),
  };
}

/** Returns IndexedDB storage, or in-memory storage if `options` give initial data without `persist`. */
export async function createPreviewStorage(
  options: PreviewOptions,
): Promise<KeyValueStorage> {
  const initialData = getInitialData(options);
  const storage: KeyValueStorage =
    initialData && !options.persist
      ? createMemoryStorage()
      : createAsyncStorage(DATABASE_NAME);
  if (initialData && (await storage.getAllKeys()).length === 0) {
    await writeInitialData(storage, initialData);
  }
  return trackWrites(
    options.fault ? await injectFault(storage, options.fault) : storage,
  );
}
