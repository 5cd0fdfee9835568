import type { Note } from './schemas';

/** Caches `derive` per note object. An edit replaces the object, which drops its cached value. */
export function memoizeByNote<T>(derive: (note: Note) => T): (note: Note) => T {
  const cache = new WeakMap<Note, T>();
  return note => {
    let value = cache.get(note);
    if (value === undefined) {
      value = derive(note);
      cache.set(note, value);
    }
    return value;
  };
}
