import type { LabelledRing } from '../../../components/rings/RingLegendRow';
import type { ProjectOverview } from '../../../domain/budget/overview';
import type { Palette } from '../../../theme/palettes';
import { getSeriesColor } from '../../../theme/theme';
import { describeExcess } from '../../../utils/excess';
import {
  formatPercent,
  getRatio,
  type MinorUnits,
  type MoneyFormat,
} from '../../../utils/money';
import { formatInteger } from '../../../utils/text';

/** Returns the rings from the outside in: spent and planned against the budget, and paid items. */
export function listProjectRings(
  { totalBudget, spent, planned, paidCount, itemCount }: ProjectOverview,
  palette: Palette,
  { format, decimalSeparator }: MoneyFormat,
): LabelledRing[] {
  function describeAmount(amount: MinorUnits) {
    const ratio = getRatio(amount, totalBudget);
    const shareText =
      totalBudget > 0 ? formatPercent(ratio, decimalSeparator) : 'No budget';
    return {
      ratio,
      valueText: format(amount),
      detailText: describeExcess(amount, totalBudget, format) ?? shareText,
    };
  }

  return [
    { label: 'Spent', ...describeAmount(spent) },
    { label: 'Planned', ...describeAmount(planned) },
    {
      label: 'Paid',
      ratio: getRatio(paidCount, itemCount),
      valueText: `${formatInteger(paidCount)} of ${formatInteger(itemCount)}`,
      detailText: itemCount === 1 ? 'item' : 'items',
    },
  ].map((ring, index) => ({
    ...ring,
    key: ring.label,
    color: getSeriesColor(palette, index),
  }));
}
