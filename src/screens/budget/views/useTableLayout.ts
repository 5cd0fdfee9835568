import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import type { ItemTotals } from '../../../domain/budget/overview';
import type { BudgetItem } from '../../../domain/budget/schemas';
import { CARD_INSET, sizes, spacing } from '../../../theme/tokens';
import { estimateFigureWidth, typography } from '../../../theme/typography';
import { useLayout } from '../../../theme/useLayout';
import { MINOR_UNITS_PER_UNIT, type MinorUnits } from '../../../utils/money';

// Widths at a font scale of 1, which fit the column headings with their sort arrow.
const MIN_NAME_WIDTH = 104;
const MIN_AMOUNT_WIDTH = 62;
/** The smallest scale of an amount in a column; below it, rows are stacked. */
const MIN_FIGURE_SCALE = 0.8;

export const PAID_COLUMN_WIDTH = sizes.touchTarget + spacing.xs;

export interface TableLayout {
  /** True if the columns do not fit side by side, so that the amounts go under the name. */
  isStacked: boolean;
  /** The width of one amount column, or of the whole row when stacked. */
  amountWidth: number;
  /** The font scale at which the widest amount fills its column. */
  maxFigureScale: number;
  /** Shows the fraction digits on every row if any row has them, so that the digits line up. */
  formatAmount: (amount: MinorUnits) => string;
}

function hasFraction({ planned, actual }: BudgetItem): boolean {
  return (
    planned % MINOR_UNITS_PER_UNIT > 0 || actual % MINOR_UNITS_PER_UNIT > 0
  );
}

export function useTableLayout(
  items: readonly BudgetItem[],
  totals: ItemTotals,
): TableLayout {
  const { fontScale } = useTheme();
  const { format, formatExact } = useMoneyFormat();
  const rowWidth = useLayout().contentWidth - CARD_INSET - PAID_COLUMN_WIDTH;
  const formatAmount = items.some(hasFraction) ? formatExact : format;
  const widestText = formatAmount(Math.max(totals.planned, totals.spent));
  const textWidth =
    estimateFigureWidth(widestText) * typography.control.fontSize;
  const getColumnWidth = (figureScale: number) =>
    Math.max(textWidth * figureScale, MIN_AMOUNT_WIDTH) * fontScale +
    spacing.sm;
  const maxColumnWidth = (rowWidth - MIN_NAME_WIDTH * fontScale) / 2;
  const isStacked = getColumnWidth(MIN_FIGURE_SCALE) > maxColumnWidth;
  const amountWidth = isStacked
    ? rowWidth
    : Math.min(getColumnWidth(1), maxColumnWidth);
  const maxFigureScale = (amountWidth - spacing.sm) / textWidth;
  return useMemo(
    () => ({ isStacked, amountWidth, maxFigureScale, formatAmount }),
    [isStacked, amountWidth, maxFigureScale, formatAmount],
  );
}
