import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import FittedText from '../../../components/display/FittedText';
import Card from '../../../components/layout/Card';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import type { Expense } from '../../../domain/expenses/schemas';
import { sumExpenses } from '../../../domain/expenses/totals';
import { spacing } from '../../../theme/tokens';
import { formatCount } from '../../../utils/text';

export default function SearchSummary({
  matches,
}: {
  matches: readonly Expense[];
}) {
  const { formatExact } = useMoneyFormat();
  return (
    <Container accessible aria-live="polite">
      <AppText variant="caption" color="onSurfaceVariant">
        {`Total of ${formatCount(matches.length, 'match', 'matches')}`}
      </AppText>
      <FittedText>{formatExact(sumExpenses(matches))}</FittedText>
    </Container>
  );
}

const Container = styled(Card)`
  gap: ${spacing.xxs}px;
`;
