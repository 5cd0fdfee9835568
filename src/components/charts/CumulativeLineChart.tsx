import { useId } from 'react';
import {
  Circle,
  Defs,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
} from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { withOpacity } from '../../theme/theme';
import { opacities, spacing } from '../../theme/tokens';
import type { MinorUnits } from '../../utils/money';
import AmountPlot, { type PlotScale } from './AmountPlot';
import PlotLegend, { type LegendEntry } from './PlotLegend';

const LABELLED_DAYS = [1, 8, 15, 22];
const LINE_PROPS = {
  fill: 'none',
  strokeWidth: 2.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface DailySeries {
  label: string;
  /** The running total at the end of each day, from the first of the month. */
  totals: readonly MinorUnits[];
}

interface CumulativeLineChartProps {
  current: DailySeries;
  previous: DailySeries;
  /** The number of days in the month of `current`. */
  dayCount: number;
  goal: MinorUnits | undefined;
  color: string;
}

/** The running total of a month against the previous month and the goal, with a legend. */
export default function CumulativeLineChart({
  current,
  previous,
  dayCount,
  goal,
  color,
}: CumulativeLineChartProps) {
  const { colors } = useTheme();
  const { format } = useMoneyFormat();
  const gradientId = useId();
  const axisDayCount = Math.max(dayCount, previous.totals.length);
  const total = current.totals.at(-1) ?? 0;
  const previousTotal = previous.totals.at(-1) ?? 0;
  const previousColor = withOpacity(colors.onSurfaceVariant, opacities.scrim);

  const legend: LegendEntry[] = [
    { label: current.label, amountText: format(total), color },
    {
      label: previous.label,
      amountText: format(previousTotal),
      color: previousColor,
    },
  ];
  if (goal !== undefined) {
    legend.push({
      label: 'Goal',
      amountText: format(goal),
      color: colors.onSurface,
      isDashed: true,
    });
  }

  const descriptions = legend.map(
    ({ label, amountText }) => `${label} ${amountText}`,
  );

  function renderMarks({ getX, getY }: PlotScale) {
    const listPoints = ({ totals }: DailySeries) =>
      [0, ...totals]
        .map((amount, day) => `${getX(day / axisDayCount)},${getY(amount)}`)
        .join(' ');
    const endX = getX(current.totals.length / axisDayCount);
    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset={0}
              stopColor={color}
              stopOpacity={opacities.disabled}
            />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={`${listPoints(current)} ${endX},${getY(0)}`}
          fill={`url(#${gradientId})`}
        />
        <Polyline
          {...LINE_PROPS}
          points={listPoints(previous)}
          stroke={previousColor}
          strokeWidth={1.5}
        />
        <Polyline {...LINE_PROPS} points={listPoints(current)} stroke={color} />
        <Circle cx={endX} cy={getY(total)} r={spacing.xs} fill={color} />
      </>
    );
  }

  return (
    <>
      <AmountPlot
        description={`Running total: ${descriptions.join(', ')}`}
        maxAmount={Math.max(total, previousTotal)}
        referenceAmount={goal}
        xLabels={[...LABELLED_DAYS, dayCount].map(day => ({
          text: String(day),
          fraction: day / axisDayCount,
        }))}
        renderMarks={renderMarks}
      />
      <PlotLegend entries={legend} />
    </>
  );
}
