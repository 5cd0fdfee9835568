import PageHeader from '../../components/layout/PageHeader';
import Screen from '../../components/layout/Screen';

export default function BudgetScreen() {
  return (
    <Screen>
      <PageHeader title="Budget" />
    </Screen>
  );
}
