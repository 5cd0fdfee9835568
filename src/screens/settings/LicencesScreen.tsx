import StackHeader from '../../components/layout/StackHeader';
import Screen from '../../components/layout/Screen';

export default function LicencesScreen() {
  return (
    <Screen>
      <StackHeader title="Licences" />
    </Screen>
  );
}
