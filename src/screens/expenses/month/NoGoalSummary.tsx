import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import FittedText from '../../../components/display/FittedText';
import ConcentricRings from '../../../components/rings/ConcentricRings';
import type { LabelledRing } from '../../../components/rings/RingLegendRow';
import { spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { formatCount } from '../../../utils/text';
import SetGoalButton from './SetGoalButton';

const RING_SIZE = 120;

interface NoGoalSummaryProps {
  overall: LabelledRing;
  expenseCount: number;
}

/** The total of a month that has no goal of any kind. */
export default function NoGoalSummary({
  overall,
  expenseCount,
}: NoGoalSummaryProps) {
  const { isSingleColumn } = useLayout();
  const align = isSingleColumn ? 'center' : 'left';
  return (
    <Container $isStacked={isSingleColumn}>
      <ConcentricRings rings={[overall]} size={RING_SIZE}>
        <SetGoalButton variant="control" />
      </ConcentricRings>
      <Texts accessible $isStacked={isSingleColumn}>
        <AppText variant="secondary" color="onSurfaceVariant" align={align}>
          {overall.label}
        </AppText>
        <FittedText variant="pageTitle" align={align}>
          {overall.valueText}
        </FittedText>
        <AppText variant="secondary" color="onSurfaceVariant" align={align}>
          {formatCount(expenseCount, 'expense')}
        </AppText>
      </Texts>
    </Container>
  );
}

const Container = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: center;
  gap: ${spacing.xl}px;
`;

const Texts = styled.View<{ $isStacked: boolean }>`
  ${({ $isStacked }) => ($isStacked ? 'align-self: stretch;' : 'flex: 1;')}
  gap: ${spacing.xxs}px;
`;
