import { memo } from 'react';
import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import FittedText from '../../../components/display/FittedText';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useAppStore } from '../../../context/StoreContext';
import { spacing } from '../../../theme/tokens';
import {
  formatDate,
  formatRelativeDate,
  type IsoDate,
} from '../../../utils/dates';
import type { MinorUnits } from '../../../utils/money';

interface DayHeaderProps {
  date: IsoDate;
  total: MinorUnits;
  width: number;
}

function formatDay(date: IsoDate, today: IsoDate): string {
  const label = formatRelativeDate(date, today);
  return /\d/.test(label) ? `${formatDate(date, 'ddd')}, ${label}` : label;
}

function DayHeader({ date, total, width }: DayHeaderProps) {
  const { formatExact } = useMoneyFormat();
  const today = useAppStore(state => state.today);
  return (
    <Line>
      <AppText
        role="heading"
        variant="secondary"
        font="semibold"
        color="onSurfaceVariant"
      >
        {formatDay(date, today)}
      </AppText>
      <FittedText
        variant="secondary"
        font="semibold"
        color="onSurfaceVariant"
        width={width - 2 * spacing.xs}
      >
        {formatExact(total)}
      </FittedText>
    </Line>
  );
}

export default memo(DayHeader);

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: ${spacing.md}px;
  padding: ${spacing.lg}px ${spacing.xs}px ${spacing.sm}px;
`;
