import { memo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import ChartCard from '../../../components/charts/ChartCard';
import DonutChart from '../../../components/charts/DonutChart';
import PairedBarChart from '../../../components/charts/PairedBarChart';
import type { BarPair } from '../../../components/charts/PairedBarRow';
import AppText from '../../../components/display/AppText';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import type { CategoryOverview } from '../../../domain/budget/overview';
import { getSeriesColor } from '../../../theme/theme';
import { CARD_GAP } from '../../../theme/tokens';
import { describeExcess } from '../../../utils/excess';
import { formatPercent } from '../../../utils/money';
import { formatCount } from '../../../utils/text';

const DONUT_TITLE = 'Share of spending';

function Analytics({
  categories,
}: {
  categories: readonly CategoryOverview[];
}) {
  const theme = useTheme();
  const { format, decimalSeparator } = useMoneyFormat();

  function toBarPair(category: CategoryOverview): BarPair {
    const { spent, planned, paidCount, itemCount } = category;
    const details = [
      planned > 0
        ? `${formatPercent(spent / planned, decimalSeparator)} of planned`
        : 'Nothing planned',
      planned > spent && `${format(planned - spent)} left`,
      `${paidCount} of ${formatCount(itemCount, 'item')} paid`,
    ];
    return {
      key: category.id,
      label: category.name,
      color: getSeriesColor(theme, category.colorIndex),
      amount: spent,
      referenceAmount: planned,
      detailText: details.filter(Boolean).join(' · '),
      warningText: describeExcess(spent, planned, format),
    };
  }

  const pairs = categories
    .filter(({ itemCount }) => itemCount > 0)
    .map(toBarPair);
  return (
    <Cards>
      <ChartCard>
        <PairedBarChart
          title="Planned and actual"
          pairs={pairs}
          amountLabel="Actual"
          referenceLabel="Planned"
        />
      </ChartCard>
      <ChartCard title={DONUT_TITLE}>
        {pairs.some(({ amount }) => amount > 0) ? (
          <DonutChart label={DONUT_TITLE} slices={pairs} />
        ) : (
          <AppText color="onSurfaceVariant">
            Nothing spent yet. Enter an item's actual amount to see where the
            money goes.
          </AppText>
        )}
      </ChartCard>
    </Cards>
  );
}

export default memo(Analytics);

const Cards = styled.View`
  gap: ${CARD_GAP}px;
`;
