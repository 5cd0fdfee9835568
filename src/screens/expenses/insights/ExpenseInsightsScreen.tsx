import StackHeader from '../../../components/layout/StackHeader';
import Screen from '../../../components/layout/Screen';

export default function ExpenseInsightsScreen() {
  return (
    <Screen>
      <StackHeader title="ExpenseInsights" />
    </Screen>
  );
}
