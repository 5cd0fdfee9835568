import type { KeyValueStorage } from '../../src/services/types';

/** SQLite's variable limit on older Android versions. */
const MAX_KEY_COUNT = 999;
/** The size of Android's CursorWindow. A larger value can be written but never read. */
const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface StorageCall {
  method: keyof KeyValueStorage;
  keys: string[];
}

export interface MemoryStorage extends KeyValueStorage {
  /** The stored values. A test may read and change them directly. */
  entries: Map<string, string>;
  /** Every call since `clearCalls`, failed ones included. */
  calls: StorageCall[];
  clearCalls: () => void;
  /** Returns the keys passed to `setMany` since `clearCalls`, in order. */
  getWrittenKeys: () => string[];
  /** Rejects, without effect, every later call that matches `predicate`. */
  failWhen: (predicate: (call: StorageCall) => boolean) => void;
  stopFailing: () => void;
}

/** Shuffles with a fixed seed (Park-Miller generator), so that failures are reproducible. */
function shuffleKeys(keys: Iterable<string>): string[] {
  const shuffledKeys: string[] = [];
  let seed = 20_270;
  for (const key of keys) {
    seed = (seed * 48_271) % 2_147_483_647;
    const index = seed % (shuffledKeys.length + 1);
    shuffledKeys.push(shuffledKeys[index] ?? key);
    shuffledKeys[index] = key;
  }
  return shuffledKeys;
}

function assertReadable(key: string, value: string): void {
  if (
    value.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTE_COUNT &&
    new TextEncoder().encode(value).length > MAX_VALUE_BYTE_COUNT
  ) {
    throw new RangeError(
      `The value of key ${key} exceeds ${MAX_VALUE_BYTE_COUNT} bytes`,
    );
  }
}

/** Creates an in-memory storage that has the phone's limits and no key order. */
export function createMemoryStorage(
  initialEntries: Record<string, string> = {},
): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  const calls: StorageCall[] = [];
  let shouldFail: ((call: StorageCall) => boolean) | undefined;

  async function beginCall(call: StorageCall): Promise<void> {
    calls.push(call);
    const isFailing = shouldFail?.(call);
    await Promise.resolve();
    if (isFailing) {
      throw new Error(`Injected failure of ${call.method}`);
    }
    if (call.keys.length > MAX_KEY_COUNT) {
      throw new RangeError(
        `${call.method} got ${call.keys.length} keys: the limit is ${MAX_KEY_COUNT}`,
      );
    }
  }

  return {
    entries,
    calls,
    clearCalls: () => {
      calls.length = 0;
    },
    getWrittenKeys: () =>
      calls.flatMap(({ method, keys }) => (method === 'setMany' ? keys : [])),
    failWhen: predicate => {
      shouldFail = predicate;
    },
    stopFailing: () => {
      shouldFail = undefined;
    },
    getAllKeys: async () => {
      await beginCall({ method: 'getAllKeys', keys: [] });
      return shuffleKeys(entries.keys());
    },
    getMany: async keys => {
      await beginCall({ method: 'getMany', keys });
      const values: Record<string, string | null> = {};
      for (const key of keys) {
        const value = entries.get(key) ?? null;
        assertReadable(key, value ?? '');
        values[key] = value;
      }
      return values;
    },
    setMany: async values => {
      await beginCall({ method: 'setMany', keys: Object.keys(values) });
      for (const [key, value] of Object.entries(values)) {
        entries.set(key, value);
      }
    },
    removeMany: async keys => {
      await beginCall({ method: 'removeMany', keys });
      keys.forEach(key => entries.delete(key));
    },
  };
}
