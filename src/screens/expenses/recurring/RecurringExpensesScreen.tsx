import StackHeader from '../../../components/layout/StackHeader';
import Screen from '../../../components/layout/Screen';

export default function RecurringExpensesScreen() {
  return (
    <Screen>
      <StackHeader title="RecurringExpenses" />
    </Screen>
  );
}
