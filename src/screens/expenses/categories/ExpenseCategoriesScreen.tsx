import StackHeader from '../../../components/layout/StackHeader';
import Screen from '../../../components/layout/Screen';

export default function ExpenseCategoriesScreen() {
  return (
    <Screen>
      <StackHeader title="ExpenseCategories" />
    </Screen>
  );
}
