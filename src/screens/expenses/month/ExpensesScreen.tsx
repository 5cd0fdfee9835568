import PageHeader from '../../../components/layout/PageHeader';
import Screen from '../../../components/layout/Screen';

export default function ExpensesScreen() {
  return (
    <Screen>
      <PageHeader title="Expenses" />
    </Screen>
  );
}
