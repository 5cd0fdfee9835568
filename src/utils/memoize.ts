interface ResultCache<Key, Result> {
  get: (key: Key) => Result | undefined;
  set: (key: Key, result: Result) => unknown;
}

function memoizeIn<Key, Result>(
  cache: ResultCache<Key, Result>,
  compute: (key: Key) => Result,
): (key: Key) => Result {
  return key => {
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}

/** Caches `compute` by its text argument, for as long as the returned function lives. */
export function memoize<Result>(
  compute: (text: string) => Result,
): (text: string) => Result {
  return memoizeIn(new Map<string, Result>(), compute);
}

/** Caches `compute` per record object. An edit replaces the object, which drops its result. */
export function memoizeByRecord<T extends object, Result>(
  compute: (record: T) => Result,
): (record: T) => Result {
  return memoizeIn(new WeakMap<T, Result>(), compute);
}
