import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useAppStore } from '../../../context/StoreContext';
import { getNextDate } from '../../../domain/expenses/recurrence';
import type { RecurringExpense } from '../../../domain/expenses/schemas';
import { useLayout } from '../../../theme/useLayout';
import { formatShortDate } from '../../../utils/dates';
import type { StyledCategory } from '../categories/useStyledCategories';
import AmountRow from '../list/AmountRow';
import { FREQUENCY_LABELS } from './frequencyLabels';
import RecurringExpenseSheet from './RecurringExpenseSheet';

interface RecurringExpenseRowProps {
  rule: RecurringExpense;
  category: StyledCategory;
}

export default function RecurringExpenseRow({
  rule,
  category,
}: RecurringExpenseRowProps) {
  const { openSheet } = useOverlays();
  const { contentWidth } = useLayout();
  const today = useAppStore(state => state.today);
  const name = rule.note || category.name;
  const nextDate = formatShortDate(getNextDate(rule), today);
  return (
    <AmountRow
      category={category}
      title={name}
      subtitle={`${FREQUENCY_LABELS[rule.frequency]} · next ${nextDate}`}
      amount={rule.amount}
      width={contentWidth}
      onPress={() =>
        openSheet(<RecurringExpenseSheet rule={rule} name={name} />)
      }
    />
  );
}
