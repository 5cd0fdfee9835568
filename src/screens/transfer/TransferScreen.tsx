import StackHeader from '../../components/layout/StackHeader';
import Screen from '../../components/layout/Screen';

export default function TransferScreen() {
  return (
    <Screen>
      <StackHeader title="Transfer" />
    </Screen>
  );
}
