import type { NoteCategory } from './schemas';

/** The stored form of the six category colours. A theme shows each as its own `series` colour. */
export const NOTE_CATEGORY_COLOURS = [
  '#72D2EC',
  '#B8A1F7',
  '#9EDB92',
  '#F3C271',
  '#EE8FD6',
  '#93A7C4',
] as const;

/** Returns the `series` index of a stored `colour`, or -1 for any other colour. */
export function getColourIndex(colour: string): number {
  return NOTE_CATEGORY_COLOURS.findIndex(
    seriesColour => seriesColour === colour.toUpperCase(),
  );
}

/** Returns the first of the colours that the fewest `categories` use. */
export function getNextNoteCategoryColour(
  categories: readonly Pick<NoteCategory, 'colour'>[],
): string {
  const countUses = (colour: string) =>
    categories.filter(category => category.colour.toUpperCase() === colour)
      .length;
  return NOTE_CATEGORY_COLOURS.reduce((leastUsed, colour) =>
    countUses(colour) < countUses(leastUsed) ? colour : leastUsed,
  );
}
