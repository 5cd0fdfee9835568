import StackHeader from '../../../components/layout/StackHeader';
import Screen from '../../../components/layout/Screen';

export default function NoteCategoriesScreen() {
  return (
    <Screen>
      <StackHeader title="NoteCategories" />
    </Screen>
  );
}
