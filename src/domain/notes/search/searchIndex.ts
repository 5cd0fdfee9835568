import { foldText, includesAllTerms } from '../../../utils/folding';
import { memoizeByRecord } from '../../../utils/memoize';
import { yieldToEventLoop } from '../../../utils/scheduling';
import type { Note } from '../schemas';

/** The number of characters folded between two yields to the event loop. */
const SLICE_CHARACTER_COUNT = 200_000;

/** Returns the folded body and title. Its line numbers are those of the body. */
export const getSearchText = memoizeByRecord(({ body, title }: Note) =>
  foldText(`${body}\n${title}`),
);

/** Folds `notes` ahead of the first search, in slices that let the UI run, until `signal` aborts. */
export async function buildSearchIndex(
  notes: readonly Note[],
  signal: AbortSignal,
): Promise<void> {
  let remainingCharacterCount = 0;
  for (const note of notes) {
    if (remainingCharacterCount <= 0) {
      await yieldToEventLoop();
      remainingCharacterCount = SLICE_CHARACTER_COUNT;
    }
    if (signal.aborted) {
      return;
    }
    remainingCharacterCount -= getSearchText(note).length;
  }
}

/** Returns the `notes` that contain every one of the folded `terms`, in their order. */
export function searchNotes(
  notes: readonly Note[],
  terms: readonly string[],
): readonly Note[] {
  return terms.length === 0
    ? notes
    : notes.filter(note => includesAllTerms(getSearchText(note), terms));
}
