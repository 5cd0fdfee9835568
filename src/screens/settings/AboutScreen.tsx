import StackHeader from '../../components/layout/StackHeader';
import Screen from '../../components/layout/Screen';

export default function AboutScreen() {
  return (
    <Screen>
      <StackHeader title="About" />
    </Screen>
  );
}
