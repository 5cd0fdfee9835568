import styled from 'styled-components/native';
import AppText from '../../components/display/AppText';
import FittedText from '../../components/display/FittedText';
import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import type { MinorUnits } from '../../utils/money';

interface Figure {
  label: string;
  amount: MinorUnits;
}

/** Two labelled amounts side by side, or one above the other if the text needs the room. */
export default function FigurePair({ figures }: { figures: [Figure, Figure] }) {
  const { format } = useMoneyFormat();
  const { isSingleColumn } = useLayout();
  return (
    <Container $isStacked={isSingleColumn}>
      {figures.map(({ label, amount }) => (
        <Cell key={label} accessible $isStacked={isSingleColumn}>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
          <FittedText>{format(amount)}</FittedText>
        </Cell>
      ))}
    </Container>
  );
}

const Container = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  gap: ${spacing.md}px;
`;

const Cell = styled.View<{ $isStacked: boolean }>`
  flex-grow: 1;
  flex-basis: ${({ $isStacked }) => ($isStacked ? 'auto' : '0px')};
  gap: ${spacing.xxs}px;
`;
