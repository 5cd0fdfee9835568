import styled from 'styled-components/native';
import { useMoneyFormat } from '../../context/MoneyFormatContext';
import type { ColorToken } from '../../theme/palettes';
import type { TextVariant } from '../../theme/typography';
import type { MinorUnits } from '../../utils/money';
import AppText from './AppText';
import FittedText from './FittedText';

interface AmountFigureProps {
  label: string;
  amount: MinorUnits;
  width: number;
  variant?: TextVariant;
  color?: ColorToken;
}

/** An amount under its label, read by screen readers as one element. */
export default function AmountFigure({
  label,
  amount,
  width,
  variant,
  color,
}: AmountFigureProps) {
  const amountText = useMoneyFormat().format(amount);
  return (
    <Container
      accessible
      role="group"
      aria-label={`${label}: ${amountText}`}
      style={{ width }}
    >
      <AppText variant="secondary" color="onSurfaceVariant">
        {label}
      </AppText>
      <FittedText variant={variant} color={color} width={width}>
        {amountText}
      </FittedText>
    </Container>
  );
}

const Container = styled.View`
  justify-content: space-between;
`;
