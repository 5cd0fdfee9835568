import styled from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/display/AppText';
import FittedText from '../../../components/display/FittedText';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useAppStore } from '../../../context/StoreContext';
import type { DuePayment } from '../../../domain/budget/duePayments';
import { formatCountdown } from '../../../domain/budget/projects';
import { CARD_INSET, sizes, spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { formatShortDate, type IsoDate } from '../../../utils/dates';
import PaidMark from '../PaidMark';
import { useItemActions } from '../useItemActions';

function describeDueDate(dueDate: IsoDate | null, today: IsoDate): string {
  if (dueDate === null) {
    return 'No due date';
  }
  const dateText = formatShortDate(dueDate, today);
  return dueDate < today
    ? `Overdue · ${dateText}`
    : `Due ${formatCountdown(dueDate, today)} · ${dateText}`;
}

export default function DuePaymentRow({ item, payment }: DuePayment) {
  const { editItem, markPaymentPaid } = useItemActions();
  const today = useAppStore(state => state.today);
  const { contentWidth, isSingleColumn } = useLayout();
  const width = contentWidth - 2 * CARD_INSET - sizes.touchTarget;
  const amountText = useMoneyFormat().format(payment.amount);
  const dueText = describeDueDate(payment.dueDate, today);
  const isOverdue = payment.dueDate !== null && payment.dueDate < today;
  return (
    <Row>
      <Details
        label={`${item.name}: ${amountText}, ${dueText}`}
        onPress={() => editItem(item)}
        $isStacked={isSingleColumn}
      >
        <Texts>
          <AppText variant="control" numberOfLines={2}>
            {item.name}
          </AppText>
          <AppText
            variant="caption"
            color={isOverdue ? 'error' : 'onSurfaceVariant'}
          >
            {dueText}
          </AppText>
        </Texts>
        <FittedText
          variant="control"
          font="semibold"
          width={isSingleColumn ? width : width / 2}
        >
          {amountText}
        </FittedText>
      </Details>
      <PaidMark
        label={`Mark ${amountText} for ${item.name} paid`}
        isPaid={false}
        onPress={() => markPaymentPaid({ item, payment })}
      />
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  padding-right: ${spacing.xs}px;
  border-top-width: ${sizes.border}px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
`;

const Details = styled(Touchable)<{ $isStacked: boolean }>`
  flex: 1;
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: ${({ $isStacked }) => ($isStacked ? 'stretch' : 'center')};
  justify-content: space-between;
  column-gap: ${spacing.md}px;
  padding: ${spacing.sm}px 0 ${spacing.sm}px ${spacing.lg}px;
`;

const Texts = styled.View`
  flex-shrink: 1;
`;
