import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { CARD_INSET } from '../../theme/tokens';
import { estimateFigureWidth } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import type { MinorUnits } from '../../utils/money';
import { useCardColumns } from '../layout/useCardColumns';

const MIN_FONT_SIZE = 11;

/** Returns the content width of a card column, or of a full-width card if an amount would be illegible. */
export function useFigureWidth(
  figures: readonly { amount: MinorUnits }[],
): number {
  const { format } = useMoneyFormat();
  const { contentWidth } = useLayout();
  const columnWidth = useCardColumns().cardWidth - 2 * CARD_INSET;
  const isLegible = figures.every(
    ({ amount }) =>
      estimateFigureWidth(format(amount)) * MIN_FONT_SIZE <= columnWidth,
  );
  return isLegible ? columnWidth : contentWidth - 2 * CARD_INSET;
}
