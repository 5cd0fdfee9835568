import StackHeader from '../../components/layout/StackHeader';
import Screen from '../../components/layout/Screen';

export default function BudgetCategoryScreen() {
  return (
    <Screen>
      <StackHeader title="BudgetCategory" />
    </Screen>
  );
}
