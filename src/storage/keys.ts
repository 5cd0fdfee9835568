import type { CollectionName } from '../domain/appData';
import { getCurrentTimestamp } from '../utils/dates';

/** The most keys in one storage call. SQLite allows 999 variables on older Android versions. */
export const BATCH_SIZE = 250;

/** Belongs to the device, so it is outside the generations and outside backups. */
export const LAST_EXPORT_KEY = 'device/lastExportedAt';

const GENERATION_PREFIX = /^\d+\//;

export function getGenerationPrefix(generation: number): string {
  return `${generation}/`;
}

export function getCommitKey(generation: number): string {
  return `${generation}/commit`;
}

export function getSettingsKey(generation: number): string {
  return `${generation}/settings`;
}

/** Returns what precedes the id in the key of a record. */
export function getCollectionPrefix(
  generation: number,
  name: CollectionName,
): string {
  return `${generation}/${name}/`;
}

/** Returns the collection prefix of a record's key, whose id may contain slashes. */
export function getKeyPrefix(key: string): string {
  return key.slice(0, key.indexOf('/', key.indexOf('/') + 1) + 1);
}

/** Returns a new key for a copy of the corrupt value of `key`. */
export function createRecoveryKey(key: string): string {
  return `recovery/${getCurrentTimestamp()}/${key}`;
}

export function isGenerationKey(key: string): boolean {
  return GENERATION_PREFIX.test(key);
}

/** Returns the key that corresponds to `key` in `generation`. */
export function replaceGeneration(key: string, generation: number): string {
  return key.replace(GENERATION_PREFIX, getGenerationPrefix(generation));
}

/** Returns the highest committed generation, or undefined if none is committed. */
export function findActiveGeneration(keys: string[]): number | undefined {
  const generations = keys
    .filter(key => key.endsWith('/commit') && /^\d+\/commit$/.test(key))
    .map(key => parseInt(key, 10));
  return generations.length > 0 ? Math.max(...generations) : undefined;
}
