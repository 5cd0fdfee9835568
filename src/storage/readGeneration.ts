import * as v from 'valibot';
import {
  COLLECTION_NAMES,
  createEmptyCollections,
  type AppData,
  type CollectionName,
} from '../domain/appData';
import {
  getRecordSchemas,
  migratedSettingsSchema,
  schemaVersionSchema,
} from '../domain/recordSchemas';
import { DEFAULT_SETTINGS, SCHEMA_VERSION } from '../domain/settings/schemas';
import type { KeyValueStorage } from '../services/types';
import { splitIntoBatches } from '../utils/batches';
import { groupBy } from '../utils/records';
import {
  BATCH_SIZE,
  getCollectionPrefix,
  getCommitKey,
  getKeyPrefix,
  getSettingsKey,
} from './keys';

/** Lets the native side read while JavaScript validates, and bounds the raw values in memory. */
const CONCURRENT_READ_COUNT = 4;

const versionedSchema = v.object({ schemaVersion: schemaVersionSchema });

export class NewerStorageError extends Error {
  constructor(schemaVersion: number) {
    super(`Stored schemaVersion ${schemaVersion} exceeds ${SCHEMA_VERSION}`);
    this.name = 'NewerStorageError';
  }
}

export interface StoredGeneration {
  generation: number;
  schemaVersion: number;
  /** The valid records, in the current schema version. */
  data: AppData;
  /** The raw values that failed validation, by key. */
  corruptValues: Map<string, string>;
}

/** Returns undefined if `rawValue` is absent, is not JSON or does not match `schema`. */
function parseValue<T>(
  schema: v.GenericSchema<unknown, T>,
  rawValue: string | null | undefined,
): T | undefined {
  try {
    return v.parse(schema, JSON.parse(rawValue ?? 'null'));
  } catch {
    return undefined;
  }
}

async function readHeader(storage: KeyValueStorage, generation: number) {
  const commitKey = getCommitKey(generation);
  const settingsKey = getSettingsKey(generation);
  const values = await storage.getMany([commitKey, settingsKey]);
  const rawSettings = values[settingsKey];
  // The settings repeat the version, so a corrupt commit value does not make the data unreadable.
  const header =
    parseValue(versionedSchema, values[commitKey]) ??
    parseValue(versionedSchema, rawSettings);
  if (!header) {
    throw new Error(`Generation ${generation} has no valid schemaVersion`);
  }
  if (header.schemaVersion > SCHEMA_VERSION) {
    throw new NewerStorageError(header.schemaVersion);
  }
  return { schemaVersion: header.schemaVersion, rawSettings };
}

/** Reads and validates the values of `generation`, whose keys are among `allKeys`. Writes nothing. */
export async function readGeneration(
  storage: KeyValueStorage,
  generation: number,
  allKeys: string[],
): Promise<StoredGeneration> {
  const { schemaVersion, rawSettings } = await readHeader(storage, generation);
  const schemas = getRecordSchemas(schemaVersion);
  const collections = createEmptyCollections();
  const corruptValues = new Map<string, string>();

  async function readBatch<Name extends CollectionName>(
    name: Name,
    keys: string[],
  ) {
    const prefix = getCollectionPrefix(generation, name);
    const schema = schemas[name];
    const values = await storage.getMany(keys);
    for (const key of keys) {
      const rawValue = values[key];
      const record = schema && parseValue(schema, rawValue);
      if (record && prefix + record.id === key) {
        collections[name].push(record);
      } else if (typeof rawValue === 'string') {
        corruptValues.set(key, rawValue);
      }
    }
  }

  const keysByPrefix = groupBy(allKeys, getKeyPrefix);
  for (const name of COLLECTION_NAMES) {
    const keys = keysByPrefix.get(getCollectionPrefix(generation, name)) ?? [];
    const batches = splitIntoBatches(keys, BATCH_SIZE);
    for (const group of splitIntoBatches(batches, CONCURRENT_READ_COUNT)) {
      await Promise.all(group.map(batch => readBatch(name, batch)));
    }
  }

  const settings = parseValue(migratedSettingsSchema, rawSettings);
  if (!settings && typeof rawSettings === 'string') {
    corruptValues.set(getSettingsKey(generation), rawSettings);
  }
  return {
    generation,
    schemaVersion,
    data: { ...collections, settings: settings ?? DEFAULT_SETTINGS },
    corruptValues,
  };
}
