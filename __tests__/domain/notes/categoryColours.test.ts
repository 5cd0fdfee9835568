import {
  getColourIndex,
  getNextNoteCategoryColour,
  NOTE_CATEGORY_COLOURS,
} from '../../../src/domain/notes/categoryColours';
import { PALETTES } from '../../../src/theme/palettes';

it('stores the series colours of the glass dark theme', () => {
  expect(NOTE_CATEGORY_COLOURS).toEqual(PALETTES.glassDark.series);
});

it.each([
  [[], '#72D2EC'],
  [['#72d2ec', '#9EDB92', '#123456'], '#B8A1F7'],
  [[...NOTE_CATEGORY_COLOURS, '#72D2EC'], '#B8A1F7'],
])('follows the colours %j with the least used one', (colours, expected) => {
  const categories = colours.map(colour => ({ colour }));

  expect(getNextNoteCategoryColour(categories)).toBe(expected);
});

it.each([
  ['#9edb92', 2],
  ['#123456', -1],
])('gives %s the series index %i', (colour, expected) => {
  expect(getColourIndex(colour)).toBe(expected);
});
