import { useState } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { formatPercent } from '../../utils/money';
import { sumBy } from '../../utils/records';
import AppText from '../display/AppText';
import ColorDot from '../display/ColorDot';
import FittedText from '../display/FittedText';
import DonutRing, { HOLE_RATIO } from './DonutRing';
import { layOutSegments, type DonutSlice } from './donutSegments';

const INLINE_SIZE = 144;
const STACKED_SIZE = 200;
/** The `textWidth` that a legend beside the donut needs: without its name, and per character. */
const INLINE_BASE_WIDTH = 266;
const CHARACTER_WIDTH = 7;
const MAX_CAPTION_SCALE = 1.2;

interface DonutChartProps {
  /** The accessible name, such as "Share of spending". */
  label: string;
  slices: readonly DonutSlice[];
}

/** A donut of spending with a legend, for a full-width `Card`. A selected slice shows its amount. */
export default function DonutChart({ label, slices }: DonutChartProps) {
  const { colors } = useTheme();
  const { format, decimalSeparator } = useMoneyFormat();
  const [selectedKey, setSelectedKey] = useState<string>();
  const { textWidth } = useLayout();
  const segments = layOutSegments(slices, colors.onSurfaceVariant);
  const isStacked = segments.some(
    segment =>
      textWidth < INLINE_BASE_WIDTH + segment.label.length * CHARACTER_WIDTH,
  );
  const size = isStacked ? STACKED_SIZE : INLINE_SIZE;
  const holeWidth = size * HOLE_RATIO - spacing.md;
  const selectedSegment = segments.find(({ key }) => key === selectedKey);
  const figure = format(
    selectedSegment?.amount ?? sumBy(slices, ({ amount }) => amount),
  );
  const caption = selectedSegment?.label ?? 'spent';

  return (
    <Container $isStacked={isStacked}>
      <DonutRing
        label={`${label}: ${figure} ${caption}`}
        segments={segments}
        size={size}
        selectedSegment={selectedSegment}
        onSelect={segment => setSelectedKey(segment?.key)}
      >
        <FittedText variant="itemTitle" font="bold" width={holeWidth}>
          {figure}
        </FittedText>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          align="center"
          numberOfLines={2}
          maxScale={MAX_CAPTION_SCALE}
          style={{ maxWidth: holeWidth - spacing.md }}
        >
          {caption}
        </AppText>
      </DonutRing>
      <Legend $isStacked={isStacked}>
        {segments.map(segment => {
          const share = formatPercent(segment.share, decimalSeparator);
          const font = segment === selectedSegment ? 'semibold' : 'regular';
          return (
            <LegendRow
              key={segment.key}
              accessible
              role="img"
              aria-label={`${segment.label}: ${format(segment.amount)}, ${share}`}
            >
              <ColorDot color={segment.color} />
              <Name variant="secondary" font={font}>
                {segment.label}
              </Name>
              <AppText
                variant="secondary"
                font={font}
                color="onSurfaceVariant"
                isTabular
              >
                {share}
              </AppText>
            </LegendRow>
          );
        })}
      </Legend>
    </Container>
  );
}

const Container = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: center;
  gap: ${spacing.lg}px;
`;

const Legend = styled.View<{ $isStacked: boolean }>`
  ${({ $isStacked }) => ($isStacked ? 'align-self: stretch;' : 'flex: 1;')}
  gap: ${spacing.sm - spacing.xxs}px;
`;

const LegendRow = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
`;

const Name = styled(AppText)`
  flex: 1;
`;
