import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import type { MinorUnits } from '../../utils/money';
import AmountFigure from './AmountFigure';
import { useFigureWidth } from './useFigureWidth';

interface Figure {
  label: string;
  amount: MinorUnits;
}

interface FigurePairProps {
  figures: [Figure, Figure];
  variant?: TextVariant;
}

/** Two amounts in a full-width card, side by side if they fit. */
export default function FigurePair({ figures, variant }: FigurePairProps) {
  const width = useFigureWidth(figures);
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
