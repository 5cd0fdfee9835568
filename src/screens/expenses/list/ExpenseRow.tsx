import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import GroupedRow from '../../../components/layout/GroupedRow';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import type { SwipeAction } from '../../../components/swipe/SwipeActionButton';
import SwipeRow from '../../../components/swipe/SwipeRow';
import type { Expense } from '../../../domain/expenses/schemas';
import type { StyledCategory } from '../categories/useStyledCategories';
import ExpenseSheet from '../form/ExpenseSheet';
import AmountRow from './AmountRow';
import { useDeleteExpense } from './useDeleteExpense';

/** Each `name` is the label of a swipe action. */
const ACCESSIBILITY_ACTIONS = [
  { name: 'Edit', label: 'Edit' },
  { name: 'Delete', label: 'Delete' },
];

interface ExpenseRowProps {
  expense: Expense;
  category: StyledCategory;
  isFirst: boolean;
  isLast: boolean;
  width: number;
  isOpen: boolean;
  onOpenIdChange: (expenseId: string | null) => void;
}

function ExpenseRow({
  expense,
  category,
  isFirst,
  isLast,
  width,
  isOpen,
  onOpenIdChange,
}: ExpenseRowProps) {
  const { openSheet } = useOverlays();
  const deleteExpense = useDeleteExpense();

  function editExpense() {
    onOpenIdChange(null);
    openSheet(<ExpenseSheet expense={expense} />);
  }

  const actions: SwipeAction[] = [
    { label: 'Edit', icon: Pencil, onPress: editExpense },
    {
      label: 'Delete',
      icon: Trash2,
      isDestructive: true,
      onPress: () => deleteExpense(expense.id),
    },
  ];
  return (
    <GroupedRow $isFirst={isFirst} $isLast={isLast}>
      <SwipeRow
        rowKey={expense.id}
        isOpen={isOpen}
        onOpenKeyChange={onOpenIdChange}
        actions={actions}
      >
        <AmountRow
          category={category}
          title={expense.note || category.name}
          subtitle={expense.note ? category.name : undefined}
          amount={expense.amount}
          width={width}
          onPress={editExpense}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find(({ label }) => label === nativeEvent.actionName)
              ?.onPress()
          }
        />
      </SwipeRow>
    </GroupedRow>
  );
}

export default memo(ExpenseRow);
