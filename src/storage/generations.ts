import {
  COLLECTION_NAMES,
  countRecords,
  type AppData,
} from '../domain/appData';
import { SCHEMA_VERSION } from '../domain/settings/schemas';
import type { KeyValueStorage } from '../services/types';
import { splitIntoBatches } from '../utils/batches';
import type { ProgressListener } from '../utils/progress';
import type { Identified } from '../utils/records';
import {
  BATCH_SIZE,
  getCollectionPrefix,
  getCommitKey,
  getGenerationPrefix,
  getSettingsKey,
  isGenerationKey,
} from './keys';

export const FIRST_GENERATION = 1;

interface GenerationContent {
  data: AppData;
  /** Keys and raw values that are written after the records and before the commit key. */
  rawEntries?: [key: string, value: string][];
  onProgress?: ProgressListener;
}

async function removeKeys(storage: KeyValueStorage, keys: string[]) {
  for (const batch of splitIntoBatches(keys, BATCH_SIZE)) {
    await storage.removeMany(batch);
  }
}

/** Removes the commit key first, so that an interruption cannot leave a partial generation active. */
async function removeGeneration(storage: KeyValueStorage, generation: number) {
  const prefix = getGenerationPrefix(generation);
  await storage.removeMany([getCommitKey(generation)]);
  const keys = await storage.getAllKeys();
  await removeKeys(
    storage,
    keys.filter(key => key.startsWith(prefix)),
  );
}

async function writeRecords(
  storage: KeyValueStorage,
  generation: number,
  { data, onProgress }: GenerationContent,
) {
  const totalCount = countRecords(data);
  let writtenCount = 0;
  for (const name of COLLECTION_NAMES) {
    const prefix = getCollectionPrefix(generation, name);
    for (const batch of splitIntoBatches<Identified>(data[name], BATCH_SIZE)) {
      const entries: Record<string, string> = {};
      for (const record of batch) {
        entries[prefix + record.id] = JSON.stringify(record);
      }
      await storage.setMany(entries);
      writtenCount += batch.length;
      onProgress?.(writtenCount / totalCount);
    }
  }
  await storage.setMany({
    [getSettingsKey(generation)]: JSON.stringify(data.settings),
  });
}

/** Writes `content` as `generation`, which must be above the active one. The last write activates it. */
export async function commitGeneration(
  storage: KeyValueStorage,
  generation: number,
  content: GenerationContent,
): Promise<void> {
  await removeGeneration(storage, generation);
  try {
    await writeRecords(storage, generation, content);
    for (const batch of splitIntoBatches(
      content.rawEntries ?? [],
      BATCH_SIZE,
    )) {
      await storage.setMany(Object.fromEntries(batch));
    }
    await storage.setMany({
      [getCommitKey(generation)]: JSON.stringify({
        schemaVersion: SCHEMA_VERSION,
      }),
    });
  } catch (error) {
    // The likely cause is a full disk. If this removal fails too, the next launch repeats it.
    await Promise.allSettled([removeGeneration(storage, generation)]);
    throw error;
  }
}

/** Commits `data` as the first generation of an empty storage. */
export function writeInitialData(
  storage: KeyValueStorage,
  data: AppData,
): Promise<void> {
  return commitGeneration(storage, FIRST_GENERATION, { data });
}

/** Removes every generation but `activeGeneration`. Never rejects. `knownKeys` saves a key listing. */
export async function removeInactiveGenerations(
  storage: KeyValueStorage,
  activeGeneration: number,
  knownKeys?: string[],
): Promise<void> {
  const activePrefix = getGenerationPrefix(activeGeneration);
  try {
    const keys = knownKeys ?? (await storage.getAllKeys());
    await removeKeys(
      storage,
      keys.filter(key => !key.startsWith(activePrefix) && isGenerationKey(key)),
    );
  } catch {
    // Inactive keys are never read, and the next launch repeats the removal.
  }
}
