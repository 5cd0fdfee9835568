import PageHeader from '../../../components/layout/PageHeader';
import Screen from '../../../components/layout/Screen';

export default function NotesScreen() {
  return (
    <Screen>
      <PageHeader title="Notes" />
    </Screen>
  );
}
