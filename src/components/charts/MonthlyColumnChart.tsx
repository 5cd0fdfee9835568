import { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { opacities, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { formatDate, formatMonth, type MonthKey } from '../../utils/dates';
import type { MinorUnits } from '../../utils/money';
import AmountPlot, { type PlotScale } from './AmountPlot';
import PlotLegend, { type LegendEntry } from './PlotLegend';

const COLUMN_TO_SLOT_RATIO = 0.64;
const MIN_COLUMN_HEIGHT = spacing.xxs;
/** Below this `contentWidth`, a month is labelled with its initial. */
const MIN_ABBREVIATION_WIDTH = 440;

interface MonthlyColumnChartProps {
  /** Earliest first. The last is emphasised. */
  columns: readonly { month: MonthKey; total: MinorUnits }[];
  average: MinorUnits | undefined;
  color: string;
}

export default function MonthlyColumnChart({
  columns,
  average,
  color,
}: MonthlyColumnChartProps) {
  const { colors } = useTheme();
  const { format } = useMoneyFormat();
  const labelLength = useLayout().contentWidth < MIN_ABBREVIATION_WIDTH ? 1 : 3;
  const lastIndex = columns.length - 1;
  const getFraction = (index: number) => (index + 0.5) / columns.length;
  const descriptions = columns.map(
    ({ month, total }) => `${formatMonth(month)} ${format(total)}`,
  );

  const legend: LegendEntry[] = columns
    .slice(lastIndex)
    .map(({ month, total }) => ({
      label: formatDate(month, 'MMM'),
      amountText: format(total),
      color,
    }));
  if (average !== undefined) {
    legend.push({
      label: 'Average',
      amountText: format(average),
      color: colors.onSurface,
      isDashed: true,
    });
  }

  function renderMarks({ getX, getY }: PlotScale) {
    const width = ((getX(1) - getX(0)) / columns.length) * COLUMN_TO_SLOT_RATIO;
    return columns.map(({ month, total }, index) => {
      const height =
        total > 0 ? Math.max(getY(0) - getY(total), MIN_COLUMN_HEIGHT) : 0;
      return (
        <Rect
          key={month}
          x={getX(getFraction(index)) - width / 2}
          y={getY(0) - height}
          width={width}
          height={height}
          rx={spacing.xs}
          fill={color}
          fillOpacity={index === lastIndex ? 1 : opacities.disabled}
        />
      );
    });
  }

  return (
    <>
      <AmountPlot
        description={`Spending by month: ${descriptions.join(', ')}`}
        maxAmount={Math.max(...columns.map(({ total }) => total))}
        referenceAmount={average}
        xLabels={columns.map(({ month }, index) => ({
          text: formatDate(month, 'MMM').slice(0, labelLength),
          fraction: getFraction(index),
          isStrong: index === lastIndex,
        }))}
        renderMarks={renderMarks}
      />
      <PlotLegend entries={legend} />
    </>
  );
}
