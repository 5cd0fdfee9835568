const MAX_UNDO_STEP_COUNT = 100;
/** Edits of one group join into a single undo step until the user pauses this long. */
const GROUP_TIMEOUT_MS = 1000;

export interface EditGroup {
  key: string;
  timeMs: number;
}

export interface History<T> {
  past: readonly T[];
  present: T;
  future: readonly T[];
  /** The group of the latest edit, if further edits may join it. */
  group?: EditGroup;
}

export function createHistory<T>(present: T): History<T> {
  return { past: [], present, future: [] };
}

export function recordEdit<T>(
  history: History<T>,
  present: T,
  group?: EditGroup,
): History<T> {
  const isSameStep =
    group !== undefined &&
    history.group?.key === group.key &&
    group.timeMs - history.group.timeMs < GROUP_TIMEOUT_MS;
  const past = isSameStep
    ? history.past
    : [...history.past, history.present].slice(-MAX_UNDO_STEP_COUNT);
  return { past, present, future: [], group };
}

export function undoEdit<T>(history: History<T>): History<T> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  return previous === undefined
    ? history
    : {
        past: past.slice(0, -1),
        present: previous,
        future: [present, ...future],
      };
}

export function redoEdit<T>(history: History<T>): History<T> {
  const [next, ...future] = history.future;
  return next === undefined
    ? history
    : { past: [...history.past, history.present], present: next, future };
}
