import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import GroupedRow from '../../../components/layout/GroupedRow';
import type { ItemTotals } from '../../../domain/budget/overview';
import { formatInteger } from '../../../utils/text';
import AmountCells from './AmountCells';
import { nameCell, tableCells } from './tableCells';
import { PAID_COLUMN_WIDTH, type TableLayout } from './useTableLayout';

interface TotalsRowProps {
  totals: ItemTotals;
  layout: TableLayout;
}

export default function TotalsRow({
  totals: { planned, spent, paidCount, itemCount },
  layout,
}: TotalsRowProps) {
  const { formatAmount } = layout;
  const paidText = `${formatInteger(paidCount)} of ${formatInteger(itemCount)} paid`;
  return (
    <GroupedRow $isFirst={false} $isLast>
      <Cells
        accessible
        role="group"
        aria-label={`Total: planned ${formatAmount(planned)}, actual ${formatAmount(spent)}, ${paidText}`}
        $isStacked={layout.isStacked}
      >
        <Names>
          <AppText font="bold">Total</AppText>
          <AppText variant="caption" font="regular" color="onSurfaceVariant">
            {paidText}
          </AppText>
        </Names>
        <AmountCells planned={planned} actual={spent} layout={layout} />
      </Cells>
    </GroupedRow>
  );
}

const Cells = styled.View<{ $isStacked: boolean }>`
  ${tableCells}
  margin-right: ${PAID_COLUMN_WIDTH}px;
`;

const Names = styled.View`
  ${nameCell}
`;
