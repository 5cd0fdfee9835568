import { useMemo } from 'react';
import Screen from '../../../components/layout/Screen';
import { useAppStore } from '../../../context/StoreContext';
import { listMonthExpenses } from '../../../domain/expenses/totals';
import { selectShownMonth } from '../../../store/expensesSlice';
import { useLayout } from '../../../theme/useLayout';
import ExpenseList from '../list/ExpenseList';
import ExpensesHeader from './ExpensesHeader';
import MonthCard from './MonthCard';
import MonthFooter from './MonthFooter';

export default function ExpensesScreen() {
  const { dockClearance } = useLayout();
  const month = useAppStore(selectShownMonth);
  const expenses = useAppStore(state => state.expenses);
  const monthExpenses = useMemo(
    () => listMonthExpenses(expenses, month),
    [expenses, month],
  );
  return (
    <Screen>
      <ExpensesHeader />
      <ExpenseList
        expenses={monthExpenses}
        contentKey={month}
        bottomPadding={dockClearance}
        header={<MonthCard month={month} monthExpenses={monthExpenses} />}
        footer={<MonthFooter isEmpty={monthExpenses.length === 0} />}
      />
    </Screen>
  );
}
