import { useTheme } from 'styled-components/native';
import { getColourIndex } from '../../domain/notes/categoryColours';
import { getSeriesColor } from '../../theme/theme';

/** Returns a function that converts a stored category `colour` to the colour of the current theme. */
export function useNoteCategoryColor(): (colour: string) => string {
  const theme = useTheme();
  return colour => {
    const index = getColourIndex(colour);
    return index === -1 ? colour : getSeriesColor(theme, index);
  };
}
