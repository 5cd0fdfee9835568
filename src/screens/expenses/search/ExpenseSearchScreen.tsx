import StackHeader from '../../../components/layout/StackHeader';
import Screen from '../../../components/layout/Screen';

export default function ExpenseSearchScreen() {
  return (
    <Screen>
      <StackHeader title="ExpenseSearch" />
    </Screen>
  );
}
