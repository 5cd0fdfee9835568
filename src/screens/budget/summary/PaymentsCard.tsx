import { memo, useState } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import Button from '../../../components/controls/Button';
import FigurePair from '../../../components/display/FigurePair';
import Divider from '../../../components/layout/Divider';
import RowGroup from '../../../components/layout/RowGroup';
import { listDuePayments } from '../../../domain/budget/duePayments';
import {
  getOutstandingAmount,
  getPaidAmount,
} from '../../../domain/budget/payments';
import type { BudgetItem } from '../../../domain/budget/schemas';
import { spacing } from '../../../theme/tokens';
import { sumBy } from '../../../utils/records';
import DuePaymentRow from './DuePaymentRow';

const COLLAPSED_ROW_COUNT = 2;
const PAGE_SIZE = 20;

/** What is paid and what is due next. Renders nothing unless an item has payments. */
function PaymentsCard({ items }: { items: readonly BudgetItem[] }) {
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  if (items.every(item => item.payments.length === 0)) {
    return null;
  }
  const duePayments = listDuePayments(items);
  // The button is as tall as a row, so a single remaining payment is shown instead.
  const hiddenCount =
    duePayments.length > rowCount + 1 ? duePayments.length - rowCount : 0;
  const nextPageSize = Math.min(hiddenCount, PAGE_SIZE);

  return (
    <RowGroup role="group" aria-label="Payments">
      <Figures>
        <FigurePair
          variant="itemTitle"
          figures={[
            { label: 'Paid so far', amount: sumBy(items, getPaidAmount) },
            {
              label: 'Still to pay',
              amount: sumBy(items, getOutstandingAmount),
            },
          ]}
        />
      </Figures>
      {duePayments
        .slice(0, duePayments.length - hiddenCount)
        .map(({ item, payment }) => (
          <DuePaymentRow
            key={`${item.id}/${payment.id}`}
            item={item}
            payment={payment}
          />
        ))}
      {duePayments.length > COLLAPSED_ROW_COUNT + 1 && (
        <View>
          <Divider />
          <Button
            label={
              nextPageSize > 0
                ? `Show ${nextPageSize} more payments`
                : 'Show fewer payments'
            }
            variant="text"
            isCompact
            onPress={() =>
              setRowCount(
                nextPageSize > 0 ? rowCount + PAGE_SIZE : COLLAPSED_ROW_COUNT,
              )
            }
          />
        </View>
      )}
    </RowGroup>
  );
}

export default memo(PaymentsCard);

const Figures = styled.View`
  padding: ${spacing.md}px ${spacing.lg}px;
`;
