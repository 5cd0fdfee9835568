import { useState } from 'react';
import styled from 'styled-components/native';
import Button from '../../../components/controls/Button';
import ProgressBar from '../../../components/display/ProgressBar';
import RingLegendRow, {
  type LabelledRing,
} from '../../../components/rings/RingLegendRow';
import { CARD_INSET, spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';

const COLLAPSED_BAR_COUNT = 2;

/** The category goals that have no ring. */
export default function GoalBars({ bars }: { bars: readonly LabelledRing[] }) {
  const { contentWidth, isSingleColumn } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const cardWidth = contentWidth - 2 * CARD_INSET;
  const width = isSingleColumn
    ? cardWidth
    : Math.floor((cardWidth - spacing.lg) / 2);
  const shownBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);
  return (
    <>
      <Grid>
        {shownBars.map(bar => (
          <Cell key={bar.key} style={{ width }}>
            <RingLegendRow ring={bar} width={width} />
            <ProgressBar ratio={bar.ratio} color={bar.color} />
          </Cell>
        ))}
      </Grid>
      {bars.length > COLLAPSED_BAR_COUNT && (
        <ExpandButton
          label={isExpanded ? 'Show fewer goals' : 'Show all goals'}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${spacing.lg}px;
  row-gap: ${spacing.md}px;
`;

const Cell = styled.View`
  justify-content: space-between;
  gap: ${spacing.xs}px;
`;

const ExpandButton = styled(Button)`
  margin: -${spacing.sm}px 0;
`;
