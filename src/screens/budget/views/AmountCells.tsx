import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import FittedText from '../../../components/display/FittedText';
import { spacing } from '../../../theme/tokens';
import { getExcess } from '../../../utils/excess';
import type { MinorUnits } from '../../../utils/money';
import type { TableLayout } from './useTableLayout';

interface AmountCellsProps {
  planned: MinorUnits;
  actual: MinorUnits;
  layout: TableLayout;
}

/** The Planned and Actual cells of a table row. When stacked, each carries its own label. */
export default function AmountCells({
  planned,
  actual,
  layout: { isStacked, amountWidth, maxFigureScale, formatAmount },
}: AmountCellsProps) {
  const cells = [
    {
      label: 'Planned',
      amount: planned,
      font: 'regular',
      color: 'onSurfaceVariant',
    },
    {
      label: 'Actual',
      amount: actual,
      font: 'semibold',
      color: getExcess(actual, planned) > 0 ? 'error' : 'onSurface',
    },
  ] as const;
  if (!isStacked) {
    return cells.map(({ label, amount, font, color }) => (
      <AppText
        key={label}
        variant="control"
        font={font}
        color={color}
        align="right"
        isTabular
        maxScale={maxFigureScale}
        style={{ width: amountWidth }}
      >
        {formatAmount(amount)}
      </AppText>
    ));
  }
  return cells.map(({ label, amount, font, color }) => (
    <Cell key={label}>
      <Label variant="caption" color="onSurfaceVariant">
        {label}
      </Label>
      <FittedText
        variant="control"
        font={font}
        color={color}
        width={amountWidth}
      >
        {formatAmount(amount)}
      </FittedText>
    </Cell>
  ));
}

const Cell = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: flex-end;
  column-gap: ${spacing.sm}px;
`;

const Label = styled(AppText)`
  flex-grow: 1;
`;
