import styled from 'styled-components/native';
import Card from '../../../components/layout/Card';
import type { ProjectOverview } from '../../../domain/budget/overview';
import { CARD_GAP, CARD_INSET, spacing } from '../../../theme/tokens';
import { useCardColumns } from '../useCardColumns';
import Figure from './Figure';
import { getRemainingColor } from './remainingColor';

export default function FigureCards({
  overview: { totalBudget, planned, spent, remaining },
}: {
  overview: ProjectOverview;
}) {
  const { cardWidth } = useCardColumns();
  const figures = [
    { label: 'Total budget', amount: totalBudget },
    { label: 'Planned', amount: planned },
    { label: 'Spent', amount: spent },
    {
      label: 'Remaining',
      amount: remaining,
      color: getRemainingColor(remaining),
    },
  ];
  return (
    <Grid>
      {figures.map(figure => (
        <FigureCard key={figure.label}>
          <Figure {...figure} width={cardWidth - 2 * CARD_INSET} />
        </FigureCard>
      ))}
    </Grid>
  );
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
  row-gap: ${CARD_GAP}px;
`;

const FigureCard = styled(Card)`
  padding: ${spacing.md}px ${spacing.lg}px;
`;
