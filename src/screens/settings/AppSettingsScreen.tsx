import StackHeader from '../../components/layout/StackHeader';
import Screen from '../../components/layout/Screen';

export default function AppSettingsScreen() {
  return (
    <Screen>
      <StackHeader title="AppSettings" />
    </Screen>
  );
}
