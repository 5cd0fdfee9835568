import { CARD_GAP } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

/** Returns the grid of figure cards and category tiles: two columns, or one for large text. */
export function useCardColumns(): { columnCount: number; cardWidth: number } {
  const { contentWidth, isSingleColumn } = useLayout();
  return isSingleColumn
    ? { columnCount: 1, cardWidth: contentWidth }
    : { columnCount: 2, cardWidth: Math.floor((contentWidth - CARD_GAP) / 2) };
}
