import styled from 'styled-components/native';
import { CARD_INSET, spacing } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import type { MinorUnits } from '../../utils/money';
import { useCardColumns } from '../layout/useCardColumns';
import AmountFigure from './AmountFigure';

interface Figure {
  label: string;
  amount: MinorUnits;
}

interface FigurePairProps {
  figures: [Figure, Figure];
  variant?: TextVariant;
}

/** Two amounts in a full-width card, aligned with the columns of `useCardColumns`. */
export default function FigurePair({ figures, variant }: FigurePairProps) {
  const width = useCardColumns().cardWidth - 2 * CARD_INSET;
  return (
    <Container>
      {figures.map(figure => (
        <AmountFigure
          key={figure.label}
          {...figure}
          variant={variant}
          width={width}
        />
      ))}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
  row-gap: ${spacing.sm}px;
`;
