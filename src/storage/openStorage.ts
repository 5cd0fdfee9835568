import * as v from 'valibot';
import { createInitialData } from '../domain/appData';
import { timestampSchema } from '../domain/fieldSchemas';
import { repairReferences } from '../domain/repairReferences';
import { SCHEMA_VERSION, type Settings } from '../domain/settings/schemas';
import type { KeyValueStorage } from '../services/types';
import {
  commitGeneration,
  FIRST_GENERATION,
  removeInactiveGenerations,
  writeInitialData,
} from './generations';
import {
  findActiveGeneration,
  LAST_EXPORT_KEY,
  replaceGeneration,
} from './keys';
import { readGeneration, type StoredGeneration } from './readGeneration';

async function seedStorage(
  storage: KeyValueStorage,
  settings: Settings,
): Promise<StoredGeneration> {
  const data = { ...createInitialData(), settings };
  await writeInitialData(storage, data);
  return {
    generation: FIRST_GENERATION,
    schemaVersion: SCHEMA_VERSION,
    data,
    corruptValues: new Map(),
  };
}

/** Rewrites `stored` as the next generation. Corrupt values move along unchanged. */
async function migrateGeneration(
  storage: KeyValueStorage,
  stored: StoredGeneration,
): Promise<StoredGeneration> {
  const generation = stored.generation + 1;
  const rawEntries = Array.from(
    stored.corruptValues,
    ([key, value]): [string, string] => [
      replaceGeneration(key, generation),
      value,
    ],
  );
  await commitGeneration(storage, generation, {
    data: stored.data,
    rawEntries,
  });
  return {
    generation,
    schemaVersion: SCHEMA_VERSION,
    data: stored.data,
    corruptValues: new Map(rawEntries),
  };
}

/** Returns the active generation with its references repaired, after seeding or migrating it if needed. */
export async function openStorage(
  storage: KeyValueStorage,
  firstLaunchSettings: Settings,
): Promise<StoredGeneration> {
  const keys = await storage.getAllKeys();
  const activeGeneration = findActiveGeneration(keys);
  if (activeGeneration === undefined) {
    return seedStorage(storage, firstLaunchSettings);
  }
  let stored = await readGeneration(storage, activeGeneration, keys);
  if (stored.schemaVersion < SCHEMA_VERSION) {
    stored = await migrateGeneration(storage, stored);
  }
  await removeInactiveGenerations(storage, stored.generation, keys);
  return { ...stored, data: repairReferences(stored.data) };
}

export async function readLastExportTime(
  storage: KeyValueStorage,
): Promise<string | null> {
  const values = await storage.getMany([LAST_EXPORT_KEY]);
  const result = v.safeParse(timestampSchema, values[LAST_EXPORT_KEY]);
  return result.success ? result.output : null;
}
