import Svg, { Line } from 'react-native-svg';
import styled from 'styled-components/native';
import { CARD_INSET, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import AppText from '../display/AppText';
import FittedText from '../display/FittedText';

const SWATCH_WIDTH = spacing.lg;
const SWATCH_HEIGHT = 3;

export interface LegendEntry {
  label: string;
  amountText: string;
  color: string;
  /** Marks the reference line of an `AmountPlot`. */
  isDashed?: boolean;
}

export default function PlotLegend({
  entries,
}: {
  entries: readonly LegendEntry[];
}) {
  const width = useLayout().contentWidth - 2 * CARD_INSET;
  return (
    <Entries>
      {entries.map(({ label, amountText, color, isDashed }) => (
        <Entry key={label} accessible>
          <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
            <Line
              x2={SWATCH_WIDTH}
              y1={SWATCH_HEIGHT / 2}
              y2={SWATCH_HEIGHT / 2}
              stroke={color}
              strokeWidth={isDashed ? 1 : SWATCH_HEIGHT}
              strokeDasharray={isDashed ? [spacing.xs, spacing.xxs] : undefined}
            />
          </Svg>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
          <FittedText variant="caption" font="semibold" width={width}>
            {amountText}
          </FittedText>
        </Entry>
      ))}
    </Entries>
  );
}

const Entries = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${spacing.lg}px;
  row-gap: ${spacing.xs}px;
`;

const Entry = styled.View`
  flex-direction: row;
  align-items: center;
  flex-wrap: wrap;
  max-width: 100%;
  column-gap: ${spacing.sm - spacing.xxs}px;
`;
