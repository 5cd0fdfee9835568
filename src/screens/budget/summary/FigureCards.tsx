import styled from 'styled-components/native';
import AmountFigure from '../../../components/display/AmountFigure';
import { useFigureWidth } from '../../../components/display/useFigureWidth';
import Card from '../../../components/layout/Card';
import type { ProjectOverview } from '../../../domain/budget/overview';
import { CARD_GAP, spacing } from '../../../theme/tokens';
import { getRemainingColor } from './remainingColor';

export default function FigureCards({
  overview: { totalBudget, planned, spent, remaining },
}: {
  overview: ProjectOverview;
}) {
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
  const width = useFigureWidth(figures);
  return (
    <Grid>
      {figures.map(figure => (
        <FigureCard key={figure.label}>
          <AmountFigure {...figure} width={width} />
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
