import Svg, { Line } from 'react-native-svg';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import AppText from '../display/AppText';

const SWATCH_WIDTH = spacing.lg;
const SWATCH_HEIGHT = 3;

export interface LegendEntry {
  text: string;
  color: string;
  /** Marks the reference line of an `AmountPlot`. */
  isDashed?: boolean;
}

export default function PlotLegend({
  entries,
}: {
  entries: readonly LegendEntry[];
}) {
  return (
    <Entries>
      {entries.map(({ text, color, isDashed }) => (
        <Entry key={text}>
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
          <Name variant="caption" color="onSurfaceVariant">
            {text}
          </Name>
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
  max-width: 100%;
  gap: ${spacing.sm - spacing.xxs}px;
`;

const Name = styled(AppText)`
  flex-shrink: 1;
`;
