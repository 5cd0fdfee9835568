import Screen from '../../../components/layout/Screen';
import { useLayout } from '../../../theme/useLayout';
import ExpenseList from '../list/ExpenseList';
import { useMonthExpenses } from '../useMonthExpenses';
import ExpensesHeader from './ExpensesHeader';
import MonthCard from './MonthCard';
import MonthFooter from './MonthFooter';

export default function ExpensesScreen() {
  const { dockClearance } = useLayout();
  const { month, monthExpenses } = useMonthExpenses();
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
