import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { CARD_INSET, spacing } from '../../theme/tokens';
import { estimateFigureWidth } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import ConcentricRings from './ConcentricRings';
import RingLegendRow, { type LabelledRing } from './RingLegendRow';

const MAX_INLINE_RING_SIZE = 168;
const STACKED_RING_SIZE = 200;
const RING_TO_CARD_WIDTH_RATIO = 0.5;
const MIN_LEGIBLE_FONT_SIZE = 11;

/** Rings with a legend, for a full-width `Card`. `children` is the text in the centre. */
export default function RingSummary({
  rings,
  children,
}: PropsWithChildren<{ rings: readonly LabelledRing[] }>) {
  const { contentWidth, isSingleColumn } = useLayout();
  const width = contentWidth - 2 * CARD_INSET;
  const inlineRingSize = Math.min(
    width * RING_TO_CARD_WIDTH_RATIO,
    MAX_INLINE_RING_SIZE,
  );
  const inlineLegendWidth = width - inlineRingSize - spacing.lg;
  const isStacked =
    isSingleColumn ||
    rings.some(
      ring =>
        estimateFigureWidth(ring.detailText) * MIN_LEGIBLE_FONT_SIZE >
        inlineLegendWidth,
    );
  const ringSize = isStacked ? STACKED_RING_SIZE : inlineRingSize;
  const legendWidth = isStacked ? width : inlineLegendWidth;
  return (
    <Container $isStacked={isStacked}>
      <ConcentricRings rings={rings} size={ringSize}>
        {children}
      </ConcentricRings>
      <Legend style={{ width: legendWidth }}>
        {rings.map(ring => (
          <RingLegendRow key={ring.key} ring={ring} width={legendWidth} />
        ))}
      </Legend>
    </Container>
  );
}

const Container = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: center;
  gap: ${spacing.lg}px;
`;

const Legend = styled.View`
  gap: ${spacing.sm - spacing.xxs}px;
`;
